import {
  findLatestCalibrationRun,
  insertCalibrationRun,
  listCalibrationRuns,
  updateAsLeftReadings,
  updateCalibrationOutcome,
} from '@/database/calibrationRepository';
import { AppError, type AppErrorCode } from '@/domain/appError';
import type { AuditDetail } from '@/domain/audit';
import { evaluateCalibration } from '@/domain/calibration';
import {
  type CalibrationDraft,
  findConnectionConflict,
  getReadings,
  hasOutdatedRow,
  MAX_READING_COUNT,
  MIN_READING_COUNT,
  type ReadingRow,
} from '@/domain/calibrationDraft';
import { type CalibrationRun, getWrittenCalibration } from '@/domain/calibrationRun';
import { getToolName, type ToolState } from '@/domain/tool';

import type { ServiceContext } from './ServiceContext';

export class CalibrationService {
  constructor(private readonly context: ServiceContext) {
    // A run takes its status from its latest audit entry, so a linked entry also corrects the run.
    context.toolWriteService.addEntryHandler(async (transaction, { detail, failureCode }) => {
      if (detail.kind === 'calibrate') {
        await updateCalibrationOutcome(transaction, detail.runId, failureCode);
      }
    });
    context.events.on('recordsChanged', topic => {
      if (topic === 'audit') {
        context.events.emit('recordsChanged', 'calibrations');
      }
    });
  }

  listRuns(toolSerial: string): Promise<CalibrationRun[]> {
    return listCalibrationRuns(this.context.database, toolSerial);
  }

  findLatestRun(): Promise<CalibrationRun | null> {
    return findLatestCalibrationRun(this.context.database);
  }

  /** Stores the run and writes its factor. A run that breaks a rule is audited as failed instead. */
  async submitRun(runId: string, tool: ToolState, draft: CalibrationDraft): Promise<void> {
    const { database, toolWriteService } = this.context;
    const run = createRun(runId, tool, draft);
    const target = { toolSerial: run.toolSerial, detail: createAuditDetail(run) };
    await insertCalibrationRun(database, run);

    const refusalCode = findRefusalCode(run, tool, draft);
    if (refusalCode) {
      await toolWriteService.recordRefusal(target, refusalCode);
      throw new AppError(refusalCode, `Calibration to factor ${run.newFactor} was refused`);
    }
    await toolWriteService.runAuditedWrite({
      ...target,
      send: client =>
        client.sendWrite('write_calibration', {
          expectedFactor: run.previousFactor,
          calibrationFactor: run.newFactor,
          calibratedAt: run.at,
        }),
    });
  }

  async saveAsLeftReadings(run: CalibrationRun, rows: ReadingRow[]): Promise<void> {
    if (hasOutdatedRow(rows, getWrittenCalibration(run), run.at)) {
      throw new AppError('calibration_outdated', `As-left rows do not belong to run ${run.id}`);
    }
    await updateAsLeftReadings(this.context.database, run.id, getReadings(rows, run.referenceUnit));
    this.context.events.emit('recordsChanged', 'calibrations');
  }
}

function createRun(id: string, tool: ToolState, draft: CalibrationDraft): CalibrationRun {
  const readings = getReadings(draft.rows, draft.referenceUnit);
  if (readings.length < MIN_READING_COUNT || readings.length > MAX_READING_COUNT) {
    throw new RangeError(
      `Expected ${MIN_READING_COUNT} to ${MAX_READING_COUNT} readings, got ${readings.length}`,
    );
  }
  const previousFactor = tool.calibration.calibrationFactor;
  return {
    id,
    toolSerial: tool.info.serial,
    toolName: getToolName(tool),
    model: tool.info.model,
    viaController: draft.viaController,
    controllerSerial: tool.info.controllerSerial,
    referenceSerial: draft.referenceSerial.trim(),
    referenceCertificate: draft.referenceCertificate.trim(),
    referenceUnit: draft.referenceUnit,
    technicianName: draft.technicianName.trim() || null,
    readings,
    asLeftReadings: [],
    previousFactor,
    newFactor: evaluateCalibration(readings, previousFactor).newFactor,
    status: 'draft',
    failureCode: null,
    at: Date.now(),
  };
}

function findRefusalCode(
  run: CalibrationRun,
  tool: ToolState,
  draft: CalibrationDraft,
): AppErrorCode | undefined {
  if (hasOutdatedRow(draft.rows, tool.calibration, run.at)) {
    return 'calibration_outdated';
  }
  const [failedRule] = evaluateCalibration(run.readings, run.previousFactor).failedRules;
  return findConnectionConflict(run.viaController, tool.info) ?? failedRule;
}

function createAuditDetail(run: CalibrationRun): AuditDetail {
  const { id: runId, previousFactor, newFactor, at: calibratedAt, controllerSerial } = run;
  return { kind: 'calibrate', runId, previousFactor, newFactor, calibratedAt, controllerSerial };
}
