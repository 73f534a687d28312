import type { GeneralSetup, WifiSettings } from '@/domain/configuration';
import { isWrittenSetupDraft } from '@/domain/setupDraft';
import { createToolRecord, type ToolState } from '@/domain/tool';

import { readUnchangedRevision } from './readUnchangedRevision';
import type { ServiceContext } from './ServiceContext';

/** Writes a tool's own settings. Each `tool` is the reading that the user was looking at. */
export class SetupService {
  constructor(private readonly context: ServiceContext) {
    context.connectionService.events.on('sessionStarted', (_client, tool) => {
      if (tool) {
        this.discardWrittenDrafts(tool);
      }
    });
  }

  writeSetup(tool: ToolState, setup: GeneralSetup): Promise<void> {
    return this.context.toolWriteService.runAuditedWrite({
      toolSerial: tool.info.serial,
      detail: { kind: 'write_setup', previous: tool.setup, next: setup },
      async send(client) {
        const revision = await readUnchangedRevision(client, tool, reading => reading.setup);
        await client.sendWrite('write_setup', { setup }, revision);
      },
    });
  }

  /** `password` goes to the tool and nowhere else. It is not sent for an open network. */
  writeWifi(tool: ToolState, settings: WifiSettings, password: string): Promise<void> {
    const { wifi, wifiRevision } = tool;
    return this.context.toolWriteService.runAuditedWrite({
      toolSerial: tool.info.serial,
      detail: {
        kind: 'write_wifi',
        previous: wifi,
        next: settings,
        previousWifiRevision: wifiRevision,
      },
      async send(client) {
        const revision = await readUnchangedRevision(client, tool, reading => reading.wifiRevision);
        const request = { settings, password: settings.wifiSecurity === 'open' ? null : password };
        await client.sendWrite('write_wifi', request, revision);
      },
    });
  }

  syncClock(tool: ToolState): Promise<void> {
    return this.context.toolWriteService.runAuditedWrite({
      toolSerial: tool.info.serial,
      detail: { kind: 'set_clock', previousOffsetMs: tool.clockOffsetMs },
      send: client => client.sendWrite('set_clock', { time: Date.now() }),
    });
  }

  unlockTool(tool: ToolState): Promise<void> {
    return this.context.toolWriteService.runAuditedWrite({
      toolSerial: tool.info.serial,
      detail: { kind: 'unlock' },
      send: client => client.sendWrite('unlock', {}),
    });
  }

  recordService(tool: ToolState): Promise<void> {
    const servicedAt = Date.now();
    const { cyclesSinceService } = createToolRecord(tool, servicedAt);
    return this.context.toolWriteService.runAuditedWrite({
      toolSerial: tool.info.serial,
      detail: { kind: 'record_service', servicedAt, cyclesSinceService },
      send: client => client.sendWrite('record_service', { at: servicedAt }),
    });
  }

  /** An unplug closes a form before its write is verified, which leaves the draft behind. */
  private discardWrittenDrafts(tool: ToolState): void {
    const { draftService } = this.context;
    for (const draft of draftService.store.getState().drafts) {
      if (isWrittenSetupDraft(draft, tool)) {
        draftService.discardDraft(draft);
      }
    }
  }
}
