import { Mutex } from 'async-mutex';

import type { SqlDatabase, SqlValue } from '@/platform/storage';

/** What a repository function needs: the database, or one of its transactions. */
export type SqlExecutor = Pick<SqlDatabase, 'execute'>;

/** Serialises access to the one connection, so that no statement joins another's transaction. */
export class Database implements SqlExecutor {
  private readonly mutex = new Mutex();

  constructor(private readonly connection: SqlDatabase) {}

  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.mutex.runExclusive(() => this.connection.execute<Row>(sql, parameters));
  }

  /** `work` must use `transaction`: a call to this database would wait for `work` forever. */
  runTransaction<Value>(work: (transaction: SqlExecutor) => Promise<Value>): Promise<Value> {
    return this.mutex.runExclusive(async () => {
      await this.connection.execute('BEGIN IMMEDIATE');
      try {
        const value = await work(this.connection);
        await this.connection.execute('COMMIT');
        return value;
      } catch (error) {
        // On a full disk SQLite has already rolled back, and ROLLBACK itself fails.
        await this.connection.execute('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }
}
