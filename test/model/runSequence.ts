import isEqual from 'fast-deep-equal';

import type { Pset } from '@/domain/pset';
import { findDraftForm, getSlotDraftKey } from '@/domain/psetDraft';
import { createForm } from '@/domain/psetForm/form';
import { VALID_PSETS } from '@test/fixtures/psets';
import { readAuditEntries } from '@test/support/services';

import { type Attempt, checkAuditLog } from './auditInvariants';
import { findPset, type ObservedTool } from './ObservedTool';
import { checkBackups, checkCalibrationRuns, checkReading, checkResults } from './recordInvariants';
import { runDisturbed } from './runDisturbed';
import { createStep, type Step } from './steps';
import { runTimersUntilSettled, SystemUnderTest } from './SystemUnderTest';
import { WRITE_OPERATIONS } from './writeOperations';

/** Covers a late frame or a retry, and the status poll after it. */
const IDLE_DURATION_MS = 7000;

interface SavedDraft {
  tool: ObservedTool;
  slot: number;
  pset: Pset;
  /** The index in `tool.versions` that was current when the draft was saved. */
  startIndex: number;
}

/**
 * Runs `steps` on a new phone and new tools, and rejects if an invariant does not hold. Resolves to
 * each write attempt's audited outcome, such as "tool_busy" or "not_confirmed, ok".
 */
export async function runSequence(steps: Step[]): Promise<string[]> {
  // Resets the clock and discards the previous sequence's timers.
  jest.useFakeTimers();
  const system = await SystemUnderTest.create();
  try {
    const runner = new SequenceRunner(system);
    for (const step of steps) {
      await runner.runStep(step);
    }
    return await runner.finishSequence();
  } finally {
    await system.phone.powerOff();
  }
}

class SequenceRunner {
  private readonly attempts: Attempt[] = [];
  private readonly drafts = new Map<string, SavedDraft>();
  private readonly usedToolIndexes = new Set<number>();

  constructor(private readonly system: SystemUnderTest) {}

  /** Retries and background work that a step leaves behind run on during the next one. */
  async runStep(step: Step) {
    const { system } = this;
    const tool = system.tools[step.toolIndex]!;
    this.usedToolIndexes.add(step.toolIndex);
    if (step.frameFaults) {
      system.phone.usb.faults.injectFrameFaults(step.frameFaults);
    }
    if (!system.isConnected(tool)) {
      await runTimersUntilSettled(system.connectTool(tool));
    }
    if (tool.memory.mode === 'bootloader') {
      // Recovery is all that the app offers for such a tool.
      await this.attemptWrite(tool, { ...step, operation: 'upgrade' });
    } else if (step.operation === 'rundown') {
      await runDisturbed(system, step, () => runRundowns(tool));
    } else if (step.operation === 'save_draft') {
      await this.saveDraft(tool, step);
    } else {
      await this.attemptWrite(tool, step);
    }
    system.clearFaults();
    this.checkDrafts();
  }

  async finishSequence() {
    const { system } = this;
    await jest.advanceTimersByTimeAsync(IDLE_DURATION_MS);
    for (const tool of system.tools) {
      if (system.isConnected(tool) && tool.memory.mode === 'application') {
        checkReading(system, tool);
        await checkResults(system, tool);
      }
    }
    await runTimersUntilSettled(system.restartApp());
    for (const toolIndex of this.usedToolIndexes) {
      const tool = system.tools[toolIndex]!;
      await runTimersUntilSettled(system.connectTool(tool));
      await this.recoverFromBootloader(toolIndex);
      await checkResults(system, tool);
      await checkBackups(system, tool);
      await checkCalibrationRuns(system, tool, await readAuditEntries(system.phone));
    }
    this.checkDrafts();
    expect(system.unexpectedErrors).toEqual([]);
    return checkAuditLog(this.attempts, await readAuditEntries(system.phone));
  }

  /** The first attempt may resume a corrupt image, which the tool then discards. */
  private async recoverFromBootloader(toolIndex: number) {
    const { memory } = this.system.tools[toolIndex]!;
    for (let attemptCount = 0; attemptCount < 2 && memory.mode === 'bootloader'; attemptCount++) {
      await this.runStep(createStep({ operation: 'upgrade', toolIndex }));
    }
    expect(memory.mode).toBe('application');
  }

  private async attemptWrite(tool: ObservedTool, step: Step) {
    const { system } = this;
    const { services, tools, phone } = system;
    const reading = system.readings.get(tool.memory.serial);
    const createWrite = WRITE_OPERATIONS[step.operation]!;
    const write = reading && (await createWrite({ ...step, services, tool, reading }));
    if (!write) {
      return;
    }
    const technicianName = `Attempt ${this.attempts.length}`;
    await services.settingsService.updateSettings({ technicianName });
    tools.forEach(({ receivedWrites }) => (receivedWrites.length = 0));
    const startIndex = tool.versions.length - 1;

    const reportedOutcome = await runDisturbed(system, step, write.runWrite);

    this.attempts.push({
      ...write,
      tool,
      technicianName,
      reportedOutcome,
      wasStorageLost: reportedOutcome === 'killed' || phone.database.faults.isDiskFull,
      receivingSerials: tools
        .filter(({ receivedWrites }) => receivedWrites.length > 0)
        .map(({ memory }) => memory.serial),
      startIndex,
      endIndex: tool.versions.length - 1,
    });
  }

  /** Saves a draft, and then writes the same or another Pset to its slot. */
  private async saveDraft(tool: ObservedTool, step: Step) {
    const { slot } = step;
    const pset = VALID_PSETS[step.valueIndex % 3]!;
    const key = getSlotDraftKey(tool.memory.serial, slot);
    this.system.services.draftService.saveDraft(key, createForm(pset));
    await jest.advanceTimersByTimeAsync(0);
    this.drafts.set(JSON.stringify(key), {
      tool,
      slot,
      pset,
      startIndex: tool.versions.length - 1,
    });
    await this.attemptWrite(tool, { ...step, operation: 'write_pset' });
  }

  /** A draft may disappear only once its tool has held its Pset. */
  private checkDrafts() {
    const storedDrafts = this.system.services.draftService.store.getState().drafts;
    for (const { tool, slot, pset, startIndex } of this.drafts.values()) {
      const wasHeld = tool.versions
        .slice(startIndex)
        .some(({ values }) => isEqual(findPset(values, slot), pset));
      if (!wasHeld) {
        const key = getSlotDraftKey(tool.memory.serial, slot);
        expect(findDraftForm(storedDrafts, key)).toEqual(createForm(pset));
      }
    }
  }
}

async function runRundowns(tool: ObservedTool) {
  for (const jointFault of [undefined, 'seized_thread', undefined] as const) {
    tool.runRundown(jointFault);
    await new Promise(resolve => setTimeout(resolve, 1000));
  }
}
