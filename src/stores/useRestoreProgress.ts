import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { RestoreProgress } from '@/services/clone/RestoreService';

export function useRestoreProgress(): RestoreProgress | null {
  return useStore(useServices().restoreService.progressStore);
}
