import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RevisionKey } from '@/domain/analysis/revision';
import type { HelpTopic } from '@/domain/helpTopic';
import type { SharedContent } from '@/domain/library/sharedFile';
import type { Period } from '@/domain/period';
import type { ResultKey } from '@/domain/result';
import type { MeasuredQuantity } from '@/domain/results/limits';
import type { LogKind, LogRetrieval } from '@/domain/toolLog';

interface ToolParams {
  toolSerial: string;
}

export type ToolStackParamList = {
  /** Tool Home while a tool is connected, otherwise Connect. */
  ToolStart: undefined;

  // These exist only while a tool is connected.
  LiveResults: undefined;
  PsetList: { filter: 'all' | 'used' | 'empty' } | undefined;
  PsetEditor: { slot: number };
  LoadFromLibrary: { slot: number };
  GeneralSetup: undefined;
  Wifi: undefined;
  Clone: undefined;
  ReplaceTool: undefined;
  Restore: { backupId: string; isReplacement?: boolean };
  Calibration: undefined;
  FactoryReset: undefined;

  /** Also exists while the tool reboots or is in its bootloader. */
  Firmware: undefined;

  // These show stored records, and open with nothing plugged in.
  RecentTools: undefined;
  RecentTool: ToolParams;
  ResultHistory: ToolParams;
  ResultDetail: ToolParams & ResultKey;
  Statistics: ToolParams;
  PsetStatistics: ToolParams &
    RevisionKey & { period: Period; initialTab: MeasuredQuantity | 'nok' };
  Logs: ToolParams;
  LogViewer: { retrieval: LogRetrieval; initialKind: LogKind };
  CalibrationHistory: ToolParams;
  CalibrationRecord: ToolParams & { runId: string };
  Snapshots: ToolParams;
  BackupDetail: { backupId: string };
  AuditLog: ToolParams;
};

export type LibraryStackParamList = {
  Library: undefined;
  VirtualPsetEditor: { virtualPsetId: string } | { targetModel: string };
  BackupDetail: { backupId: string };
};

export type ErrorsStackParamList = {
  Errors: undefined;
};

export type SettingsStackParamList = {
  Settings: undefined;
  Account: undefined;
  FirmwareDownloads: undefined;
  Help: undefined;
  HelpArticle: RootStackParamList['HelpArticle'];
  About: undefined;
};

export type TabParamList = {
  ToolTab: NavigatorScreenParams<ToolStackParamList> | undefined;
  LibraryTab: NavigatorScreenParams<LibraryStackParamList> | undefined;
  ErrorsTab: NavigatorScreenParams<ErrorsStackParamList> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsStackParamList> | undefined;
};

/** The screens beside `Tabs` open above any tab, and Back returns to where the user was. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Account: undefined;
  ErrorCodeDetail: { code: string };
  HelpArticle: { topic: HelpTopic };
  ImportPreview: { fileName: string | null; content: SharedContent };
};

type TabStackScreenProps<
  ParamList extends ParamListBase,
  Name extends keyof ParamList & string,
> = CompositeScreenProps<
  NativeStackScreenProps<ParamList, Name>,
  CompositeScreenProps<BottomTabScreenProps<TabParamList>, RootScreenProps<'Tabs'>>
>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
export type ToolScreenProps<Name extends keyof ToolStackParamList> = TabStackScreenProps<
  ToolStackParamList,
  Name
>;
export type LibraryScreenProps<Name extends keyof LibraryStackParamList> = TabStackScreenProps<
  LibraryStackParamList,
  Name
>;

export type RootNavigation = RootScreenProps<'Tabs'>['navigation'];
export type ToolNavigation = ToolScreenProps<'ToolStart'>['navigation'];
export type LibraryNavigation = LibraryScreenProps<'Library'>['navigation'];
export type SettingsNavigation = TabStackScreenProps<
  SettingsStackParamList,
  'Settings'
>['navigation'];
