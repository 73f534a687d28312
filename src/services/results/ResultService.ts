import { createNanoEvents } from 'nanoevents';

import { insertResults, listResults } from '@/database/resultRepository';
import type { CsvCell } from '@/domain/csv';
import { createFileName } from '@/domain/fileName';
import type { Result, ResultFilter } from '@/domain/result';
import type { ServiceContext } from '@/services/ServiceContext';
import { runInBackground } from '@/services/serviceEvents';

const EXPORT_PAGE_SIZE = 500;

export interface ResultCsvColumn {
  header: string;
  getCell(result: Result): CsvCell;
}

interface ResultEvents {
  /** The connected tool has just finished a rundown. Never emitted for a fetched result. */
  rundownFinished(toolSerial: string, result: Result): void;
}

/** Stores each rundown of the connected tool once, and reads and exports stored results. */
export class ResultService {
  readonly events = createNanoEvents<ResultEvents>();

  constructor(private readonly context: ServiceContext) {
    context.connectionService.events.on('sessionStarted', client => {
      client.onResult(result => {
        this.events.emit('rundownFinished', client.info.serial, result);
        runInBackground(context.events, this.storeResults(client.info.serial, [result]));
      });
    });
  }

  /** Shares the results of `filter` as CSV, oldest first. */
  exportResults(
    filter: ResultFilter,
    fileTitle: string,
    columns: ResultCsvColumn[],
  ): Promise<void> {
    const { database, exportService } = this.context;
    const fileName = createFileName([fileTitle, filter.toolSerial], Date.now(), 'csv');
    const header = columns.map(column => column.header);
    return exportService.shareCsv(fileName, header, async appendRows => {
      let page: Result[] = [];
      do {
        page = await listResults(database, filter, {
          order: 'oldest_first',
          limit: EXPORT_PAGE_SIZE,
          afterKey: page.at(-1),
        });
        await appendRows(page.map(result => columns.map(column => column.getCell(result))));
      } while (page.length === EXPORT_PAGE_SIZE);
    });
  }

  private async storeResults(toolSerial: string, results: Result[]): Promise<void> {
    await insertResults(this.context.database, toolSerial, results);
    this.context.events.emit('recordsChanged', 'results');
  }
}
