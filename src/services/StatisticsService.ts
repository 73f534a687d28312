import type { SqlExecutor } from '@/database/Database';
import { listResults } from '@/database/resultRepository';
import {
  listCalibrationTimes,
  listDayTotals,
  listRevisions,
  listTotals,
  readSample,
} from '@/database/statisticsRepository';
import {
  findFailingPsets,
  type Finding,
  FINDING_PERIOD,
  removeOnset,
} from '@/domain/analysis/findings';
import {
  getRevisionKey,
  getRevisionLimits,
  isSameRevision,
  type Revision,
  type RevisionKey,
} from '@/domain/analysis/revision';
import { analyzeSample, type SampleAnalysis } from '@/domain/analysis/sampleAnalysis';
import {
  countOutcomes,
  countRevisionOutcomes,
  type DayCounts,
  type OutcomeCounts,
  type RevisionOutcomes,
} from '@/domain/analysis/totals';
import type { CsvCell } from '@/domain/csv';
import { createFileName } from '@/domain/fileName';
import { getPeriodBounds, listLastDays, type Period, type PeriodBounds } from '@/domain/period';
import type { MeasuredQuantity } from '@/domain/results/limits';

import type { ResultService } from './results/ResultService';
import type { ServiceContext } from './ServiceContext';

const MIN_CHART_DAY_COUNT = 7;
const MAX_CHART_DAY_COUNT = 31;

/** One tool's results within a period. */
export interface StatisticsScope extends PeriodBounds {
  toolSerial: string;
}

export interface PeriodOverview extends OutcomeCounts {
  scope: StatisticsScope;
  /** By slot, and then newest first. */
  revisions: RevisionOutcomes[];
  /** The 7 to 31 days that end with the period, oldest first. */
  days: DayCounts[];
  /** The time of the tool's latest stored result, in any period. */
  latestResultAt: number | null;
}

export interface ToolHealth {
  /** Null while missed results are being fetched. */
  today: OutcomeCounts | null;
  findings: Finding[];
}

export interface RevisionAnalysis {
  /** Null if no rundown in the scope has a usable measurement. */
  sample: SampleAnalysis | null;
  /** The time of each value of the sample. */
  times: number[];
  excludedCount: number;
  calibrationTimes: number[];
}

export interface SummaryFilter {
  scope: StatisticsScope;
  /** Restricts the summary to one revision. */
  revisionKey?: RevisionKey;
}

interface SummaryRow extends Record<MeasuredQuantity, RevisionAnalysis> {
  scope: StatisticsScope;
  revision: RevisionOutcomes;
}

export interface SummaryCsvColumn {
  header: string;
  getCell(row: SummaryRow): CsvCell;
}

/** Computes statistics from stored results, so it needs no connection. */
export class StatisticsService {
  constructor(
    private readonly context: ServiceContext,
    private readonly resultService: ResultService,
  ) {}

  async loadOverview(toolSerial: string, period: Period): Promise<PeriodOverview> {
    const { database } = this.context;
    const bounds = getPeriodBounds(period, Date.now());
    // One transaction, so that a result stored meanwhile cannot make the figures disagree.
    return database.runTransaction(async transaction => {
      const revisions = await listRevisions(transaction, toolSerial, bounds);
      const days = await listDayTotals(transaction, toolSerial, listChartDays(bounds));
      // Only the part of the period before the charted days still has to be read.
      const earlierBounds = { ...bounds, endAt: Math.min(...days.map(day => day.startAt)) };
      const totals = [
        ...(await listTotals(transaction, toolSerial, earlierBounds)),
        ...days.filter(day => day.startAt >= bounds.startAt).flatMap(day => day.totals),
      ];
      const latestPage = { order: 'newest_first', limit: 1 } as const;
      const [latestResult] = await listResults(transaction, { toolSerial }, latestPage);
      return {
        scope: { toolSerial, ...bounds },
        ...countOutcomes(totals),
        revisions: revisions.map(revision => countRevisionOutcomes(revision, totals)),
        days: days.map(day => ({ startAt: day.startAt, ...countOutcomes(day.totals) })),
        latestResultAt: latestResult?.at ?? null,
      };
    });
  }

  async loadHealth(toolSerial: string): Promise<ToolHealth> {
    const { database } = this.context;
    const isFetchingResults = this.resultService.isFetchingResults(toolSerial);
    const bounds = getPeriodBounds(FINDING_PERIOD, Date.now());
    const days = await listDayTotals(database, toolSerial, listLastDays(bounds, Infinity));
    const findings = findFailingPsets(await listRevisions(database, toolSerial, bounds), days);
    // Results are fetched newest first, so the real onset may be among those still missing.
    return isFetchingResults
      ? { today: null, findings: findings.map(removeOnset) }
      : { today: countOutcomes(days.at(-1)?.totals ?? []), findings };
  }

  analyzeRevision(
    scope: StatisticsScope,
    revision: Revision,
    quantity: MeasuredQuantity,
  ): Promise<RevisionAnalysis> {
    return readAnalysis(this.context.database, scope, revision, quantity);
  }

  /** Shares a CSV file with one row for each revision. */
  async exportSummary(
    filter: SummaryFilter,
    fileTitle: string,
    columns: SummaryCsvColumn[],
  ): Promise<void> {
    const { database, exportService } = this.context;
    const { toolSerial } = filter.scope;
    await this.resultService.waitForMissedResults(toolSerial);
    // One transaction, so that a row's counts and both of its samples cover the same results.
    const rows = await database.runTransaction(transaction => readSummaryRows(transaction, filter));
    return exportService.shareCsv(
      createFileName([fileTitle, toolSerial], Date.now(), 'csv'),
      columns.map(column => column.header),
      appendRows => appendRows(rows.map(row => columns.map(column => column.getCell(row)))),
    );
  }
}

async function readAnalysis(
  executor: SqlExecutor,
  scope: StatisticsScope,
  revision: Revision,
  quantity: MeasuredQuantity,
): Promise<RevisionAnalysis> {
  const filter = { ...scope, ...getRevisionKey(revision) };
  const { values, times, excludedCount } = await readSample(executor, filter, quantity);
  return {
    sample: analyzeSample(values, quantity, getRevisionLimits(revision, quantity)),
    times,
    excludedCount,
    calibrationTimes: await listCalibrationTimes(executor, scope.toolSerial, scope),
  };
}

async function readSummaryRows(
  executor: SqlExecutor,
  { scope, revisionKey }: SummaryFilter,
): Promise<SummaryRow[]> {
  const totals = await listTotals(executor, scope.toolSerial, scope);
  const rows: SummaryRow[] = [];
  for (const revision of await listRevisions(executor, scope.toolSerial, scope)) {
    if (!revisionKey || isSameRevision(revision, revisionKey)) {
      rows.push({
        scope,
        revision: countRevisionOutcomes(revision, totals),
        torque: await readAnalysis(executor, scope, revision, 'torque'),
        angle: await readAnalysis(executor, scope, revision, 'angle'),
      });
    }
  }
  return rows;
}

/** A short period gets the days before it for comparison. */
function listChartDays(bounds: PeriodBounds): PeriodBounds[] {
  const days = listLastDays(bounds, MAX_CHART_DAY_COUNT);
  return days.length < MIN_CHART_DAY_COUNT
    ? listLastDays({ startAt: -Infinity, endAt: bounds.endAt }, MIN_CHART_DAY_COUNT)
    : days;
}
