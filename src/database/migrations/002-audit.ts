export const CREATE_AUDIT = [
  `CREATE TABLE pending_writes (
    id TEXT PRIMARY KEY,
    toolSerial TEXT NOT NULL,
    detail TEXT NOT NULL,
    technicianName TEXT,
    at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE audit_entries (
    id TEXT PRIMARY KEY,
    toolSerial TEXT NOT NULL,
    action TEXT NOT NULL,
    result TEXT NOT NULL CHECK (result IN ('ok', 'fail')),
    failureCode TEXT CHECK ((failureCode IS NULL) = (result = 'ok')),
    linkedEntryId TEXT UNIQUE,
    technicianName TEXT,
    at INTEGER NOT NULL,
    detail TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX audit_entries_by_time ON audit_entries (at)',
  'CREATE INDEX audit_entries_by_tool ON audit_entries (toolSerial, at)',
  'CREATE INDEX audit_entries_by_action ON audit_entries (action, at)',
  'CREATE INDEX audit_entries_by_tool_and_action ON audit_entries (toolSerial, action, at)',
  `CREATE INDEX audit_entries_unconfirmed ON audit_entries (toolSerial, at)
    WHERE failureCode = 'not_confirmed'`,
  `CREATE TRIGGER audit_entries_reject_update BEFORE UPDATE ON audit_entries
    BEGIN SELECT RAISE(ABORT, 'Audit entries cannot be updated'); END`,
  `CREATE TRIGGER audit_entries_reject_delete BEFORE DELETE ON audit_entries
    BEGIN SELECT RAISE(ABORT, 'Audit entries cannot be deleted'); END`,
];
