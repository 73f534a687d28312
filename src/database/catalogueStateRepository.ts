import type { CatalogueStatus } from '@/domain/catalogue';

import type { SqlExecutor } from './Database';

interface CatalogueState extends CatalogueStatus {
  /** The version of the bundled error codes that was last imported. */
  bundledVersion: number;
}

export async function getCatalogueState(executor: SqlExecutor): Promise<CatalogueState> {
  const [state] = await executor.execute<CatalogueState>(
    `SELECT bundledVersion, lastSyncAt,
      (SELECT version FROM error_code_versions WHERE lang = 'en') AS errorCodeVersion,
      (SELECT count(*) FROM error_codes WHERE lang = 'en') AS errorCodeCount,
      (SELECT count(*) FROM firmware_listing) AS listedFirmwareCount
    FROM catalogue_state`,
  );
  if (!state) {
    throw new Error('The table catalogue_state has no row');
  }
  return state;
}

export async function saveBundledVersion(executor: SqlExecutor, version: number): Promise<void> {
  await executor.execute('UPDATE catalogue_state SET bundledVersion = ?', [version]);
}

export async function saveLastSyncAt(executor: SqlExecutor, lastSyncAt: number): Promise<void> {
  await executor.execute('UPDATE catalogue_state SET lastSyncAt = ?', [lastSyncAt]);
}
