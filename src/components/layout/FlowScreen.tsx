import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpButton } from '@/components/common/HelpButton';
import { useOverlay } from '@/components/overlay/useOverlay';

import { ActionBar } from './ActionBar';
import { FlowHeader } from './FlowHeader';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

/** The props that differ between the steps of one flow. */
export interface FlowStepProps extends ComponentProps<typeof ScreenScrollView> {
  /** The main button. */
  action?: ReactNode;
  /** While the tool is being changed, leaving the flow needs a confirmation. */
  isWriting?: boolean;
  /** Opens the previous step. Without it, Back leaves the flow. */
  onBack?(): void;
}

interface FlowScreenProps extends FlowStepProps, Omit<ComponentProps<typeof FlowHeader>, 'action'> {
  helpTopic: ComponentProps<typeof HelpButton>['topic'];
}

/** One step of a guided flow. The header's Back button and hardware Back behave alike. */
export function FlowScreen({
  helpTopic,
  action,
  isWriting = false,
  onBack,
  submitCount,
  children,
  ...headerProps
}: FlowScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useOverlay();

  function confirmLeaving(): Promise<boolean> {
    return confirmAction({
      title: t('leaveFlow.title'),
      subtitle: t('leaveFlow.message'),
      confirmLabel: t('leaveFlow.confirm'),
      cancelLabel: t('leaveFlow.cancel'),
    });
  }

  usePreventRemove(isWriting || onBack !== undefined, async ({ data }) => {
    if (!isWriting && data.action.type === 'GO_BACK') {
      onBack?.();
    } else if (!isWriting || (await confirmLeaving())) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <Screen
      header={<FlowHeader {...headerProps} action={<HelpButton topic={helpTopic} />} />}
      footer={action && <ActionBar>{action}</ActionBar>}
    >
      <ScreenScrollView submitCount={submitCount}>{children}</ScreenScrollView>
    </Screen>
  );
}
