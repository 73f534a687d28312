import { AppError } from '@/domain/appError';

import type { ToolClient } from './ToolClient';

/** The transfer ends after this many consecutive rewinds that reach no new offset. */
const MAX_REWIND_COUNT = 5;

export interface ImageSource {
  length: number;
  readBlock(offset: number, length: number): Promise<Uint8Array>;
}

interface Transfer {
  client: ToolClient;
  image: ImageSource;
  /** Called with the number of bytes that the tool has acknowledged. */
  onProgress(toolOffset: number): void;
}

/** Sends the image from `startOffset`, with a window of blocks in flight. */
export async function sendImage(transfer: Transfer, startOffset: number): Promise<void> {
  let toolOffset = startOffset;
  let highestOffset = startOffset;
  let rewindCount = 0;
  while (toolOffset < transfer.image.length) {
    if (rewindCount === MAX_REWIND_COUNT) {
      throw new AppError('upgrade_stalled', `The tool accepts no block beyond ${highestOffset}`);
    }
    toolOffset = await sendConsecutiveBlocks(transfer, toolOffset);
    rewindCount = toolOffset > highestOffset ? 0 : rewindCount + 1;
    highestOffset = Math.max(highestOffset, toolOffset);
  }
}

/**
 * Sends until the image ends, or until the tool expects another offset than a block's end.
 * Resolves to the tool's offset once every block has its reply.
 */
async function sendConsecutiveBlocks(
  { client, image, onProgress }: Transfer,
  startOffset: number,
): Promise<number> {
  const { blockSize, windowSize } = client.info;
  const pendingReplies: Promise<void>[] = [];
  let toolOffset = startOffset;
  let isInSequence = true;

  async function sendBlock(offset: number, block: Uint8Array): Promise<void> {
    toolOffset = (await client.sendRequest('send_block', { offset }, block)).offset;
    isInSequence &&= toolOffset === offset + block.length;
    onProgress(toolOffset);
  }

  for (let offset = startOffset; offset < image.length && isInSequence; offset += blockSize) {
    const block = await image.readBlock(offset, Math.min(blockSize, image.length - offset));
    const reply = sendBlock(offset, block);
    // The rejection is thrown below, when this reply is the oldest.
    reply.catch(() => undefined);
    pendingReplies.push(reply);
    if (pendingReplies.length === windowSize) {
      await pendingReplies.shift();
    }
  }
  await Promise.all(pendingReplies);
  return toolOffset;
}
