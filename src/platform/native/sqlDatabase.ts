import { open } from '@op-engineering/op-sqlite';

import type { SqlDatabase, SqlValue } from '@/platform/storage';

export async function openDatabase(): Promise<SqlDatabase> {
  const connection = open({ name: 'snugpoint.sqlite' });
  // Android may offer SQLite no writable temporary directory, so a large sort or statement journal
  // would fail with a disk I/O error.
  await connection.execute('PRAGMA temp_store = MEMORY');
  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const { rows } = await connection.execute(sql, parameters);
      return rows as Row[];
    },
    close: () => connection.close(),
  };
}
