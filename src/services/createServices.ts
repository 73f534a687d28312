import { createNanoEvents } from 'nanoevents';

import { openDatabase } from '@/database/openDatabase';
import type { Platform } from '@/platform/platform';

import { AuditLogService } from './AuditLogService';
import { CalibrationService } from './CalibrationService';
import { BackupService } from './clone/BackupService';
import { FactoryResetService } from './clone/FactoryResetService';
import { RestoreService } from './clone/RestoreService';
import { SnapshotService } from './clone/SnapshotService';
import { AccountService } from './cloud/AccountService';
import { CatalogueService } from './cloud/CatalogueService';
import { SyncService } from './cloud/SyncService';
import { ConnectionService } from './ConnectionService';
import { DraftService } from './DraftService';
import { ExportService } from './ExportService';
import { FirmwareDownloadService } from './firmware/FirmwareDownloadService';
import { FirmwareFileService } from './firmware/FirmwareFileService';
import { UpgradeService } from './firmware/UpgradeService';
import { KeepAwakeService } from './KeepAwakeService';
import { LogFileService } from './logs/LogFileService';
import { LogRetrievalService } from './logs/LogRetrievalService';
import { PsetService } from './PsetService';
import { CurveService } from './results/CurveService';
import { ResultService } from './results/ResultService';
import type { ServiceContext } from './ServiceContext';
import { runInBackground, type ServiceEvents } from './serviceEvents';
import { SettingsService } from './SettingsService';
import { SetupService } from './SetupService';
import { SharedFileService } from './SharedFileService';
import { StatisticsService } from './StatisticsService';
import { ToolRecordService } from './ToolRecordService';
import { ToolWriteService } from './ToolWriteService';
import { VirtualPsetService } from './VirtualPsetService';

export interface Services extends ServiceContext {
  accountService: AccountService;
  catalogueService: CatalogueService;
  syncService: SyncService;
  backupService: BackupService;
  snapshotService: SnapshotService;
  restoreService: RestoreService;
  factoryResetService: FactoryResetService;
  firmwareFileService: FirmwareFileService;
  firmwareDownloadService: FirmwareDownloadService;
  upgradeService: UpgradeService;
  logFileService: LogFileService;
  logRetrievalService: LogRetrievalService;
  psetService: PsetService;
  virtualPsetService: VirtualPsetService;
  sharedFileService: SharedFileService;
  toolRecordService: ToolRecordService;
  setupService: SetupService;
  calibrationService: CalibrationService;
  auditLogService: AuditLogService;
  resultService: ResultService;
  curveService: CurveService;
  statisticsService: StatisticsService;
}

/** Opens the phone's storage and starts every service. */
export async function createServices(platform: Platform): Promise<Services> {
  const context = await createServiceContext(platform);
  const accountService = await AccountService.load(context);
  const firmwareFileService = new FirmwareFileService(context);
  const backupService = new BackupService(context);
  const logFileService = new LogFileService(context);
  const resultService = new ResultService(context);
  const services: Services = {
    ...context,
    accountService,
    catalogueService: await CatalogueService.load(context),
    syncService: new SyncService(context, accountService),
    backupService,
    snapshotService: new SnapshotService(context),
    restoreService: new RestoreService(context),
    factoryResetService: new FactoryResetService(context, backupService),
    firmwareFileService,
    firmwareDownloadService: new FirmwareDownloadService(
      context,
      accountService,
      firmwareFileService,
    ),
    upgradeService: new UpgradeService(context, firmwareFileService),
    logFileService,
    logRetrievalService: new LogRetrievalService(context, logFileService),
    psetService: new PsetService(context),
    virtualPsetService: new VirtualPsetService(context),
    sharedFileService: new SharedFileService(context),
    toolRecordService: new ToolRecordService(context),
    setupService: new SetupService(context),
    calibrationService: new CalibrationService(context),
    auditLogService: new AuditLogService(context),
    resultService,
    curveService: new CurveService(context),
    statisticsService: new StatisticsService(context, resultService),
  };
  // Last, so that every service has registered its listeners.
  runInBackground(context.events, context.toolWriteService.recoverPendingWrites());
  runInBackground(context.events, context.connectionService.watchDevices());
  return services;
}

async function createServiceContext(platform: Platform): Promise<ServiceContext> {
  const events: ServiceEvents = createNanoEvents();
  const settingsService = await SettingsService.load(platform);
  const database = await openDatabase(platform);
  const connectionService = new ConnectionService(platform.usbSerial, events);
  return {
    platform,
    database,
    events,
    settingsService,
    draftService: await DraftService.load(database, events),
    exportService: new ExportService(platform, settingsService),
    keepAwakeService: new KeepAwakeService(platform.keepAwake),
    connectionService,
    toolWriteService: new ToolWriteService(database, events, settingsService, connectionService),
  };
}
