export const CREATE_VIRTUAL_PSETS = [
  `CREATE TABLE virtual_psets (
    id TEXT PRIMARY KEY,
    targetModel TEXT NOT NULL,
    pset TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT`,
];
