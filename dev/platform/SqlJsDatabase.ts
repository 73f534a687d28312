import type { Database } from 'sql.js';

import type { SqlDatabase, SqlValue } from '@/platform/storage';

const GROWING_STATEMENT_PATTERN = /^\s*(INSERT|REPLACE|UPDATE|CREATE)/i;

/** Real SQLite, compiled to WebAssembly, for the preview, tests and benchmarks. */
export class SqlJsDatabase implements SqlDatabase {
  readonly faults = {
    isDiskFull: false,
    /** Statements that match reject. */
    failingPattern: null as RegExp | null,
    /** Statements that match never finish. */
    stallingPattern: null as RegExp | null,
  };

  constructor(
    private readonly database: Database,
    private readonly onExecuted?: (sql: string) => void,
  ) {}

  async execute<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    await this.injectFaults(sql);
    const statement = this.database.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
      this.onExecuted?.(sql);
    }
  }

  /** The data is only in memory, so it stays open in order to survive as a file would. */
  close(): void {}

  private async injectFaults(sql: string): Promise<void> {
    if (this.faults.isDiskFull && GROWING_STATEMENT_PATTERN.test(sql)) {
      throw new Error('database or disk is full');
    }
    if (this.faults.failingPattern?.test(sql)) {
      throw new Error('disk I/O error');
    }
    if (this.faults.stallingPattern?.test(sql)) {
      await new Promise(() => {});
    }
  }
}
