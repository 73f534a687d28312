import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ToolRecord } from '@/domain/tool';

import { useServices } from './useServices';

/** Every tool that this device has been connected to, most recent first. */
export function useToolRecords(): UseQueryResult<ToolRecord[]> {
  const { toolRecordService } = useServices();
  return useQuery({ queryKey: ['tools'], queryFn: () => toolRecordService.listTools() });
}

export function useToolRecord(toolSerial: string): ToolRecord | undefined {
  return useToolRecords().data?.find(toolRecord => toolRecord.serial === toolSerial);
}
