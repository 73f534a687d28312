import { countAuditEntries, readAuditPage } from '@/database/auditRepository';
import type { AuditCursor, AuditFilter, AuditLogEntry, AuditPage } from '@/domain/auditLog';
import type { CsvCell } from '@/domain/csv';
import { createFileName } from '@/domain/fileName';

import type { ServiceContext } from './ServiceContext';

/** Also an export's chunk, which is formatted without yielding the JavaScript thread. */
const PAGE_SIZE = 50;

/** The header and rows of an export, in the current language. */
export interface AuditCsvFormat {
  header: string[];
  formatEntryRows(entry: AuditLogEntry): CsvCell[][];
}

/** Reads the audit log. Only `ToolWriteService` appends to it. */
export class AuditLogService {
  constructor(private readonly context: ServiceContext) {}

  readPage(filter: AuditFilter, cursor: AuditCursor | null): Promise<AuditPage> {
    return readAuditPage(this.context.database, { filter, cursor, pageSize: PAGE_SIZE });
  }

  countEntries(filter: AuditFilter): Promise<number> {
    return countAuditEntries(this.context.database, filter);
  }

  shareCsv(filter: AuditFilter, { header, formatEntryRows }: AuditCsvFormat): Promise<void> {
    const fileName = createFileName(['audit', filter.toolSerial ?? ''], Date.now(), 'csv');
    return this.context.exportService.shareCsv(fileName, header, async appendRows => {
      let cursor: AuditCursor | null = null;
      do {
        const page = await this.readPage(filter, cursor);
        await appendRows(page.entries.flatMap(formatEntryRows));
        cursor = page.nextCursor;
      } while (cursor);
    });
  }
}
