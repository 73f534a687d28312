import { Buffer } from 'buffer';
import { createNanoEvents } from 'nanoevents';
import initSqlJs, { type Database } from 'sql.js';

import type { ExternalFile } from '@/platform/files';
import type { Platform } from '@/platform/platform';
import { MemoryCloud } from '@dev/cloud/MemoryCloud';
import { createExternalFile } from '@dev/platform/memoryExternalFile';
import { getFileName, MemoryFileStore } from '@dev/platform/MemoryFileStore';
import { createMemoryZipArchiver } from '@dev/platform/memoryZipArchiver';
import { SqlJsDatabase } from '@dev/platform/SqlJsDatabase';
import { SimulatedUsb } from '@dev/simulator/SimulatedUsb';

import { FakeAppProcess } from './FakeAppProcess';

interface SharedFileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  text: string;
}

/** A phone's hardware and storage. It outlives the app, so that a test can restart the app. */
export class FakePhone {
  readonly database: SqlJsDatabase;
  readonly fileStore = new MemoryFileStore();
  readonly cloud = new MemoryCloud();
  readonly storedItems = new Map<string, string>();
  readonly secrets = new Map<string, string>();
  readonly sharedFiles: SharedFileContent[] = [];
  languageTags = ['en-GB'];
  systemName = 'Android';
  isScreenKeptAwake = false;
  /** What the picker returns next; null is a cancellation. */
  pickedFile: ExternalFile | null = null;
  /** What the date picker returns next; null is a cancellation. */
  pickedDay: number | null = null;
  onStatementExecuted?: () => void;

  private readonly events = createNanoEvents();
  private isOnline = true;
  private appProcess?: FakeAppProcess;

  private constructor(
    readonly usb: SimulatedUsb,
    private readonly sqlite: Database,
  ) {
    this.database = new SqlJsDatabase(sqlite, () => this.onStatementExecuted?.());
  }

  /** `databaseFile` is the result of another phone's `powerOff`. */
  static async create(usb = new SimulatedUsb(), databaseFile?: Uint8Array) {
    const sqlJs = await initSqlJs();
    return new FakePhone(usb, new sqlJs.Database(databaseFile));
  }

  /** Kills the app, frees the database's WebAssembly memory and returns the database file. */
  async powerOff() {
    await this.appProcess?.kill();
    const databaseFile = this.sqlite.export();
    this.sqlite.close();
    return databaseFile;
  }

  /** Kills the running app, if any, and returns the platform for its next run. */
  async startAppProcess(): Promise<Platform> {
    await this.appProcess?.kill();
    this.isScreenKeptAwake = false;
    this.events.events = {};
    this.cloud.server.socketListeners.clear();
    this.appProcess = new FakeAppProcess(this.createPlatform());
    return this.appProcess.platform;
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.cloud.setFault(isOnline ? null : 'offline');
    this.events.emit('connectionChanged', isOnline);
  }

  setPickedFile(name: string, content: string | Uint8Array) {
    this.pickedFile = createExternalFile(this.fileStore, name, content);
  }

  /** Opens a file as if from an email attachment. */
  openAttachment(name: string, content: string | Uint8Array) {
    this.events.emit('fileOpened', createExternalFile(this.fileStore, name, content));
  }

  private createPlatform(): Platform {
    return {
      usbSerial: this.systemName === 'Android' ? this.usb : null,
      openDatabase: async () => this.database,
      keyValueStore: {
        getItem: async key => this.storedItems.get(key) ?? null,
        setItem: async (key, value) => void this.storedItems.set(key, value),
        removeItem: async key => void this.storedItems.delete(key),
      },
      secureStore: {
        getSecret: async key => this.secrets.get(key) ?? null,
        setSecret: async (key, secret) => void this.secrets.set(key, secret),
        deleteSecret: async key => void this.secrets.delete(key),
      },
      fileStore: this.fileStore,
      fileDownloader: this.cloud.createFileDownloader(this.fileStore),
      filePicker: { pickFile: async () => this.pickedFile },
      incomingFiles: { onFileOpened: listener => this.events.on('fileOpened', listener) },
      zipArchiver: createMemoryZipArchiver(this.fileStore),
      shareSheet: {
        shareFile: async ({ path, mimeType }) => this.recordSharedFile(path, mimeType),
      },
      datePicker: { pickDay: async () => this.pickedDay },
      keepAwake: {
        activate: () => (this.isScreenKeptAwake = true),
        deactivate: () => (this.isScreenKeptAwake = false),
      },
      networkMonitor: {
        isConnected: async () => this.isOnline,
        onConnectionChanged: listener => this.events.on('connectionChanged', listener),
      },
      deviceInfo: {
        appVersion: '1.0.0',
        buildNumber: '1',
        deviceModel: 'Test phone',
        systemName: this.systemName,
        systemVersion: '16',
        getLanguageTags: () => this.languageTags,
      },
      cloud: this.cloud,
    };
  }

  private recordSharedFile(path: string, mimeType: string) {
    if (!path.startsWith(`${this.fileStore.cacheDirectory}/`)) {
      throw new Error(`The share sheet cannot read ${path}, which is outside the cache directory`);
    }
    const bytes = this.fileStore.readFile(path);
    this.sharedFiles.push({
      name: getFileName(path),
      mimeType,
      bytes,
      text: Buffer.from(bytes).toString(),
    });
  }
}
