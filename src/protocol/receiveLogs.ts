import { concatBytes } from '@noble/hashes/utils.js';

import { AppError } from '@/domain/appError';
import { LOG_KINDS, type LogFile, type LogKind } from '@/domain/toolLog';

import type { ToolClient } from './ToolClient';

const BLOCKS_PER_CHUNK = 16;
/** One chunk is being stored while the others keep the client's window full. */
const MAX_PENDING_CHUNK_COUNT = 3;

export interface OpenLog {
  kind: LogKind;
  bytes: number;
  sha256: string;
}

interface PendingChunk {
  file: LogFile;
  content: Promise<Uint8Array>;
}

interface LogReceiver {
  signal: AbortSignal;
  /** Called with each file's chunks in order, one call at a time. */
  storeChunk(file: LogFile, content: Uint8Array): Promise<void>;
}

/** Freezes each of the tool's logs for this session. */
export function openLogs(client: ToolClient, signal: AbortSignal): Promise<OpenLog[]> {
  const logs = LOG_KINDS.map(async kind => {
    const { byteCount, sha256 } = await client.sendRequest('open_log', { kind });
    return { kind, bytes: byteCount, sha256 };
  });
  return rejectOnAbort(Promise.all(logs), signal);
}

/** Reads the logs that `openLogs` has frozen. Memory use does not depend on their size. */
export async function receiveLogs(
  client: ToolClient,
  files: LogFile[],
  { signal, storeChunk }: LogReceiver,
): Promise<void> {
  const chunkSize = BLOCKS_PER_CHUNK * client.info.blockSize;
  const pendingChunks: PendingChunk[] = [];

  async function storeOldestChunks(chunkCount: number): Promise<void> {
    for (const { file, content } of pendingChunks.splice(0, chunkCount)) {
      await storeChunk(file, await rejectOnAbort(content, signal));
    }
  }

  for (const file of files) {
    for (let offset = 0; offset < file.bytes; offset += chunkSize) {
      const content = readChunk(client, file, offset, Math.min(chunkSize, file.bytes - offset));
      // After an earlier chunk has failed, nothing awaits this one.
      content.catch(() => undefined);
      pendingChunks.push({ file, content });
      if (pendingChunks.length === MAX_PENDING_CHUNK_COUNT) {
        await storeOldestChunks(1);
      }
    }
  }
  await storeOldestChunks(pendingChunks.length);
}

async function readChunk(
  client: ToolClient,
  { kind }: LogFile,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const { blockSize } = client.info;
  const blocks = await Promise.all(
    Array.from({ length: Math.ceil(length / blockSize) }, (_, index) =>
      client.readBytes('read_log', { kind, offset: offset + index * blockSize }),
    ),
  );
  const content = concatBytes(...blocks);
  if (content.length !== length) {
    const message = `Read ${content.length} bytes of the ${kind} log at ${offset}, expected ${length}`;
    throw new AppError('log_corrupt', message);
  }
  return content;
}

/** Lets a cancellation take effect at once, also while the tool is not answering. */
function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    function handleAbort(): void {
      reject(new AppError('cancelled', 'The log retrieval was aborted'));
    }
    if (signal.aborted) {
      handleAbort();
    }
    signal.addEventListener('abort', handleAbort);
    void promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
