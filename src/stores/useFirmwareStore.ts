import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { UpgradeState } from '@/services/firmware/upgradeState';

export function useUpgradeStore<Selection>(
  selector: (state: UpgradeState) => Selection,
): Selection {
  return useStore(useServices().upgradeService.store, selector);
}

/** From 0 to 1, or undefined while the package is not being downloaded. */
export function useDownloadProgress(sha256: string): number | undefined {
  return useStore(useServices().firmwareDownloadService.store, state => state[sha256]);
}
