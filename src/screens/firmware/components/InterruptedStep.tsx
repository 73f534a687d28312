import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import type { AppErrorCode } from '@/domain/appError';
import { useAction } from '@/hooks/useAction';
import { useFailureText } from '@/hooks/useFailureText';
import { useServices } from '@/hooks/useServices';
import type { CheckedUpgrade } from '@/services/firmware/upgradeState';

import { AnotherFileButton } from './AnotherFileButton';
import { CheckList } from './CheckList';
import { FirmwareStep } from './FirmwareStep';
import { ProgressCard } from './ProgressCard';

export function InterruptedStep({
  job,
  check,
  failureCode,
}: CheckedUpgrade & { failureCode: AppErrorCode | null }): ReactElement {
  const { t } = useTranslation('firmware');
  const { upgradeService } = useServices();
  const getFailureText = useFailureText();
  const resumeUpgrade = useAction(() => upgradeService.startUpgrade(check.info, job.file));
  const failure = failureCode && getFailureText(failureCode);

  return (
    <FirmwareStep
      step="send"
      job={job}
      action={
        <Button
          icon="play"
          label={t(failureCode === 'image_invalid' ? 'interrupted.sendAgain' : 'resume')}
          isBusy={resumeUpgrade.isPending}
          onPress={() => resumeUpgrade.run()}
        />
      }
    >
      <ProgressCard
        job={job}
        activity="stopped"
        title={failure?.title ?? t('interrupted.title')}
        message={failure?.remedy ?? t('interrupted.message')}
      />
      <CheckList job={job} check={check} />
      <Banner tone="info" message={t('progress.cannotTighten')} />
      <AnotherFileButton variant="text" />
    </FirmwareStep>
  );
}
