import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { RetrievalProgress } from '@/services/logs/LogRetrievalService';

export function useIsRetrievingLogs(toolSerial: string): boolean {
  const { store } = useServices().logRetrievalService;
  return useStore(store, state => state.progress?.toolSerial === toolSerial);
}

export function useRetrievalProgress(): RetrievalProgress | null {
  return useStore(useServices().logRetrievalService.store, state => state.progress);
}
