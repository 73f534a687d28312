import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { insertResults, listMissingRanges, listResults } from '@/database/resultRepository';
import { type AppErrorCode, getErrorCode, REJECTION_CODES } from '@/domain/appError';
import { compareNewestFirst, type Result, type ResultKey } from '@/domain/result';
import {
  countCycles,
  type CycleRange,
  getLatestResultKey,
  splitRanges,
} from '@/domain/results/cycleRange';
import { LIVE_RESULT_COUNT, mergeLiveResults } from '@/domain/results/liveResults';
import type { ToolStatus } from '@/domain/tool';
import { MAX_RESULTS_PER_REQUEST } from '@/protocol/messages';
import type { ToolClient } from '@/protocol/ToolClient';
import type { ServiceContext } from '@/services/ServiceContext';

import { recordResultLosses } from './recordResultLosses';

export interface LiveResultsState {
  toolSerial: string | null;
  /** The tool's latest results, newest first. */
  results: Result[];
  /** The stored results have been merged into `results`. */
  isLoaded: boolean;
  loadError: unknown;
  /** Null unless more missed results are being fetched than one reply holds. */
  fetchProgress: { fetchedCount: number; totalCount: number } | null;
  /** Why some results are not stored yet. Each status poll tries again. */
  recordingFailureCode: AppErrorCode | null;
}

export const INITIAL_LIVE_RESULTS_STATE: LiveResultsState = {
  toolSerial: null,
  results: [],
  isLoaded: false,
  loadError: null,
  fetchProgress: null,
  recordingFailureCode: null,
};

/** Stores the results of one session's tool: those it reports, and those that were missed. */
export class ResultRecorder {
  readonly store = createStore(() => INITIAL_LIVE_RESULTS_STATE);
  private readonly toolSerial: string;
  private readonly syncMutex = new Mutex();
  /** Every result up to this one that the tool still holds is stored. */
  private verifiedKey: ResultKey | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly client: ToolClient,
    private readonly onRecordsChanged: () => void,
  ) {
    this.toolSerial = client.info.serial;
    this.store.setState({ toolSerial: this.toolSerial });
  }

  /** Never rejects: the outcome is in `store`. */
  async loadLatestResults(): Promise<void> {
    const filter = { toolSerial: this.toolSerial };
    const page = { order: 'newest_first', limit: LIVE_RESULT_COUNT } as const;
    try {
      this.publishResults(await listResults(this.context.database, filter, page));
      this.store.setState({ isLoaded: true, loadError: null });
    } catch (loadError) {
      this.store.setState({ loadError });
    }
  }

  /** Never rejects. After a failed insert, the next status poll fetches the result again. */
  async recordLiveResult(result: Result): Promise<void> {
    await this.recordResults([result]).catch(error => this.reportFailure(error));
  }

  /** Fetches the results that the tool holds and the database lacks. Never rejects. */
  async syncResults(status: ToolStatus): Promise<void> {
    const latestKey = getLatestResultKey(status);
    const isVerified = this.verifiedKey && compareNewestFirst(this.verifiedKey, latestKey) === 0;
    if (isVerified || this.syncMutex.isLocked()) {
      return;
    }
    try {
      await this.syncMutex.runExclusive(() => this.recordMissedResults(status));
      this.verifiedKey = latestKey;
      this.store.setState({ recordingFailureCode: null });
    } catch (error) {
      this.reportFailure(error);
    } finally {
      this.store.setState({ fetchProgress: null });
    }
  }

  waitForSync(): Promise<void> {
    return this.syncMutex.waitForUnlock();
  }

  private async recordMissedResults(status: ToolStatus): Promise<void> {
    const { database } = this.context;
    const { counterEpoch, cycleCount, oldestCycleNumber } = status;
    if (await recordResultLosses(database, this.toolSerial, status)) {
      this.onRecordsChanged();
    }
    const verifiedCycleNumber =
      this.verifiedKey?.counterEpoch === counterEpoch ? this.verifiedKey.cycleNumber : 0;
    const missingRanges = await listMissingRanges(database, this.toolSerial, {
      counterEpoch,
      firstCycleNumber: Math.max(oldestCycleNumber, verifiedCycleNumber + 1),
      lastCycleNumber: cycleCount,
    });
    await this.fetchResults(missingRanges);
  }

  /** One request is in flight, so a live result or a write waits for one reply at most. */
  private async fetchResults(ranges: CycleRange[]): Promise<void> {
    const totalCount = countCycles(ranges);
    let fetchedCount = 0;
    for (const part of splitRanges(ranges, MAX_RESULTS_PER_REQUEST)) {
      if (totalCount > MAX_RESULTS_PER_REQUEST) {
        this.store.setState({ fetchProgress: { fetchedCount, totalCount } });
      }
      const count = countCycles([part]);
      const { results } = await this.client.sendRequest('read_results', {
        counterEpoch: part.counterEpoch,
        firstCycleNumber: part.firstCycleNumber,
        count,
      });
      await this.recordResults(results);
      fetchedCount += count;
    }
  }

  /** Publishes first, so that the screen never waits for the disk. */
  private async recordResults(results: Result[]): Promise<void> {
    this.publishResults(results);
    await insertResults(this.context.database, this.toolSerial, results);
    this.onRecordsChanged();
  }

  private publishResults(results: Result[]): void {
    this.store.setState(state => ({ results: mergeLiveResults(state.results, results) }));
  }

  private reportFailure(error: unknown): void {
    const failureCode = getErrorCode(error);
    // The tool rejects a fetch when its counter has just restarted or it is about to reboot.
    const isRejection = REJECTION_CODES.some(code => code === failureCode);
    if (!isRejection && failureCode !== this.store.getState().recordingFailureCode) {
      this.store.setState({ recordingFailureCode: failureCode });
      this.context.events.emit('backgroundError', error);
    }
  }
}
