import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ConnectedToolHeader } from '@/components/tool/ConnectedToolHeader';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import type { DraftFormActions } from '@/screens/setup/useDraftForm';

interface DraftFormScreenProps {
  title: string;
  form: DraftFormActions;
  children: ReactNode;
}

/** The frame of a `useDraftForm` form, with Discard and Write. */
export function DraftFormScreen({
  title,
  form: { hasEdits, submitCount, writeAction, discardEdits },
  children,
}: DraftFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard(discardEdits);
  // Not shown for new edits: a banner that appeared on the first keystroke would move the field.
  const [isDraftRestored, setIsDraftRestored] = useState(hasEdits);
  if (isDraftRestored && !hasEdits) {
    setIsDraftRestored(false);
  }

  return (
    <Screen
      header={<ConnectedToolHeader title={title} helpTopic="setup" />}
      footer={
        <ActionBar>
          <Button
            variant="secondary"
            label={t('discard')}
            isDisabled={!hasEdits || writeAction.isPending}
            onPress={confirmDiscard}
          />
          <Button
            icon="upload"
            label={t('write')}
            isDisabled={!hasEdits}
            isBusy={writeAction.isPending}
            onPress={writeAction.run}
          />
        </ActionBar>
      }
    >
      <ScreenScrollView submitCount={submitCount}>
        {isDraftRestored && (
          <Banner tone="warning" icon="pencil-outline" message={t('draft.restored')} />
        )}
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
