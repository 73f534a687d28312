import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { AuditLogScreen } from '@/screens/audit/AuditLogScreen';
import { CalibrationHistoryScreen } from '@/screens/calibration/CalibrationHistoryScreen';
import { CalibrationRecordScreen } from '@/screens/calibration/CalibrationRecordScreen';
import { CalibrationScreen } from '@/screens/calibration/CalibrationScreen';
import { BackupDetailScreen } from '@/screens/clone/BackupDetailScreen';
import { CloneScreen } from '@/screens/clone/CloneScreen';
import { ReplaceToolScreen } from '@/screens/clone/ReplaceToolScreen';
import { RestoreScreen } from '@/screens/clone/RestoreScreen';
import { SnapshotsScreen } from '@/screens/clone/SnapshotsScreen';
import { ConnectScreen } from '@/screens/connect/ConnectScreen';
import { FactoryResetScreen } from '@/screens/factoryReset/FactoryResetScreen';
import { FirmwareScreen } from '@/screens/firmware/FirmwareScreen';
import { ToolHomeScreen } from '@/screens/home/ToolHomeScreen';
import { LogsScreen } from '@/screens/logs/LogsScreen';
import { LogViewerScreen } from '@/screens/logs/LogViewerScreen';
import { PsetEditorScreen } from '@/screens/psetEditor/PsetEditorScreen';
import { LoadFromLibraryScreen } from '@/screens/psetList/LoadFromLibraryScreen';
import { PsetListScreen } from '@/screens/psetList/PsetListScreen';
import { RecentToolScreen } from '@/screens/recentTools/RecentToolScreen';
import { RecentToolsScreen } from '@/screens/recentTools/RecentToolsScreen';
import { LiveResultsScreen } from '@/screens/results/LiveResultsScreen';
import { ResultDetailScreen } from '@/screens/results/ResultDetailScreen';
import { ResultHistoryScreen } from '@/screens/results/ResultHistoryScreen';
import { GeneralSetupScreen } from '@/screens/setup/GeneralSetupScreen';
import { WifiScreen } from '@/screens/setup/WifiScreen';
import { PsetStatisticsScreen } from '@/screens/statistics/PsetStatisticsScreen';
import { StatisticsScreen } from '@/screens/statistics/StatisticsScreen';
import { useConnectionStore } from '@/stores/useConnectionStore';

import type { ToolStackParamList } from './routes';
import { createStackProps } from './stackProps';

const Stack = createNativeStackNavigator<ToolStackParamList>();

const LIST_PANES = {
  ToolStart: <ToolHomeScreen />,
  PsetList: <PsetListScreen />,
};

/** An unplug removes the routes that were open, which returns the user to Connect. */
export function ToolStack(): ReactElement {
  const isConnected = useConnectionStore(state => state.phase === 'connected');

  return (
    <Stack.Navigator {...createStackProps(isConnected ? LIST_PANES : {})}>
      <Stack.Screen name="ToolStart" component={isConnected ? ToolHomeRoute : ConnectScreen} />
      <Stack.Screen name="Firmware" component={FirmwareScreen} />
      {isConnected && (
        <Stack.Group>
          {/* These need the connected tool. */}
          <Stack.Screen name="LiveResults" component={LiveResultsScreen} />
          <Stack.Screen name="PsetEditor" component={PsetEditorScreen} />
          <Stack.Screen name="PsetList" component={PsetListScreen} />
          <Stack.Screen name="LoadFromLibrary" component={LoadFromLibraryScreen} />
          <Stack.Screen name="Clone" component={CloneScreen} />
          <Stack.Screen name="ReplaceTool" component={ReplaceToolScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="FactoryReset" component={FactoryResetScreen} />
          <Stack.Screen name="GeneralSetup" component={GeneralSetupScreen} />
          <Stack.Screen name="Wifi" component={WifiScreen} />
          <Stack.Screen name="Calibration" component={CalibrationScreen} />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={isConnected ? 'connected' : 'disconnected'}>
        {/* These show stored records. */}
        <Stack.Screen name="ResultHistory" component={ResultHistoryScreen} />
        <Stack.Screen name="ResultDetail" component={ResultDetailScreen} />
        <Stack.Screen name="RecentTools" component={RecentToolsScreen} />
        <Stack.Screen name="RecentTool" component={RecentToolScreen} />
        <Stack.Screen name="Snapshots" component={SnapshotsScreen} />
        <Stack.Screen name="BackupDetail" component={BackupDetailScreen} />
        <Stack.Screen name="Statistics" component={StatisticsScreen} />
        <Stack.Screen name="PsetStatistics" component={PsetStatisticsScreen} />
        <Stack.Screen name="Logs" component={LogsScreen} />
        <Stack.Screen name="LogViewer" component={LogViewerScreen} />
        <Stack.Screen name="AuditLog" component={AuditLogScreen} />
        <Stack.Screen name="CalibrationHistory" component={CalibrationHistoryScreen} />
        <Stack.Screen name="CalibrationRecord" component={CalibrationRecordScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

function ToolHomeRoute(): ReactElement {
  // In a wide window, Tool Home is the left pane.
  return useIsWideLayout() ? <LiveResultsScreen /> : <ToolHomeScreen />;
}
