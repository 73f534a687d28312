import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpButton } from '@/components/common/HelpButton';
import { ActionBar } from '@/components/layout/ActionBar';
import { FlowHeader } from '@/components/layout/FlowHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import type { UpgradeJob } from '@/domain/firmware/upgradeJob';

const STEPS = ['file', 'check', 'send', 'verify'] as const;

interface FirmwareStepProps {
  step: (typeof STEPS)[number] | 'finished';
  job?: UpgradeJob;
  /** The main button. */
  action?: ReactNode;
  children: ReactNode;
}

/** The layout that every step of the flow shares. */
export function FirmwareStep({ step, job, action, children }: FirmwareStepProps): ReactElement {
  const { t } = useTranslation('firmware');
  return (
    <Screen
      header={
        <FlowHeader
          title={t('title')}
          subtitle={
            job &&
            t('versionChange', { previousVersion: job.previousVersion, version: job.file.version })
          }
          action={<HelpButton topic="firmware" />}
          stepNames={STEPS.map(name => t(`steps.${name}`))}
          currentStepIndex={step === 'finished' ? STEPS.length : STEPS.indexOf(step)}
        />
      }
      footer={action && <ActionBar>{action}</ActionBar>}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
