export const CREATE_TOOLS = [
  `CREATE TABLE tools (
    serial TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    model TEXT NOT NULL,
    family TEXT NOT NULL,
    firmwareVersion TEXT NOT NULL,
    hardwareRev TEXT NOT NULL,
    calibrationFactor REAL NOT NULL,
    lastCalibratedAt INTEGER,
    cycleCount INTEGER NOT NULL,
    cyclesSinceService INTEGER NOT NULL,
    lastSeenAt INTEGER NOT NULL
  ) STRICT`,
];
