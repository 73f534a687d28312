import { AppError } from '@/domain/appError';

import type { Database } from './Database';
import { CREATE_TOOLS } from './migrations/001-tools';
import { CREATE_AUDIT } from './migrations/002-audit';
import { CREATE_DRAFTS } from './migrations/003-drafts';
import { CREATE_RESULTS } from './migrations/004-results';
import { CREATE_VIRTUAL_PSETS } from './migrations/005-virtual-psets';
import { CREATE_BACKUPS } from './migrations/006-backups';
import { CREATE_CATALOGUES } from './migrations/007-catalogues';
import { CREATE_CALIBRATION_RUNS } from './migrations/008-calibration-runs';
import { CREATE_FIRMWARE } from './migrations/009-firmware';
import { CREATE_LOG_FILES } from './migrations/010-log-files';
import { CREATE_RESULT_TOTALS } from './migrations/011-result-totals';

/** Append only: `user_version` stores how many have run, and a released one never changes. */
const MIGRATIONS: string[][] = [
  CREATE_TOOLS,
  CREATE_AUDIT,
  CREATE_DRAFTS,
  CREATE_RESULTS,
  CREATE_VIRTUAL_PSETS,
  CREATE_BACKUPS,
  CREATE_CATALOGUES,
  CREATE_CALIBRATION_RUNS,
  CREATE_FIRMWARE,
  CREATE_LOG_FILES,
  CREATE_RESULT_TOTALS,
];

/** Runs the missing migrations in one transaction, so that a failure changes nothing. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.execute<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    const message = `Schema version ${schemaVersion} is newer than ${MIGRATIONS.length}`;
    throw new AppError('database_too_new', message);
  }
  if (schemaVersion < MIGRATIONS.length) {
    await database.runTransaction(async transaction => {
      for (const statement of MIGRATIONS.slice(schemaVersion).flat()) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
}
