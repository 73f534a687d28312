import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/components/overlay/useOverlay';
import type { LogRetrieval } from '@/domain/toolLog';
import { type Action, useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';

export function useShareRetrieval(): Action<LogRetrieval> {
  const { logFileService } = useServices();
  return useAction((retrieval: LogRetrieval) => logFileService.shareRetrieval(retrieval));
}

/** Returns the function that opens the menu of `retrieval`. */
export function useRetrievalMenu(retrieval: LogRetrieval): () => void {
  const { t } = useTranslation(['logs', 'common']);
  const { logFileService } = useServices();
  const { showMenu, showToast, confirmAction } = useOverlay();
  const date = useFormatters().formatDateTime(retrieval.retrievedAt);
  const shareRetrieval = useShareRetrieval();

  const deleteRetrieval = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('menu.deleteTitle'),
      subtitle: t('menu.deleteMessage', { date }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await logFileService.deleteRetrieval(retrieval.id);
      showToast(t('menu.deleted'));
    }
  });

  return () =>
    showMenu({
      title: t('title'),
      subtitle: t('viewer.subtitle', { date }),
      items: [
        {
          label: t('common:share'),
          description: t('menu.shareHint'),
          icon: 'share-variant-outline',
          tone: 'info',
          onPress: () => shareRetrieval.run(retrieval),
        },
        {
          label: t('common:delete'),
          icon: 'trash-can-outline',
          tone: 'nok',
          onPress: deleteRetrieval.run,
        },
      ],
    });
}
