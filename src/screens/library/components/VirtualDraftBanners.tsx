import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftBanner } from '@/components/pset/DraftBanner';
import { getVirtualDraftTarget, type VirtualPsetTarget } from '@/domain/psetDraft';
import { useVirtualPsets } from '@/hooks/useVirtualPsets';
import type { LibraryNavigation } from '@/navigation/routes';
import { useDraftStore } from '@/stores/useDraftStore';

/** One banner for each virtual Pset that has unsaved edits, or was never saved. */
export function VirtualDraftBanners(): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation<LibraryNavigation>();
  const virtualPsets = useVirtualPsets().data;
  const drafts = useDraftStore(state => state.drafts).filter(({ kind }) => kind === 'virtual_pset');

  function getTitle(target: VirtualPsetTarget): string | undefined {
    if ('targetModel' in target) {
      return t('drafts.new', { model: target.targetModel });
    }
    const virtualPset = virtualPsets?.find(({ id }) => id === target.virtualPsetId);
    return virtualPset && t('drafts.edited', { name: virtualPset.pset.name });
  }

  return drafts.map(draft => {
    const target = getVirtualDraftTarget(draft);
    const title = getTitle(target);
    const openEditor = (): void => navigation.navigate('VirtualPsetEditor', target);
    return (
      title !== undefined && (
        <DraftBanner key={draft.itemId} title={title} onContinue={openEditor} />
      )
    );
  });
}
