import isEqual from 'fast-deep-equal';

import { AppError } from '@/domain/appError';
import type { ToolState } from '@/domain/tool';
import type { ToolClient } from '@/protocol/ToolClient';

/**
 * Resolves to the tool's `configurationRevision`, or rejects if the selected values differ from
 * those in `seenTool`. A write that expects this revision replaces only what the user saw, so the
 * previous values in its audit entry are true. A change to other values does not block it.
 */
export async function readUnchangedRevision(
  client: ToolClient,
  seenTool: ToolState,
  selectValues: (tool: ToolState) => unknown,
): Promise<number> {
  const { configurationRevision } = await client.sendRequest('read_status', {});
  const seenRevision = seenTool.status.configurationRevision;
  const tool = configurationRevision === seenRevision ? seenTool : await client.readToolState();
  if (!isEqual(selectValues(tool), selectValues(seenTool))) {
    const message = `The values to replace have changed since configurationRevision ${seenRevision}`;
    throw new AppError('revision_mismatch', message);
  }
  return tool.status.configurationRevision;
}
