import { clear, createStore, del, get, set, type UseStore } from 'idb-keyval';

const SAVE_DELAY_MS = 300;

/** One scenario's IndexedDB store, which lets the phone and the tools survive a reload. */
export class PreviewStorage {
  private readonly store: UseStore;
  private readonly saveTimers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(scenarioName: string) {
    this.store = createStore(`snugpoint-${scenarioName}`, 'values');
  }

  hasUnsavedValues(): boolean {
    return this.saveTimers.size > 0;
  }

  loadValue<Value>(key: string): Promise<Value | undefined> {
    return get(key, this.store);
  }

  saveValue(key: string, value: unknown): Promise<void> {
    return set(key, value, this.store);
  }

  deleteValue(key: string): Promise<void> {
    return del(key, this.store);
  }

  /** Saves a large value once its changes have paused. */
  scheduleSave(key: string, getValue: () => unknown): void {
    this.cancelSave(key);
    const timer = setTimeout(async () => {
      await this.saveValue(key, getValue());
      if (this.saveTimers.get(key) === timer) {
        this.saveTimers.delete(key);
      }
    }, SAVE_DELAY_MS);
    this.saveTimers.set(key, timer);
  }

  cancelSave(key: string): void {
    clearTimeout(this.saveTimers.get(key));
  }

  deleteAllValues(): Promise<void> {
    this.saveTimers.forEach(timer => clearTimeout(timer));
    return clear(this.store);
  }
}
