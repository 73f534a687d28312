import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';

export type FileSystem = typeof ReactNativeFs;

// A failed write may release its partial file, so this exceeds the largest file (64 MB of firmware).
const MIN_FREE_BYTE_COUNT = 100_000_000;

/**
 * Turns a failure of `writeOperation` on a nearly full disk into an ENOSPC error. The libraries hide
 * that cause: iOS reports ENOENT, "unable to zip" or localized text, and Android does so for `mkdir`.
 */
export async function detectFullDisk(
  fileSystem: FileSystem,
  writeOperation: Promise<unknown>,
): Promise<void> {
  try {
    await writeOperation;
  } catch (cause) {
    const { freeSpace } = await fileSystem.getFSInfo();
    if (freeSpace < MIN_FREE_BYTE_COUNT) {
      throw new Error(`ENOSPC: no space left on device (${freeSpace} bytes free)`, { cause });
    }
    throw cause;
  }
}
