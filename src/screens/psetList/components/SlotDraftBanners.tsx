import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftBanner } from '@/components/pset/DraftBanner';
import { SLOTS } from '@/domain/pset';
import { useDraftItemIds } from '@/hooks/useDraftItemIds';

interface SlotDraftBannersProps {
  toolSerial: string;
  onContinue(slot: number): void;
}

/** One banner for each slot of this tool that has unsaved edits. */
export function SlotDraftBanners({ toolSerial, onContinue }: SlotDraftBannersProps): ReactNode {
  const { t } = useTranslation('psetList');
  const itemIds = useDraftItemIds('pset', toolSerial);
  return SLOTS.filter(slot => itemIds.includes(String(slot))).map(slot => (
    <DraftBanner key={slot} title={t('draft', { slot })} onContinue={() => onContinue(slot)} />
  ));
}
