import { useStore } from 'zustand';

import type { ExternalChange } from '@/domain/clone/externalChange';
import { useServices } from '@/hooks/useServices';
import type { RestoreProgress } from '@/services/clone/RestoreService';

export function useRestoreProgress(): RestoreProgress | null {
  return useStore(useServices().restoreService.progressStore);
}

export function useExternalChange(toolSerial: string): ExternalChange | undefined {
  const { snapshotService } = useServices();
  return useStore(snapshotService.externalChangeStore, changes => changes[toolSerial]);
}
