import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { SyncState } from '@/services/cloud/SyncService';

export function useSyncStore<Selection>(selector: (state: SyncState) => Selection): Selection {
  return useStore(useServices().syncService.store, selector);
}
