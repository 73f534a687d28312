import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings';
import { useServices } from '@/hooks/useServices';

export function useSettingsStore<Selection>(selector: (state: Settings) => Selection): Selection {
  return useStore(useServices().settingsService.store, selector);
}
