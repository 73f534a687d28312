import { getToolConfiguration, type ToolState } from '@/domain/tool';
import type { ServiceContext } from '@/services/ServiceContext';

import { assertToolUnchanged } from './assertToolUnchanged';
import type { BackupService } from './BackupService';

export class FactoryResetService {
  constructor(
    private readonly context: ServiceContext,
    private readonly backupService: BackupService,
  ) {}

  /**
   * `tool` is the reading that the user was looking at. With a `backupName`, nothing is erased
   * unless that backup has been stored.
   */
  async resetTool(tool: ToolState, backupName: string | null): Promise<void> {
    if (backupName !== null) {
      await this.backupService.backUpTool(tool.info.serial, backupName);
    }
    await this.context.toolWriteService.runAuditedWrite({
      toolSerial: tool.info.serial,
      detail: { kind: 'reset', previous: getToolConfiguration(tool) },
      async send(client) {
        // The command carries no revision, and would erase a change that no record holds.
        await assertToolUnchanged(client, tool);
        await client.sendWrite('factory_reset', {});
      },
    });
  }
}
