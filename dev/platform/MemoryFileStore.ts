import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';

import type { FileStore } from '@/platform/files';

/** As strict as a phone's file system: parents must exist, and a copy or move never overwrites. */
export class MemoryFileStore implements FileStore {
  readonly documentDirectory = '/documents';
  readonly cacheDirectory = '/cache';
  /** A write that needs more than this fails with ENOSPC. */
  freeByteCount = Infinity;

  constructor(
    /** Each file's chunks by its path. A directory is null. */
    readonly entries = new Map<string, Uint8Array[] | null>(),
    private readonly onChanged?: () => void,
  ) {
    entries.set(this.documentDirectory, null).set(this.cacheDirectory, null);
  }

  listFilePaths(): string[] {
    return [...this.entries.keys()].filter(path => this.entries.get(path));
  }

  readFile(path: string): Uint8Array {
    const chunks = this.getChunks(path);
    const content = chunks.length === 1 && chunks[0] ? chunks[0] : Buffer.concat(chunks);
    this.entries.set(path, [content]);
    return content;
  }

  async createDirectory(path: string): Promise<void> {
    if (path !== '' && !this.entries.has(path)) {
      await this.createDirectory(getParentPath(path));
      this.entries.set(path, null);
    }
  }

  async hasFile(path: string): Promise<boolean> {
    return this.entries.has(path);
  }

  async getFileSize(path: string): Promise<number> {
    return this.readFile(path).length;
  }

  async readBytes(path: string, offset: number, length: number): Promise<Uint8Array> {
    return new Uint8Array(this.readFile(path).subarray(offset, offset + length));
  }

  async writeFile(path: string, content: string | Uint8Array): Promise<void> {
    if (!this.entries.has(getParentPath(path))) {
      throw new Error(`ENOENT: no such directory for ${path}`);
    }
    this.entries.set(path, []);
    await this.appendFile(path, content);
  }

  async appendFile(path: string, content: string | Uint8Array): Promise<void> {
    const bytes = typeof content === 'string' ? Buffer.from(content) : new Uint8Array(content);
    if (bytes.length > this.freeByteCount) {
      throw new Error(`ENOSPC: no space left on device for ${path}`);
    }
    this.getChunks(path).push(bytes);
    this.freeByteCount -= bytes.length;
    this.onChanged?.();
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    if (this.entries.has(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath} already exists`);
    }
    await this.writeFile(destinationPath, this.readFile(sourcePath));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    // A move needs no free space.
    this.freeByteCount += await this.getFileSize(sourcePath);
    await this.copyFile(sourcePath, destinationPath);
    await this.deletePath(sourcePath);
  }

  async deletePath(path: string): Promise<void> {
    for (const entryPath of this.entries.keys()) {
      if (entryPath === path || entryPath.startsWith(`${path}/`)) {
        this.entries.delete(entryPath);
      }
    }
    this.onChanged?.();
  }

  async computeSha256(path: string): Promise<string> {
    return bytesToHex(sha256(new Uint8Array(this.readFile(path))));
  }

  private getChunks(path: string): Uint8Array[] {
    const chunks = this.entries.get(path);
    if (!chunks) {
      throw new Error(`ENOENT: no such file ${path}`);
    }
    return chunks;
  }
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
