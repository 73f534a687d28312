import { type Draft, type DraftKey, isSameDraftKey } from './draft';
import type { PsetForm } from './psetForm/form';

/** A saved virtual Pset, or a new one for a model. */
export type VirtualPsetTarget = { virtualPsetId: string } | { targetModel: string };

const NEW_ITEM_PREFIX = 'new:';

export function findDraftForm(drafts: Draft[], key: DraftKey): PsetForm | undefined {
  return drafts.find(draft => isSameDraftKey(draft, key))?.value as PsetForm | undefined;
}

export function getSlotDraftKey(toolSerial: string, slot: number): DraftKey {
  return { kind: 'pset', toolSerial, itemId: String(slot) };
}

/** A virtual Pset that was never saved has no ID, so its draft is stored under its model. */
export function getVirtualDraftKey(target: VirtualPsetTarget): DraftKey {
  const itemId =
    'virtualPsetId' in target ? target.virtualPsetId : NEW_ITEM_PREFIX + target.targetModel;
  return { kind: 'virtual_pset', toolSerial: '', itemId };
}

/** The inverse of `getVirtualDraftKey`. */
export function getVirtualDraftTarget(itemId: string): VirtualPsetTarget {
  return itemId.startsWith(NEW_ITEM_PREFIX)
    ? { targetModel: itemId.slice(NEW_ITEM_PREFIX.length) }
    : { virtualPsetId: itemId };
}
