import { countAuditEntries, readAuditPage } from '@/database/auditRepository';
import type { AuditCursor, AuditFilter, AuditLogEntry, AuditPage } from '@/domain/auditLog';
import type { CsvCell } from '@/domain/csv';
import { createFileName } from '@/domain/fileName';

import type { ServiceContext } from './ServiceContext';

const LIST_PAGE_SIZE = 50;
const EXPORT_PAGE_SIZE = 200;

/** The wording of an export, in the current language. */
export interface AuditCsvFormat {
  header: string[];
  formatEntryRows(entry: AuditLogEntry): CsvCell[][];
}

/** Reads the audit log. Only `ToolWriteService` appends to it. */
export class AuditLogService {
  constructor(private readonly context: ServiceContext) {}

  readPage(filter: AuditFilter, cursor: AuditCursor | null): Promise<AuditPage> {
    return readAuditPage(this.context.database, { filter, cursor, pageSize: LIST_PAGE_SIZE });
  }

  countEntries(filter: AuditFilter): Promise<number> {
    return countAuditEntries(this.context.database, filter);
  }

  shareCsv(filter: AuditFilter, { header, formatEntryRows }: AuditCsvFormat): Promise<void> {
    const { database, exportService } = this.context;
    const fileName = createFileName(['audit', filter.toolSerial ?? ''], Date.now(), 'csv');
    return exportService.shareCsv(fileName, header, async appendRows => {
      let cursor: AuditCursor | null = null;
      do {
        const page = await readAuditPage(database, { filter, cursor, pageSize: EXPORT_PAGE_SIZE });
        await appendRows(page.entries.flatMap(formatEntryRows));
        cursor = page.nextCursor;
      } while (cursor);
    });
  }
}
