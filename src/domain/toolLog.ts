export const LOG_KINDS = ['result', 'event', 'error'] as const;
export type LogKind = (typeof LOG_KINDS)[number];

export interface LogFile {
  kind: LogKind;
  /** Relative to the document directory, whose absolute path can change with an app update. */
  path: string;
  bytes: number;
}

/** The logs of one tool, copied together. `files` has one entry for each of `LOG_KINDS`. */
export interface LogRetrieval {
  id: string;
  toolSerial: string;
  retrievedAt: number;
  files: LogFile[];
}

export function getTotalByteCount({ files }: LogRetrieval): number {
  return files.reduce((total, file) => total + file.bytes, 0);
}
