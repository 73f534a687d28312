import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftBanner } from '@/components/pset/DraftBanner';
import { getVirtualDraftTarget, type VirtualPsetTarget } from '@/domain/psetDraft';
import { useDraftItemIds } from '@/hooks/useDraftItemIds';
import { useVirtualPsets } from '@/hooks/useVirtualPsets';
import type { LibraryNavigation } from '@/navigation/routes';

/** One banner for each virtual Pset that has unsaved edits, or was never saved. */
export function VirtualDraftBanners(): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation<LibraryNavigation>();
  const virtualPsets = useVirtualPsets().data;
  const itemIds = useDraftItemIds('virtual_pset');

  function getTitle(target: VirtualPsetTarget): string | undefined {
    if ('targetModel' in target) {
      return t('drafts.new', { model: target.targetModel });
    }
    const virtualPset = virtualPsets?.find(({ id }) => id === target.virtualPsetId);
    return virtualPset && t('drafts.edited', { name: virtualPset.pset.name });
  }

  return itemIds.map(itemId => {
    const target = getVirtualDraftTarget(itemId);
    const title = getTitle(target);
    const openEditor = (): void => navigation.navigate('VirtualPsetEditor', target);
    return (
      title !== undefined && <DraftBanner key={itemId} title={title} onContinue={openEditor} />
    );
  });
}
