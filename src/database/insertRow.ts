import type { SqlValue } from '@/platform/storage';

import type { SqlExecutor } from './Database';

type Row = Record<string, SqlValue>;

/** The keys of `row` are column names and come from code. Its values are bound as parameters. */
export async function insertRow(executor: SqlExecutor, table: string, row: Row): Promise<void> {
  await executor.execute(`INSERT INTO ${table} ${formatColumns(row)}`, Object.values(row));
}

/** Like `insertRow`, but replaces the row that has the same key. */
export async function replaceRow(executor: SqlExecutor, table: string, row: Row): Promise<void> {
  await executor.execute(`REPLACE INTO ${table} ${formatColumns(row)}`, Object.values(row));
}

function formatColumns(row: Row): string {
  const columns = Object.keys(row);
  return `(${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`;
}
