export const CREATE_RESULTS = [
  // `detail` is JSON with the fields that no query filters on: limits, failedLimits, steps, batch.
  `CREATE TABLE results (
    toolSerial TEXT NOT NULL,
    counterEpoch INTEGER NOT NULL,
    cycleNumber INTEGER NOT NULL,
    at INTEGER NOT NULL,
    psetSlot INTEGER NOT NULL,
    psetName TEXT NOT NULL,
    psetRevision TEXT NOT NULL,
    torque REAL NOT NULL,
    angle REAL NOT NULL,
    speedRpm INTEGER NOT NULL,
    status TEXT NOT NULL,
    errorCode TEXT,
    stepCount INTEGER NOT NULL,
    failedStepIndex INTEGER,
    hasReachedFinalStep INTEGER NOT NULL,
    detail TEXT NOT NULL,
    PRIMARY KEY (toolSerial, counterEpoch, cycleNumber)
  ) STRICT, WITHOUT ROWID`,
  // Covers the statistics' sample query, which therefore needs no sort and reads no wide row.
  `CREATE INDEX results_by_revision ON results (
    toolSerial, psetSlot, psetRevision, counterEpoch, cycleNumber, at,
    status, hasReachedFinalStep, torque, angle
  )`,
  `CREATE INDEX nok_results ON results (toolSerial, counterEpoch, cycleNumber)
    WHERE status != 'ok'`,
  // `samples` is the tool's encoding of the curve, in base64.
  `CREATE TABLE curves (
    toolSerial TEXT NOT NULL,
    counterEpoch INTEGER NOT NULL,
    cycleNumber INTEGER NOT NULL,
    samples TEXT NOT NULL,
    PRIMARY KEY (toolSerial, counterEpoch, cycleNumber)
  ) STRICT`,
  `CREATE TABLE result_losses (
    toolSerial TEXT NOT NULL,
    counterEpoch INTEGER NOT NULL,
    firstCycleNumber INTEGER NOT NULL,
    lastCycleNumber INTEGER NOT NULL,
    detectedAt INTEGER NOT NULL,
    isDismissed INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  // Each rundown up to a checkpoint is stored, is in result_losses or predates the first connection.
  `CREATE TABLE result_checkpoints (
    toolSerial TEXT PRIMARY KEY,
    counterEpoch INTEGER NOT NULL,
    cycleNumber INTEGER NOT NULL
  ) STRICT`,
];
