import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { VirtualPset } from '@/domain/pset';

import { useServices } from './useServices';

/** Most recently saved first. */
export function useVirtualPsets(): UseQueryResult<VirtualPset[]> {
  const { virtualPsetService } = useServices();
  return useQuery({
    queryKey: ['virtualPsets'],
    queryFn: () => virtualPsetService.listVirtualPsets(),
  });
}

/** The data is null if no virtual Pset has this `id`. */
export function useVirtualPset(id: string): UseQueryResult<VirtualPset | null> {
  const { virtualPsetService } = useServices();
  return useQuery({
    queryKey: ['virtualPsets', id],
    queryFn: () => virtualPsetService.findVirtualPset(id),
  });
}
