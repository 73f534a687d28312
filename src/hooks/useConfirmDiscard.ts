import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/components/overlay/useOverlay';

/** Returns the function that asks the user, and calls `discardEdits` only after a confirmation. */
export function useConfirmDiscard(discardEdits: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const { confirmAction } = useOverlay();
  return async () => {
    const isConfirmed = await confirmAction({
      title: t('draft.discardTitle'),
      subtitle: t('draft.discardMessage'),
      confirmLabel: t('discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      discardEdits();
    }
  };
}
