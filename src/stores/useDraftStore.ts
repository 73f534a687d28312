import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { DraftState } from '@/services/DraftService';

export function useDraftStore<Selection>(selector: (state: DraftState) => Selection): Selection {
  return useStore(useServices().draftService.store, selector);
}
