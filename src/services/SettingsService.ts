import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Locale, resolveLocale } from '@/domain/language';
import { type Settings, settingsSchema } from '@/domain/settings';
import type { Platform } from '@/platform/platform';

const STORAGE_KEY = 'settings';

export class SettingsService {
  readonly store: StoreApi<Settings>;
  private readonly updateMutex = new Mutex();

  private constructor(
    private readonly platform: Platform,
    settings: Settings,
  ) {
    this.store = createStore(() => settings);
  }

  static async load(platform: Platform): Promise<SettingsService> {
    const storedJson = await platform.keyValueStore.getItem(STORAGE_KEY);
    return new SettingsService(platform, settingsSchema.parse(JSON.parse(storedJson ?? '{}')));
  }

  /** The changes take effect once they are stored. */
  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.updateMutex.runExclusive(async () => {
      const settings = { ...this.store.getState(), ...changes };
      await this.platform.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(settings));
      this.store.setState(settings);
    });
  }

  getLocale(): Locale {
    const deviceTags = this.platform.deviceInfo.getLanguageTags();
    return resolveLocale(this.store.getState().language, deviceTags);
  }
}
