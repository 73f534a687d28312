import { AppError } from '@/domain/appError';
import type { ToolState } from '@/domain/tool';
import type { ToolClient } from '@/protocol/ToolClient';

/** Rejects if the tool's configuration has changed since the reading `tool` began. */
export async function assertToolUnchanged(client: ToolClient, tool: ToolState): Promise<void> {
  const expectedRevision = tool.status.configurationRevision;
  const { configurationRevision } = await client.sendRequest('read_status', {});
  if (configurationRevision !== expectedRevision) {
    const message = `configurationRevision is ${configurationRevision}, expected ${expectedRevision}`;
    throw new AppError('revision_mismatch', message);
  }
}
