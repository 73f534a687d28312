import { v4 as createUuid } from 'uuid';

import {
  type CalibrationDraft,
  createCalibrationDraft,
  resumeCalibrationDraft,
} from '@/domain/calibrationDraft';
import type { CalibrationRun } from '@/domain/calibrationRun';
import type { ToolState } from '@/domain/tool';
import type { CalibrationRecords } from '@/hooks/useCalibration';
import { useDraft } from '@/hooks/useDraft';
import { useServices } from '@/hooks/useServices';
import { useConnectedTool } from '@/stores/useConnectionStore';
import { useSettingsStore } from '@/stores/useSettingsStore';

export interface CalibrationFlow {
  tool: ToolState;
  draft: CalibrationDraft;
  /** The stored outcome of submitting the current readings. */
  submittedRun: CalibrationRun | undefined;
  updateDraft(changes: Partial<CalibrationDraft>): void;
  discardDraft(): void;
  submitRun(): Promise<void>;
}

/** The whole flow is one draft, so it continues at the same step after an unplug or a restart. */
export function useCalibrationFlow({ runs, latestRun }: CalibrationRecords): CalibrationFlow {
  const { calibrationService, settingsService } = useServices();
  const tool = useConnectedTool();
  const settings = useSettingsStore(state => state);
  const draftHandle = useDraft<CalibrationDraft>({
    kind: 'calibration',
    toolSerial: tool.info.serial,
    itemId: '',
  });
  const resumedDraft =
    draftHandle.draft && resumeCalibrationDraft(draftHandle.draft, runs, tool, Date.now());
  const draft = resumedDraft ?? createCalibrationDraft(tool.info, latestRun, settings);

  function updateDraft(changes: Partial<CalibrationDraft>): void {
    draftHandle.saveDraft({ ...draft, ...changes });
  }

  async function submitRun(): Promise<void> {
    const runId = createUuid();
    updateDraft({ step: 'review', runId });
    // The audit entry takes its name from the settings, and must agree with the record.
    await settingsService.updateSettings({ technicianName: draft.technicianName.trim() || null });
    await calibrationService.submitRun(runId, tool, draft);
  }

  return {
    tool,
    draft,
    submittedRun: runs.find(run => run.id === draft.runId),
    updateDraft,
    discardDraft: draftHandle.discardDraft,
    submitRun,
  };
}
