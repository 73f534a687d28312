export const CREATE_BACKUPS = [
  // A row without a name is an automatic snapshot.
  `CREATE TABLE backups (
    id TEXT PRIMARY KEY,
    name TEXT,
    model TEXT NOT NULL,
    family TEXT NOT NULL,
    firmwareVersion TEXT NOT NULL,
    sourceSerial TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    payload TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX snapshots_by_tool ON backups (sourceSerial) WHERE name IS NULL',
  'CREATE INDEX named_backups_by_time ON backups (createdAt) WHERE name IS NOT NULL',
  `CREATE TABLE external_changes (
    toolSerial TEXT PRIMARY KEY,
    snapshotId TEXT NOT NULL,
    snapshotCreatedAt INTEGER NOT NULL,
    previous TEXT NOT NULL,
    next TEXT NOT NULL
  ) STRICT`,
];
