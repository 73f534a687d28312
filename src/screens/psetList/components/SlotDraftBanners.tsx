import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { DraftBanner } from '@/components/pset/DraftBanner';
import { useDraftStore } from '@/stores/useDraftStore';

interface SlotDraftBannersProps {
  toolSerial: string;
  onContinue(slot: number): void;
}

/** One banner for each slot of this tool that has unsaved edits. */
export function SlotDraftBanners({ toolSerial, onContinue }: SlotDraftBannersProps): ReactNode {
  const { t } = useTranslation('psetList');
  // Selects only the slots, so that typing in the editor does not render the banners again.
  const slots = useDraftStore(
    useShallow(({ drafts }) =>
      drafts
        .filter(draft => draft.kind === 'pset' && draft.toolSerial === toolSerial)
        .map(draft => Number(draft.itemId))
        .sort((left, right) => left - right),
    ),
  );

  return slots.map(slot => (
    <DraftBanner key={slot} title={t('draft', { slot })} onContinue={() => onContinue(slot)} />
  ));
}
