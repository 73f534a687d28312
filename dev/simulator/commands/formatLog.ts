import Papa from 'papaparse';

import type { LogKind } from '@/domain/toolLog';
import type { ToolMemory } from '@dev/simulator/tool/toolMemory';

const COLUMNS: Record<LogKind, string[]> = {
  result: ['time', 'cycle', 'pset', 'torque_nm', 'angle_deg', 'speed_rpm', 'status', 'error_code'],
  event: ['time', 'event', 'value'],
  error: ['time', 'error_code', 'cycle'],
};

export function formatLog(memory: ToolMemory, kind: LogKind): string {
  const rows = getRows(memory, kind).map(([at, ...cells]) => [
    new Date(at).toISOString(),
    ...cells,
  ]);
  return `${Papa.unparse([COLUMNS[kind], ...rows], { newline: '\n' })}\n`;
}

function getRows(memory: ToolMemory, kind: LogKind): [at: number, ...cells: unknown[]][] {
  switch (kind) {
    case 'result':
      return memory.rundowns.map(({ result }) => [
        result.at,
        result.cycleNumber,
        result.psetSlot,
        result.torque.toFixed(2),
        result.angle,
        result.speedRpm,
        result.status,
        result.errorCode,
      ]);
    case 'event':
      return memory.eventLog.map(({ at, event, value }) => [at, event, value]);
    case 'error':
      return memory.errorLog.map(({ at, errorCode, cycleNumber }) => [at, errorCode, cycleNumber]);
  }
}
