import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CalibrationRun } from '@/domain/calibrationRun';

import { useServices } from './useServices';

export interface CalibrationRecords {
  /** The tool's runs, newest first. */
  runs: CalibrationRun[];
  /** The newest run of any tool. */
  latestRun: CalibrationRun | null;
}

export function useCalibrationRecords(toolSerial: string): UseQueryResult<CalibrationRecords> {
  const { calibrationService } = useServices();
  return useQuery({
    queryKey: ['calibrations', toolSerial],
    queryFn: async () => ({
      runs: await calibrationService.listRuns(toolSerial),
      latestRun: await calibrationService.findLatestRun(),
    }),
  });
}
