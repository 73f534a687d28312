import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

import { dismissResultLosses, listResultLosses } from '@/database/resultLossRepository';
import { findResult, listResults } from '@/database/resultRepository';
import type { CsvCell } from '@/domain/csv';
import { createFileName } from '@/domain/fileName';
import {
  compareNewestFirst,
  type Result,
  type ResultFilter,
  type ResultKey,
} from '@/domain/result';
import { getLatestResultKey, type ResultLoss } from '@/domain/results/cycleRange';
import type { ToolStatus } from '@/domain/tool';
import type { Unsubscribe } from '@/platform/unsubscribe';
import type { ToolClient } from '@/protocol/ToolClient';
import type { ServiceContext } from '@/services/ServiceContext';
import type { RecordTopic } from '@/services/serviceEvents';

import { INITIAL_LIVE_RESULTS_STATE, ResultRecorder } from './ResultRecorder';
import { throttleCallback } from './throttleCallback';

export const HISTORY_PAGE_SIZE = 50;
const EXPORT_PAGE_SIZE = 500;
/** Each `recordsChanged` event cancels and repeats every query on its topic. */
const RESULTS_CHANGED_INTERVAL_MS = 1000;
/** Findings read 30 days, and a tablet shows them beside the live results. */
const FINDINGS_CHANGED_INTERVAL_MS = 5000;

export interface ResultCsvColumn {
  header: string;
  getCell(result: Result): CsvCell;
}

interface ResultEvents {
  /** The tool has just finished a rundown. Not emitted for a fetched, repeated or late result. */
  rundownFinished(result: Result): void;
}

/** Stores each rundown of the connected tool once, and reads and exports stored results. */
export class ResultService {
  /** Mirrors the latest session's recorder, so that no earlier session can publish to it. */
  readonly store = createStore(() => INITIAL_LIVE_RESULTS_STATE);
  readonly events = createNanoEvents<ResultEvents>();
  private recorder?: ResultRecorder;
  private unsubscribeFromRecorder?: Unsubscribe;

  constructor(private readonly context: ServiceContext) {
    const { events } = context.connectionService;
    events.on('sessionStarted', (client, tool) => tool && this.startRecording(client, tool.status));
    events.on('statusPolled', (_client, status) => this.recorder?.syncResults(status));
  }

  async reloadLiveResults(): Promise<void> {
    await this.recorder?.loadLatestResults();
  }

  /** True while the tool's stored results are incomplete, because missed ones are being fetched. */
  isFetchingResults(toolSerial: string): boolean {
    const liveState = this.store.getState();
    return liveState.toolSerial === toolSerial && liveState.fetchProgress !== null;
  }

  /** Resolves once the tool's missed results are stored, or fetching them has failed. */
  async waitForMissedResults(toolSerial: string): Promise<void> {
    if (this.store.getState().toolSerial === toolSerial) {
      await this.recorder?.waitForSync();
    }
  }

  /** Also finds a live result that could not be stored yet. */
  async findResult(toolSerial: string, key: ResultKey): Promise<Result | null> {
    const liveState = this.store.getState();
    const liveResults = liveState.toolSerial === toolSerial ? liveState.results : [];
    const liveResult = liveResults.find(result => compareNewestFirst(result, key) === 0);
    return liveResult ?? findResult(this.context.database, toolSerial, key);
  }

  /** Newest first. `afterKey` is the last result of the previous page. */
  listHistoryPage(filter: ResultFilter, afterKey?: ResultKey): Promise<Result[]> {
    const page = { order: 'newest_first', limit: HISTORY_PAGE_SIZE, afterKey } as const;
    return listResults(this.context.database, filter, page);
  }

  listLosses(toolSerial: string): Promise<ResultLoss[]> {
    return listResultLosses(this.context.database, toolSerial);
  }

  async dismissLosses(toolSerial: string): Promise<void> {
    await dismissResultLosses(this.context.database, toolSerial);
    this.emitRecordsChanged('results');
  }

  /** Shares the results of `filter` as CSV, oldest first. */
  async exportResults(
    filter: ResultFilter,
    fileTitle: string,
    columns: ResultCsvColumn[],
  ): Promise<void> {
    await this.waitForMissedResults(filter.toolSerial);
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

  private startRecording(client: ToolClient, status: ToolStatus): void {
    const recorder = this.createRecorder(client);
    this.unsubscribeFromRecorder?.();
    this.unsubscribeFromRecorder = recorder.store.subscribe((state, previousState) => {
      this.store.setState(state);
      if (Boolean(state.fetchProgress) !== Boolean(previousState.fetchProgress)) {
        this.emitRecordsChanged('findings');
      }
    });
    this.store.setState(recorder.store.getState());
    this.recorder = recorder;

    let latestKey = getLatestResultKey(status);
    client.onResult(result => {
      void recorder.recordLiveResult(result);
      if (compareNewestFirst(result, latestKey) < 0) {
        latestKey = result;
        this.events.emit('rundownFinished', result);
      }
    });
    void recorder.loadLatestResults();
    void recorder.syncResults(status);
  }

  private createRecorder(client: ToolClient): ResultRecorder {
    const emitters = [
      throttleCallback(() => this.emitRecordsChanged('results'), RESULTS_CHANGED_INTERVAL_MS),
      throttleCallback(() => this.emitRecordsChanged('findings'), FINDINGS_CHANGED_INTERVAL_MS),
    ];
    return new ResultRecorder(this.context, client, () =>
      emitters.forEach(emitEvent => emitEvent()),
    );
  }

  private emitRecordsChanged(topic: RecordTopic): void {
    this.context.events.emit('recordsChanged', topic);
  }
}
