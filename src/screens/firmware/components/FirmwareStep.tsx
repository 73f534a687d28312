import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowScreen, type FlowStepProps } from '@/components/layout/FlowScreen';
import type { UpgradeJob } from '@/domain/firmware/upgradeJob';

const STEPS = ['file', 'check', 'send', 'verify'] as const;

interface FirmwareStepProps extends FlowStepProps {
  step: (typeof STEPS)[number] | 'done';
  job?: UpgradeJob;
}

export function FirmwareStep({ step, job, ...stepProps }: FirmwareStepProps): ReactElement {
  const { t } = useTranslation('firmware');
  const versions = job && { previousVersion: job.previousVersion, version: job.file.version };
  return (
    <FlowScreen
      title={t('title')}
      subtitle={versions && t('versionChange', versions)}
      helpTopic="firmware"
      stepNames={STEPS.map(name => t(`steps.${name}`))}
      currentStepIndex={step === 'done' ? STEPS.length : STEPS.indexOf(step)}
      {...stepProps}
    />
  );
}
