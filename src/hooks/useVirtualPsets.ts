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
