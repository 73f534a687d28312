export const CREATE_CATALOGUES = [
  `CREATE TABLE error_codes (
    code TEXT NOT NULL,
    lang TEXT NOT NULL,
    severity TEXT NOT NULL,
    title TEXT NOT NULL,
    cause TEXT NOT NULL,
    remedy TEXT NOT NULL,
    sourceVersion INTEGER NOT NULL,
    PRIMARY KEY (code, lang)
  ) STRICT`,
  'CREATE TABLE error_code_versions (lang TEXT PRIMARY KEY, version INTEGER NOT NULL) STRICT',
  `CREATE TABLE firmware_listing (
    model TEXT NOT NULL,
    version TEXT NOT NULL,
    url TEXT NOT NULL,
    sha256 TEXT NOT NULL,
    PRIMARY KEY (model, version)
  ) STRICT`,
  // This table always has exactly one row.
  'CREATE TABLE catalogue_state (bundledVersion INTEGER NOT NULL, lastSyncAt INTEGER) STRICT',
  'INSERT INTO catalogue_state (bundledVersion) VALUES (0)',
];
