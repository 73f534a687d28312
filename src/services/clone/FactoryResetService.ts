import { getErrorCode } from '@/domain/appError';
import type { AuditDetail } from '@/domain/audit';
import { getToolConfiguration, type ToolState } from '@/domain/tool';
import { readUnchangedRevision } from '@/services/readUnchangedRevision';
import type { ServiceContext } from '@/services/ServiceContext';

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
    const { toolWriteService } = this.context;
    const toolSerial = tool.info.serial;
    const detail: AuditDetail = { kind: 'reset', previous: getToolConfiguration(tool) };
    if (backupName !== null) {
      await this.backupService.backUpTool(toolSerial, backupName).catch(async (error: unknown) => {
        await toolWriteService.recordRefusal({ toolSerial, detail }, getErrorCode(error));
        throw error;
      });
    }
    await toolWriteService.runAuditedWrite({
      toolSerial,
      detail,
      async send(client) {
        const revision = await readUnchangedRevision(client, tool, getToolConfiguration);
        await client.sendWrite('factory_reset', {}, revision);
      },
    });
  }
}
