import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import type { CheckedUpgrade, UpgradeProgress } from '@/services/firmware/upgradeState';
import { useConnectionStore } from '@/stores/useConnectionStore';

import { CheckList } from './CheckList';
import { FirmwareStep } from './FirmwareStep';
import { ProgressCard } from './ProgressCard';

export function RunningStep({
  check,
  ...progress
}: CheckedUpgrade & UpgradeProgress): ReactElement {
  const { t } = useTranslation('firmware');
  const headline = useHeadline(progress);
  const { job, stage } = progress;

  return (
    <FirmwareStep
      isWriting
      step={stage === 'verifying' || stage === 'rebooting' ? 'verify' : 'send'}
      job={job}
    >
      <ProgressCard
        job={job}
        activity={stage === 'sending' ? 'sending' : 'waiting'}
        {...headline}
      />
      <CheckList job={job} check={check} />
      <Banner
        tone="info"
        icon="usb"
        title={t('progress.keepPluggedIn')}
        message={t('progress.cannotTighten')}
      />
    </FirmwareStep>
  );
}

function useHeadline({ stage, remainingMs }: UpgradeProgress): { title: string; message: string } {
  const { t } = useTranslation(['firmware', 'connect']);
  const isRequestingPermission = useConnectionStore(
    state => state.phase === 'requesting_permission',
  );
  if (isRequestingPermission) {
    return { title: t('connect:permission.title'), message: t('connect:permission.message') };
  }
  const title = t(`stages.${stage}.title`);
  if (remainingMs === null) {
    return { title, message: t(`stages.${stage}.message`) };
  }
  const secondCount = Math.ceil(remainingMs / 1000);
  const message =
    secondCount < 60
      ? t('progress.secondsLeft', { count: secondCount })
      : t('progress.minutesLeft', { count: Math.round(secondCount / 60) });
  return { title, message };
}
