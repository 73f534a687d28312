import type { ListedFirmware } from '@/domain/catalogue';

import type { SqlExecutor } from './Database';
import { replaceRow } from './insertRow';

/** In the server's order: by model, newest version first. */
export function getFirmwareListing(executor: SqlExecutor): Promise<ListedFirmware[]> {
  return executor.execute<ListedFirmware>('SELECT * FROM firmware_listing ORDER BY rowid');
}

export async function replaceFirmwareListing(
  executor: SqlExecutor,
  listing: ListedFirmware[],
): Promise<void> {
  await executor.execute('DELETE FROM firmware_listing');
  for (const listedFirmware of listing) {
    await replaceRow(executor, 'firmware_listing', { ...listedFirmware });
  }
}
