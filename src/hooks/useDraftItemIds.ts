import { useShallow } from 'zustand/react/shallow';

import type { DraftKey } from '@/domain/draft';
import { useDraftStore } from '@/stores/useDraftStore';

/** The items that have a draft. Unlike the drafts, the result does not change with each keystroke. */
export function useDraftItemIds(kind: DraftKey['kind'], toolSerial = ''): string[] {
  return useDraftStore(
    useShallow(({ drafts }) =>
      drafts
        .filter(draft => draft.kind === kind && draft.toolSerial === toolSerial)
        .map(draft => draft.itemId),
    ),
  );
}
