import type { Unsubscribe } from './unsubscribe';

/** Files of the app, by absolute path. A full disk rejects with the system's ENOSPC message. */
export interface FileStore {
  /** Kept until the app is uninstalled. */
  documentDirectory: string;
  /** May be emptied by the system. The share sheet reads only from here. */
  cacheDirectory: string;
  /** Creates missing parents too, and succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates or replaces the file. A string is written as UTF-8. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  appendFile(path: string, content: string | Uint8Array): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree, and succeeds if the path is absent. */
  deletePath(path: string): Promise<void>;
  /** Lowercase hexadecimal, computed outside the JavaScript thread. */
  computeSha256(path: string): Promise<string>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  destinationPath: string;
  /** Applies to connecting and to each gap between received chunks. */
  timeoutMs: number;
  signal: AbortSignal;
  onProgress(receivedByteCount: number, totalByteCount: number | null): void;
}

export interface FileDownloader {
  /** Resolves for any HTTP status; rejects on a network failure, timeout or abort. */
  downloadFile(request: DownloadRequest): Promise<{ statusCode: number }>;
}

export interface ZipArchiver {
  /** Stores each source at the archive's root under its file name. */
  createArchive(sourcePaths: string[], archivePath: string): Promise<void>;
  /** Each entry's name and the uncompressed size that it declares. Rejects if the file is not a zip. */
  listEntries(archivePath: string): Promise<{ name: string; byteCount: number }[]>;
  /**
   * For an archive without directories. If its entries exceed their declared sizes, this may
   * truncate `archivePath` and reject.
   */
  extractArchive(archivePath: string, outputDirectory: string): Promise<void>;
}

/** A file that belongs to another app. Access to it is temporary, so copy it at once. */
export interface ExternalFile {
  name: string | null;
  /** Null if the providing app does not report a size. */
  byteCount: number | null;
  /** Resolves to the path of a copy in the cache directory, which the caller deletes. */
  copyToCache(): Promise<string>;
}

export interface FilePicker {
  /** Offers files of every type. Resolves to null if the user cancels. */
  pickFile(): Promise<ExternalFile | null>;
}

export interface IncomingFiles {
  /** Reports each file opened from another app once, including the one that launched this app. */
  onFileOpened(listener: (file: ExternalFile) => void): Unsubscribe;
}

interface SharedFile {
  /** Must be inside `FileStore.cacheDirectory`. */
  path: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Also resolves if the user dismisses the sheet. */
  shareFile(file: SharedFile): Promise<void>;
}
