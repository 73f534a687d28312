import type { FirmwareFile } from '@/domain/firmware/firmwarePackage';
import type { UpgradeJob } from '@/domain/firmware/upgradeJob';

import type { SqlExecutor } from './Database';
import { replaceRow } from './insertRow';

type FirmwareFileRow = Omit<FirmwareFile, 'hardwareRevisions'> & { hardwareRevisions: string };
type UpgradeJobRow = Omit<UpgradeJob, 'file' | 'baseline'> & { fileId: string; baseline: string };

export function saveFirmwareFile(executor: SqlExecutor, file: FirmwareFile): Promise<void> {
  const row: FirmwareFileRow = {
    ...file,
    hardwareRevisions: JSON.stringify(file.hardwareRevisions),
  };
  return replaceRow(executor, 'firmware_files', row);
}

export async function listFirmwareFiles(executor: SqlExecutor): Promise<FirmwareFile[]> {
  const rows = await executor.execute<FirmwareFileRow>('SELECT * FROM firmware_files');
  return rows.map(row => ({ ...row, hardwareRevisions: JSON.parse(row.hardwareRevisions) }));
}

export async function deleteFirmwareFile(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM firmware_files WHERE id = ?', [id]);
}

export function saveUpgradeJob(executor: SqlExecutor, { file, ...job }: UpgradeJob): Promise<void> {
  const row: UpgradeJobRow = { ...job, fileId: file.id, baseline: JSON.stringify(job.baseline) };
  return replaceRow(executor, 'upgrade_jobs', row);
}

/** Most recently saved first. */
export async function listUpgradeJobs(executor: SqlExecutor): Promise<UpgradeJob[]> {
  const files = await listFirmwareFiles(executor);
  const rows = await executor.execute<UpgradeJobRow>(
    'SELECT * FROM upgrade_jobs ORDER BY rowid DESC',
  );
  return rows.flatMap(({ fileId, ...row }) => {
    const file = files.find(candidate => candidate.id === fileId);
    return file ? { ...row, file, baseline: JSON.parse(row.baseline) } : [];
  });
}

export async function findUpgradeJob(
  executor: SqlExecutor,
  toolSerial: string,
): Promise<UpgradeJob | undefined> {
  return (await listUpgradeJobs(executor)).find(job => job.toolSerial === toolSerial);
}

export async function deleteUpgradeJob(executor: SqlExecutor, toolSerial: string): Promise<void> {
  await executor.execute('DELETE FROM upgrade_jobs WHERE toolSerial = ?', [toolSerial]);
}
