import { createStore } from 'zustand/vanilla';

import { saveLastSyncAt } from '@/database/catalogueStateRepository';
import {
  getErrorCodeVersion,
  rollBackTranslations,
  saveErrorCodes,
} from '@/database/errorCodeRepository';
import { replaceFirmwareListing } from '@/database/firmwareListingRepository';
import { type AppErrorCode, getErrorCode } from '@/domain/appError';
import type { ErrorCodeList } from '@/domain/errorCode';
import type { Language } from '@/domain/language';
import type { Unsubscribe } from '@/platform/unsubscribe';
import type { ServiceContext } from '@/services/ServiceContext';

import type { AccountService } from './AccountService';

export interface SyncState {
  isSyncing: boolean;
  /** Why the last sync failed. */
  errorCode: AppErrorCode | null;
  /** The change notices received since the last successful sync began. */
  noticeCount: number;
}

interface LanguageUpdate extends ErrorCodeList {
  language: Language;
  sinceVersion: number;
}

/** Copies the server's error codes and firmware listing to this device. */
export class SyncService {
  readonly store = createStore<SyncState>(() => ({
    isSyncing: false,
    errorCode: null,
    noticeCount: 0,
  }));
  private runningSync: Promise<boolean> | null = null;
  private closeSocket: Unsubscribe | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly accountService: AccountService,
  ) {
    this.watchNotices(accountService.store.getState().accessToken);
    accountService.store.subscribe(({ accessToken }, previousState) => {
      if (accessToken !== previousState.accessToken) {
        this.store.setState({ errorCode: null });
        this.watchNotices(accessToken);
      }
    });
    context.platform.networkMonitor.onConnectionChanged(isConnected => {
      if (isConnected && this.store.getState().errorCode === 'offline') {
        this.store.setState({ errorCode: null });
      }
    });
  }

  /**
   * Resolves to false after a failure, which sets `errorCode` and changes no stored data.
   * A call during a sync joins that sync.
   */
  syncCatalogues(): Promise<boolean> {
    this.runningSync ??= this.runSync();
    return this.runningSync;
  }

  private async runSync(): Promise<boolean> {
    const initialNoticeCount = this.store.getState().noticeCount;
    this.store.setState({ isSyncing: true, errorCode: null });
    try {
      await this.copyCatalogues();
      this.context.events.emit('recordsChanged', 'catalogues');
      this.store.setState(state => ({ noticeCount: state.noticeCount - initialNoticeCount }));
      return true;
    } catch (error) {
      this.store.setState({ errorCode: getErrorCode(error) });
      return false;
    } finally {
      this.runningSync = null;
      this.store.setState({ isSyncing: false });
    }
  }

  private async copyCatalogues(): Promise<void> {
    const [changes, listing] = await Promise.all([
      this.fetchErrorCodes({ isFullFetch: false }),
      this.accountService.apiClient.listFirmware(),
    ]);
    const isServerBehind = changes.some(({ version, sinceVersion }) => version < sinceVersion);
    const updates = isServerBehind ? await this.fetchErrorCodes({ isFullFetch: true }) : changes;

    await this.context.database.runTransaction(async transaction => {
      for (const update of updates) {
        await saveErrorCodes(transaction, update.language, update);
      }
      if (isServerBehind) {
        await rollBackTranslations(transaction, Math.max(...updates.map(({ version }) => version)));
      }
      await replaceFirmwareListing(transaction, listing);
      await saveLastSyncAt(transaction, Date.now());
    });
  }

  /** English is always fetched, because it is the fallback of every other language. */
  private fetchErrorCodes({ isFullFetch }: { isFullFetch: boolean }): Promise<LanguageUpdate[]> {
    const { database, settingsService } = this.context;
    const languages = new Set<Language>(['en', settingsService.getLocale().language]);
    return Promise.all(
      [...languages].map(async language => {
        const sinceVersion = isFullFetch ? 0 : await getErrorCodeVersion(database, language);
        const list = await this.accountService.apiClient.listErrorCodes(language, sinceVersion);
        return { ...list, language, sinceVersion };
      }),
    );
  }

  private watchNotices(accessToken: string | null): void {
    this.closeSocket?.();
    this.closeSocket = null;
    if (accessToken) {
      this.closeSocket = this.context.platform.cloud.onCatalogueChanged(accessToken, () =>
        this.store.setState(state => ({ noticeCount: state.noticeCount + 1 })),
      );
    }
  }
}
