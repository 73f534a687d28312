import { AppError } from '@/domain/appError';
import type { AuditDetail } from '@/domain/audit';
import type { Pset, ToolPset } from '@/domain/pset';
import { findDraftForm, getSlotDraftKey } from '@/domain/psetDraft';
import { evaluateForm, hasEdits } from '@/domain/psetForm/evaluateForm';
import { validatePset } from '@/domain/psetValidation';
import { findToolPset, type ToolState } from '@/domain/tool';

import { readUnchangedRevision } from './readUnchangedRevision';
import type { ServiceContext } from './ServiceContext';

/**
 * Changes a tool's slots. Each method takes the reading that the user saw as `tool`: the write
 * is refused if another tool is connected, or if the slot has changed since.
 */
export class PsetService {
  constructor(private readonly context: ServiceContext) {
    context.connectionService.store.subscribe(({ tool }, previousState) => {
      if (tool && tool.psets !== previousState.tool?.psets) {
        this.discardWrittenDrafts(tool);
      }
    });
  }

  async writePset(tool: ToolState, slot: number, pset: Pset): Promise<void> {
    const { toolWriteService } = this.context;
    const toolSerial = tool.info.serial;
    const current = findToolPset(tool, slot);
    const previous = current?.pset ?? null;
    const detail: AuditDetail = { kind: 'write_pset', slot, previous, next: pset };

    const [error] = validatePset(pset, tool.info.ranges).errors;
    if (error) {
      await toolWriteService.recordRefusal({ toolSerial, detail }, 'pset_invalid');
      throw new AppError('pset_invalid', `${error.field} is invalid: ${error.code}`);
    }
    const expectedRevision = current?.revision ?? null;
    await toolWriteService.runAuditedWrite({
      toolSerial,
      detail,
      async send(client) {
        const configurationRevision = await readUnchangedRevision(client, tool, reading =>
          findToolPset(reading, slot),
        );
        await client.sendWrite(
          'write_pset',
          { slot, pset, expectedRevision },
          configurationRevision,
        );
      },
    });
  }

  async clearSlot(tool: ToolState, slot: number): Promise<void> {
    const { pset, revision: expectedRevision } = getToolPset(tool, slot);
    await this.context.toolWriteService.runAuditedWrite({
      toolSerial: tool.info.serial,
      detail: { kind: 'clear_slot', slot, previous: pset },
      async send(client) {
        const configurationRevision = await readUnchangedRevision(client, tool, reading =>
          findToolPset(reading, slot),
        );
        await client.sendWrite('clear_slot', { slot, expectedRevision }, configurationRevision);
      },
    });
  }

  async setActiveSlot(tool: ToolState, slot: number): Promise<void> {
    const { pset, revision: expectedRevision } = getToolPset(tool, slot);
    const previousSlot = tool.status.activeSlot;
    await this.context.toolWriteService.runAuditedWrite({
      toolSerial: tool.info.serial,
      detail: { kind: 'set_active_slot', previousSlot, slot, psetName: pset.name },
      async send(client) {
        const configurationRevision = await readUnchangedRevision(client, tool, reading => [
          findToolPset(reading, slot),
          reading.status.activeSlot,
        ]);
        await client.sendWrite(
          'set_active_slot',
          { slot, expectedRevision },
          configurationRevision,
        );
      },
    });
  }

  /** The editor may have closed before its write was verified, as after an unplug. */
  private discardWrittenDrafts({ info, psets }: ToolState): void {
    const { draftService } = this.context;
    for (const { slot, pset } of psets) {
      const draftKey = getSlotDraftKey(info.serial, slot);
      const form = findDraftForm(draftService.store.getState().drafts, draftKey);
      if (form && !hasEdits(evaluateForm(form, info.ranges), pset)) {
        draftService.discardDraft(draftKey);
      }
    }
  }
}

function getToolPset(tool: ToolState, slot: number): ToolPset {
  const toolPset = findToolPset(tool, slot);
  if (!toolPset) {
    throw new Error(`Slot ${slot} of ${tool.info.serial} is empty`);
  }
  return toolPset;
}
