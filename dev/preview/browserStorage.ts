import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { KeyValueStore, SecureStore } from '@/platform/storage';
import { MemoryFileStore } from '@dev/platform/MemoryFileStore';
import { SqlJsDatabase } from '@dev/platform/SqlJsDatabase';

import type { PreviewStorage } from './PreviewStorage';

export async function loadDatabase(storage: PreviewStorage): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const database = new Database(await storage.loadValue<Uint8Array>('database'));
  return new SqlJsDatabase(database, sql => {
    if (!/^\s*(SELECT|WITH)/.test(sql)) {
      storage.scheduleSave('database', () => database.export());
    }
  });
}

export async function loadFileStore(storage: PreviewStorage): Promise<MemoryFileStore> {
  const entries = (await storage.loadValue<MemoryFileStore['entries']>('files')) ?? new Map();
  return new MemoryFileStore(entries, () => storage.scheduleSave('files', () => entries));
}

export function createKeyValueStore(storage: PreviewStorage): KeyValueStore {
  return {
    getItem: async key => (await storage.loadValue<string>(`item:${key}`)) ?? null,
    setItem: (key, value) => storage.saveValue(`item:${key}`, value),
    removeItem: key => storage.deleteValue(`item:${key}`),
  };
}

export function createSecureStore(storage: PreviewStorage): SecureStore {
  return {
    getSecret: async key => (await storage.loadValue<string>(`secret:${key}`)) ?? null,
    setSecret: (key, secret) => storage.saveValue(`secret:${key}`, secret),
    deleteSecret: key => storage.deleteValue(`secret:${key}`),
  };
}
