export type SqlValue = string | number | null;

/** One SQLite connection. `Database` adds transactions on top of it. */
export interface SqlDatabase {
  /** Runs one statement and returns its rows. Rejects with SQLite's own error message. */
  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): void;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The platform keystore. */
export interface SecureStore {
  /** Resolves to null if the secret is absent or can no longer be decrypted. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, secret: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
