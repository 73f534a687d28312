import { type DraftKey, isSameDraftKey } from '@/domain/draft';
import { useDraftStore } from '@/stores/useDraftStore';

import { useServices } from './useServices';

interface DraftHandle<Value> {
  draft: Value | undefined;
  saveDraft(value: Value): void;
  discardDraft(): void;
}

/** The stored, unsaved input for `key`. Each draft kind has one `Value` type. */
export function useDraft<Value>(key: DraftKey): DraftHandle<Value> {
  const { draftService } = useServices();
  const draft = useDraftStore(({ drafts }) => drafts.find(other => isSameDraftKey(other, key)));
  return {
    draft: draft?.value as Value | undefined,
    saveDraft: value => draftService.saveDraft(key, value),
    discardDraft: () => draftService.discardDraft(key),
  };
}
