export const CREATE_FIRMWARE = [
  `CREATE TABLE firmware_files (
    id TEXT PRIMARY KEY,
    model TEXT NOT NULL,
    version TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('file', 'cloud')),
    path TEXT NOT NULL,
    sha256 TEXT NOT NULL UNIQUE,
    hardwareRevisions TEXT NOT NULL,
    imageLength INTEGER NOT NULL,
    imageSha256 TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE upgrade_jobs (
    toolSerial TEXT PRIMARY KEY,
    fileId TEXT NOT NULL REFERENCES firmware_files (id),
    previousVersion TEXT NOT NULL,
    sentByteCount INTEGER NOT NULL,
    snapshotId TEXT,
    baseline TEXT NOT NULL
  ) STRICT`,
];
