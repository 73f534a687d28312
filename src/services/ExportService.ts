import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';

import { BYTE_ORDER_MARK, type CsvCell, formatCsvRows } from '@/domain/csv';
import type { Platform } from '@/platform/platform';

import type { SettingsService } from './SettingsService';

export type AppendCsvRows = (rows: CsvCell[][]) => Promise<void>;

/** Writes a file into the cache and opens the share sheet with it. */
export class ExportService {
  /** Keeps the deletion of earlier exports from removing a concurrent export's directory. */
  private readonly directoryMutex = new Mutex();
  private hasDeletedEarlierExports = false;

  constructor(
    private readonly platform: Platform,
    private readonly settingsService: SettingsService,
  ) {}

  /** `writeContent` creates the file at the given path. If it fails, nothing is shared or kept. */
  async shareFile(
    fileName: string,
    mimeType: string,
    writeContent: (path: string) => Promise<void>,
  ): Promise<void> {
    const { fileStore, shareSheet } = this.platform;
    const outputDirectory = await this.directoryMutex.runExclusive(() =>
      this.createOutputDirectory(),
    );
    const path = `${outputDirectory}/${fileName}`;
    try {
      await writeContent(path);
    } catch (error) {
      await fileStore.deletePath(outputDirectory);
      throw error;
    }
    await shareSheet.shareFile({ path, mimeType });
  }

  shareText(fileName: string, mimeType: string, text: string): Promise<void> {
    return this.shareFile(fileName, mimeType, path =>
      this.platform.fileStore.writeFile(path, text),
    );
  }

  /** `writeRows` appends one page of rows at a time, so memory use does not grow with the export. */
  shareCsv(
    fileName: string,
    header: string[],
    writeRows: (appendRows: AppendCsvRows) => Promise<void>,
  ): Promise<void> {
    const { fileStore } = this.platform;
    const { languageTag } = this.settingsService.getLocale();
    return this.shareFile(fileName, 'text/csv', async path => {
      await fileStore.writeFile(path, BYTE_ORDER_MARK + formatCsvRows([header], languageTag));
      await writeRows(rows => fileStore.appendFile(path, formatCsvRows(rows, languageTag)));
    });
  }

  /**
   * The receiving app may read a file long after the sheet has closed. So each export has its own
   * directory, which stays until the first export of the app's next run.
   */
  private async createOutputDirectory(): Promise<string> {
    const { fileStore } = this.platform;
    const exportsDirectory = `${fileStore.cacheDirectory}/exports`;
    if (!this.hasDeletedEarlierExports) {
      this.hasDeletedEarlierExports = true;
      await fileStore.deletePath(exportsDirectory);
    }
    const outputDirectory = `${exportsDirectory}/${createUuid()}`;
    await fileStore.createDirectory(outputDirectory);
    return outputDirectory;
  }
}
