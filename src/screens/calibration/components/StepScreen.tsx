import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { HelpButton } from '@/components/common/HelpButton';
import { FlowHeader } from '@/components/layout/FlowHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { getToolName } from '@/domain/tool';
import { useConnectedTool } from '@/stores/useConnectionStore';

const STEPS = ['setup', 'measure', 'review', 'write'] as const;

interface StepScreenProps {
  step: (typeof STEPS)[number] | 'completed';
  submitCount?: number;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepScreen({ step, submitCount, footer, children }: StepScreenProps): ReactElement {
  const { t } = useTranslation('calibration');
  const tool = useConnectedTool();
  const subtitleKey = tool.info.controllerSerial ? 'subtitleViaController' : 'subtitleDirect';

  return (
    <Screen
      header={
        <FlowHeader
          title={t('title')}
          subtitle={t(subtitleKey, { toolName: getToolName(tool) })}
          action={<HelpButton topic="calibration" />}
          stepNames={STEPS.map(name => t(`steps.${name}`))}
          currentStepIndex={step === 'completed' ? STEPS.length : STEPS.indexOf(step)}
        />
      }
      footer={footer}
    >
      <ScreenScrollView submitCount={submitCount}>{children}</ScreenScrollView>
    </Screen>
  );
}

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}
