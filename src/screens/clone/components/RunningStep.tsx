import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { ListCard } from '@/components/common/ListCard';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { RestoreProgress } from '@/services/clone/RestoreService';
import { useRestoreProgress } from '@/stores/useRestoreProgress';

import { RestoreStep } from './RestoreStep';

export function RunningStep(): ReactElement {
  const { t } = useTranslation('clone');
  const progress = useRestoreProgress();
  const stage = progress?.stage ?? 'writing';
  const message =
    progress?.stage === 'writing'
      ? t('running.sentPsets', { sent: progress.stagedPsetCount, count: progress.psetCount })
      : t(`running.${stage}.message`);

  return (
    <RestoreStep isWriting step={stage}>
      <ListCard>
        <EmptyState icon="backup-restore" title={t(`running.${stage}.title`)} message={message}>
          <ProgressBar label={t('running.label')} progress={progress ? getFraction(progress) : 0} />
        </EmptyState>
      </ListCard>
      <Banner tone="info" icon="usb" message={t('running.keepPluggedIn')} />
    </RestoreStep>
  );
}

/** The commit and the read-back each count as much as one Pset. */
function getFraction({ stage, stagedPsetCount, psetCount }: RestoreProgress): number {
  return (stagedPsetCount + (stage === 'verifying' ? 1 : 0)) / (psetCount + 2);
}
