import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowScreen, type FlowStepProps } from '@/components/layout/FlowScreen';
import { getToolName } from '@/domain/tool';
import { useConnectedTool } from '@/stores/useConnectionStore';

const STEPS = ['setup', 'measure', 'review', 'write'] as const;

interface CalibrationStepProps extends FlowStepProps {
  step: (typeof STEPS)[number] | 'done';
}

export function CalibrationStep({ step, ...stepProps }: CalibrationStepProps): ReactElement {
  const { t } = useTranslation('calibration');
  const tool = useConnectedTool();
  const subtitleKey = tool.info.controllerSerial ? 'subtitleViaController' : 'subtitleDirect';
  return (
    <FlowScreen
      title={t('title')}
      subtitle={t(subtitleKey, { toolName: getToolName(tool) })}
      helpTopic="calibration"
      stepNames={STEPS.map(name => t(`steps.${name}`))}
      currentStepIndex={step === 'done' ? STEPS.length : STEPS.indexOf(step)}
      {...stepProps}
    />
  );
}
