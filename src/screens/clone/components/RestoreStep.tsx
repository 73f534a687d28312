import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowScreen, type FlowStepProps } from '@/components/layout/FlowScreen';
import { getToolName } from '@/domain/tool';
import { useConnectedTool } from '@/stores/useConnectionStore';

const STEPS = ['choose', 'review', 'writing', 'verifying'] as const;

interface RestoreStepProps extends FlowStepProps {
  step: (typeof STEPS)[number] | 'done';
}

export function RestoreStep({ step, ...stepProps }: RestoreStepProps): ReactElement {
  const { t } = useTranslation('clone');
  const tool = useConnectedTool();
  return (
    <FlowScreen
      title={t('restore.title')}
      subtitle={`${getToolName(tool)} · ${tool.info.serial}`}
      helpTopic="clone"
      stepNames={STEPS.map(name => t(`restore.steps.${name}`))}
      currentStepIndex={step === 'done' ? STEPS.length : STEPS.indexOf(step)}
      {...stepProps}
    />
  );
}
