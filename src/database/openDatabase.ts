import { AppError, getErrorCode } from '@/domain/appError';
import type { Platform } from '@/platform/platform';
import type { SqlDatabase } from '@/platform/storage';

import { Database } from './Database';
import { migrateDatabase } from './migrateDatabase';

/** Opens and migrates the database. After a failure the file is left as it was, never deleted. */
export async function openDatabase(platform: Pick<Platform, 'openDatabase'>): Promise<Database> {
  let connection: SqlDatabase | undefined;
  try {
    connection = await platform.openDatabase();
    await connection.execute('PRAGMA journal_mode = WAL');
    // A pending write must survive a power loss before anything is sent to the tool.
    await connection.execute('PRAGMA synchronous = FULL');
    // Without this, INSERT OR REPLACE would bypass the audit table's DELETE trigger.
    await connection.execute('PRAGMA recursive_triggers = ON');
    const database = new Database(connection);
    await migrateDatabase(database);
    return database;
  } catch (cause) {
    connection?.close();
    if (getErrorCode(cause) !== 'unexpected') {
      throw cause;
    }
    throw new AppError('database_unavailable', `Cannot open the database: ${cause}`, { cause });
  }
}
