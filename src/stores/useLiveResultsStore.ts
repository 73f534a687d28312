import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { LiveResultsState } from '@/services/results/ResultRecorder';

export function useLiveResultsStore<Selection>(
  selector: (state: LiveResultsState) => Selection,
): Selection {
  return useStore(useServices().resultService.store, selector);
}
