import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpButton } from '@/components/common/HelpButton';
import { ActionBar } from '@/components/layout/ActionBar';
import { FlowHeader } from '@/components/layout/FlowHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { getToolName } from '@/domain/tool';
import { useConnectedTool } from '@/stores/useConnectionStore';

const STEPS = ['choose', 'review', 'writing', 'verifying'] as const;

interface RestoreStepProps extends ComponentProps<typeof ScreenScrollView> {
  step: (typeof STEPS)[number] | 'done';
  /** The main button. */
  action?: ReactNode;
}

/** The layout that every step of a restore shares. */
export function RestoreStep({ step, action, ...scrollViewProps }: RestoreStepProps): ReactElement {
  const { t } = useTranslation('clone');
  const tool = useConnectedTool();
  return (
    <Screen
      header={
        <FlowHeader
          title={t('restore.title')}
          subtitle={`${getToolName(tool)} · ${tool.info.serial}`}
          action={<HelpButton topic="clone" />}
          stepNames={STEPS.map(name => t(`restore.steps.${name}`))}
          currentStepIndex={step === 'done' ? STEPS.length : STEPS.indexOf(step)}
        />
      }
      footer={action && <ActionBar>{action}</ActionBar>}
    >
      <ScreenScrollView {...scrollViewProps} />
    </Screen>
  );
}
