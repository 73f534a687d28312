import { open } from '@op-engineering/op-sqlite';

import type { SqlDatabase, SqlValue } from '@/platform/storage';

export async function openDatabase(): Promise<SqlDatabase> {
  const connection = open({ name: 'snugpoint.sqlite' });
  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const { rows } = await connection.execute(sql, parameters);
      return rows as Row[];
    },
    close: () => connection.close(),
  };
}
