import { AppError } from '@/domain/appError';
import type { FirmwareFile } from '@/domain/firmware/firmwarePackage';
import type { FileStore } from '@/platform/files';
import type { ImageSource } from '@/protocol/sendImage';

/** Each read crosses the native bridge, so it fetches many blocks. */
const CHUNK_BYTE_COUNT = 32 * 1024;

export function getImagePath(fileStore: FileStore, file: FirmwareFile): string {
  return `${fileStore.documentDirectory}/${file.path}`;
}

export async function isImageIntact(fileStore: FileStore, file: FirmwareFile): Promise<boolean> {
  const path = getImagePath(fileStore, file);
  return (
    (await fileStore.hasFile(path)) && (await fileStore.computeSha256(path)) === file.imageSha256
  );
}

/** Holds one chunk of the image in memory at a time. */
export function openImage(fileStore: FileStore, file: FirmwareFile): ImageSource {
  const path = getImagePath(fileStore, file);
  let chunk: Uint8Array = new Uint8Array();
  let chunkOffset = 0;
  return {
    length: file.imageLength,
    async readBlock(offset, length) {
      if (offset < chunkOffset || offset + length > chunkOffset + chunk.length) {
        chunk = await fileStore.readBytes(path, offset, CHUNK_BYTE_COUNT);
        chunkOffset = offset;
      }
      if (chunk.length < length) {
        throw new AppError('firmware_corrupt', `${path} ends before offset ${offset + length}`);
      }
      return chunk.subarray(offset - chunkOffset, offset - chunkOffset + length);
    },
  };
}
