import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type CurveSample, formatResultKey, type Result } from '@/domain/result';
import type { CurveLookup } from '@/services/results/CurveService';

import { useServices } from './useServices';

/** Curves are large, and whether one is available depends on the connection, so none is cached. */
const UNCACHED = { gcTime: 0 };

export function useCurve(toolSerial: string, result: Result): UseQueryResult<CurveLookup> {
  const { curveService } = useServices();
  return useQuery({
    ...UNCACHED,
    queryKey: ['curves', toolSerial, formatResultKey(result)],
    queryFn: () => curveService.loadCurve(toolSerial, result),
  });
}

export function useReferenceCurves(
  toolSerial: string,
  result: Result,
  isEnabled: boolean,
): UseQueryResult<CurveSample[][]> {
  const { curveService } = useServices();
  return useQuery({
    ...UNCACHED,
    queryKey: ['curves', toolSerial, formatResultKey(result), 'references'],
    queryFn: () => curveService.loadReferenceCurves(toolSerial, result),
    enabled: isEnabled,
  });
}
