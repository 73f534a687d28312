import { findEncodedCurve, listCurveKeys, saveEncodedCurve } from '@/database/curveRepository';
import { listResults } from '@/database/resultRepository';
import { getErrorCode } from '@/domain/appError';
import { compareNewestFirst, type CurveSample, type Result, type ResultKey } from '@/domain/result';
import { decodeCurve } from '@/protocol/curveCodec';
import type { ServiceContext } from '@/services/ServiceContext';
import { runInBackground } from '@/services/serviceEvents';

export const REFERENCE_CURVE_COUNT = 10;

/** `samples` is never empty. */
export type CurveLookup =
  | { availability: 'available'; samples: CurveSample[] }
  | { availability: 'not_connected' | 'not_on_tool' };

/** Fetches a tightening curve from the tool when it is first needed, and stores it. */
export class CurveService {
  constructor(private readonly context: ServiceContext) {}

  async loadCurve(toolSerial: string, key: ResultKey): Promise<CurveLookup> {
    const storedCurve = await findEncodedCurve(this.context.database, toolSerial, key);
    if (!storedCurve && !this.isToolConnected(toolSerial)) {
      return { availability: 'not_connected' };
    }
    const samples = storedCurve ? decodeCurve(storedCurve) : await this.fetchCurve(toolSerial, key);
    return samples.length > 0
      ? { availability: 'available', samples }
      : { availability: 'not_on_tool' };
  }

  /** The latest other OK curves of the result's Pset revision; without the tool, stored ones only. */
  async loadReferenceCurves(toolSerial: string, result: Result): Promise<CurveSample[][]> {
    const { database } = this.context;
    const { psetSlot, psetRevision } = result;
    const filter = { toolSerial, psetSlot, psetRevision, outcome: 'ok' } as const;
    const limit = REFERENCE_CURVE_COUNT + 1;
    const keys = this.isToolConnected(toolSerial)
      ? await listResults(database, filter, { order: 'newest_first', limit })
      : await listCurveKeys(database, filter, limit);
    const otherKeys = keys.filter(key => compareNewestFirst(key, result) !== 0);

    const curves: CurveSample[][] = [];
    for (const key of otherKeys.slice(0, REFERENCE_CURVE_COUNT)) {
      const curve = await this.loadCurve(toolSerial, key);
      if (curve.availability === 'available') {
        curves.push(curve.samples);
      }
    }
    return curves;
  }

  /** Returns no samples if the tool no longer holds the curve. */
  private async fetchCurve(toolSerial: string, key: ResultKey): Promise<CurveSample[]> {
    const { connectionService, database, events } = this.context;
    const request = { counterEpoch: key.counterEpoch, cycleNumber: key.cycleNumber };
    try {
      const bytes = await connectionService.getClient(toolSerial).readBytes('read_curve', request);
      const samples = decodeCurve(bytes);
      runInBackground(events, saveEncodedCurve(database, toolSerial, key, bytes));
      return samples;
    } catch (error) {
      if (getErrorCode(error) === 'not_found') {
        return [];
      }
      throw error;
    }
  }

  private isToolConnected(toolSerial: string): boolean {
    const { phase, info } = this.context.connectionService.store.getState();
    return phase === 'connected' && info?.serial === toolSerial;
  }
}
