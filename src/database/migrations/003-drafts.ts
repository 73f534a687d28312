export const CREATE_DRAFTS = [
  `CREATE TABLE drafts (
    kind TEXT NOT NULL,
    toolSerial TEXT NOT NULL,
    itemId TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (kind, toolSerial, itemId)
  ) STRICT`,
];
