export const CREATE_LOG_FILES = [
  // `isComplete` is 0 while the retrieval's files are being written or deleted.
  `CREATE TABLE log_retrievals (
    id TEXT PRIMARY KEY,
    toolSerial TEXT NOT NULL,
    retrievedAt INTEGER NOT NULL,
    isComplete INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE log_files (
    retrievalId TEXT NOT NULL REFERENCES log_retrievals (id),
    kind TEXT NOT NULL CHECK (kind IN ('result', 'event', 'error')),
    path TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    PRIMARY KEY (retrievalId, kind)
  ) STRICT`,
];
