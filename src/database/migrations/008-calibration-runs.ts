export const CREATE_CALIBRATION_RUNS = [
  `CREATE TABLE calibration_runs (
    id TEXT PRIMARY KEY,
    toolSerial TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('draft', 'written', 'failed')),
    failureCode TEXT,
    at INTEGER NOT NULL,
    asLeftReadings TEXT NOT NULL,
    details TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX calibration_runs_by_tool ON calibration_runs (toolSerial, at)',
];
