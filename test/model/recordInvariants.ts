// Judges the phone's other records by the simulated tools' own memory.
import type { AuditEntry } from '@/domain/audit';
import { getToolConfiguration } from '@/domain/tool';

import type { ObservedTool } from './ObservedTool';
import type { SystemUnderTest } from './SystemUnderTest';

/** The screens show what the connected tool holds. */
export function checkReading({ readings }: SystemUnderTest, { memory }: ObservedTool) {
  const reading = readings.get(memory.serial)!;
  expect(getToolConfiguration(reading)).toEqual(memory.configuration);
  expect(reading.calibration).toEqual(memory.calibration);
}

/** Every rundown of the connected tool is stored, counted and listed once. */
export async function checkResults({ phone, services }: SystemUnderTest, tool: ObservedTool) {
  const toolSerial = tool.memory.serial;
  const expectedResults = tool.getResults().reverse();
  const totals = await phone.database.execute(
    'SELECT total(resultCount) AS resultCount FROM result_totals WHERE toolSerial = ?',
    [toolSerial],
  );
  expect(await services.resultService.listHistoryPage({ toolSerial })).toEqual(expectedResults);
  expect(totals).toEqual([{ resultCount: expectedResults.length }]);
  expect(services.resultService.store.getState().results).toEqual(expectedResults);
}

/** No backup or snapshot mixes two of the tool's configurations. */
export async function checkBackups({ services }: SystemUnderTest, tool: ObservedTool) {
  const { serial } = tool.memory;
  const namedBackups = await services.backupService.listBackups();
  const backups = [
    ...namedBackups.filter(backup => backup.sourceSerial === serial),
    ...(await services.snapshotService.listSnapshots(serial)),
  ];
  const configurations = tool.versions.map(version => version.values.configuration);
  for (const backup of backups) {
    expect(configurations).toContainEqual(backup.payload);
  }
}

/** Each calibration run has the outcome of its latest audit entry. */
export async function checkCalibrationRuns(
  { services }: SystemUnderTest,
  { memory }: ObservedTool,
  entries: AuditEntry[],
) {
  const runs = await services.calibrationService.listRuns(memory.serial);
  const expectedStatuses = entries.flatMap(({ detail, toolSerial, result }) =>
    detail.kind === 'calibrate' && toolSerial === memory.serial
      ? [[detail.runId, result === 'ok' ? 'written' : 'failed']]
      : [],
  );
  expect(Object.fromEntries(runs.map(run => [run.id, run.status]))).toEqual(
    Object.fromEntries(expectedStatuses),
  );
}
