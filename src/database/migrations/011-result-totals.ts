/** Every time zone's offset is a multiple of this, so no interval spans a local midnight. */
const INTERVAL_MS = 15 * 60_000;

export const CREATE_RESULT_TOTALS = [
  // Counting these rows instead of the results makes the cost independent of the cycle rate.
  `CREATE TABLE result_totals (
    toolSerial TEXT NOT NULL,
    intervalStartAt INTEGER NOT NULL,
    psetSlot INTEGER NOT NULL,
    psetRevision TEXT NOT NULL,
    status TEXT NOT NULL,
    resultCount INTEGER NOT NULL,
    torqueSum REAL NOT NULL,
    angleSum REAL NOT NULL,
    PRIMARY KEY (toolSerial, intervalStartAt, psetSlot, psetRevision, status)
  ) STRICT, WITHOUT ROWID`,
  // Results are never updated or deleted, so this one trigger keeps the totals exact.
  `CREATE TRIGGER results_add_to_totals AFTER INSERT ON results BEGIN
    INSERT INTO result_totals VALUES (
      NEW.toolSerial, NEW.at - NEW.at % ${INTERVAL_MS}, NEW.psetSlot, NEW.psetRevision, NEW.status,
      1, NEW.torque, NEW.angle
    ) ON CONFLICT DO UPDATE SET
      resultCount = resultCount + 1,
      torqueSum = torqueSum + NEW.torque,
      angleSum = angleSum + NEW.angle;
  END`,
];
