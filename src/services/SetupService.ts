import isEqual from 'fast-deep-equal';

import { AppError } from '@/domain/appError';
import type { GeneralSetup, WifiSettings } from '@/domain/configuration';
import { createToolRecord, type ToolState } from '@/domain/tool';

import type { ServiceContext } from './ServiceContext';

/** Writes a tool's own settings. Each `tool` is the reading that the user was looking at. */
export class SetupService {
  constructor(private readonly context: ServiceContext) {}

  writeSetup(tool: ToolState, setup: GeneralSetup): Promise<void> {
    return this.context.toolWriteService.runAuditedWrite({
      toolSerial: tool.info.serial,
      detail: { kind: 'write_setup', previous: tool.setup, next: setup },
      async send(client) {
        assertUnchanged('setup', tool.setup, await client.sendRequest('read_setup', {}));
        await client.sendWrite('write_setup', { setup });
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
        assertUnchanged('wifi', { wifi, wifiRevision }, await client.sendRequest('read_wifi', {}));
        await client.sendWrite('write_wifi', {
          settings,
          password: settings.wifiSecurity === 'open' ? null : password,
        });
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
}

/**
 * These writes replace every field and carry no revision. Without this check, a change made since
 * the last status poll would be reverted, and the audit entry would hold a false previous value.
 */
function assertUnchanged<Value>(name: string, expected: Value, actual: Value): void {
  if (!isEqual(expected, actual)) {
    throw new AppError('revision_mismatch', `The tool's ${name} changed after it was read`);
  }
}
