import type { Database } from '@/database/Database';
import type { Platform } from '@/platform/platform';

import type { ConnectionService } from './ConnectionService';
import type { DraftService } from './DraftService';
import type { ExportService } from './ExportService';
import type { KeepAwakeService } from './KeepAwakeService';
import type { ServiceEvents } from './serviceEvents';
import type { SettingsService } from './SettingsService';
import type { ToolWriteService } from './ToolWriteService';

/** What every feature service is built on. */
export interface ServiceContext {
  platform: Platform;
  database: Database;
  events: ServiceEvents;
  settingsService: SettingsService;
  draftService: DraftService;
  exportService: ExportService;
  keepAwakeService: KeepAwakeService;
  connectionService: ConnectionService;
  toolWriteService: ToolWriteService;
}
