import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AuditLogScreen } from '@/screens/audit/AuditLogScreen';
import { ConnectScreen } from '@/screens/connect/ConnectScreen';
import { FirmwareScreen } from '@/screens/firmware/FirmwareScreen';
import { ToolHomeScreen } from '@/screens/home/ToolHomeScreen';
import { PsetEditorScreen } from '@/screens/psetEditor/PsetEditorScreen';
import { LoadFromLibraryScreen } from '@/screens/psetList/LoadFromLibraryScreen';
import { PsetListScreen } from '@/screens/psetList/PsetListScreen';
import { GeneralSetupScreen } from '@/screens/setup/GeneralSetupScreen';
import { WifiScreen } from '@/screens/setup/WifiScreen';
import { useConnectionStore } from '@/stores/useConnectionStore';

import { ListRoute } from './ListRoute';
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
          <Stack.Screen name="PsetEditor" component={PsetEditorScreen} />
          <Stack.Screen name="PsetList" component={PsetListScreen} />
          <Stack.Screen name="LoadFromLibrary" component={LoadFromLibraryScreen} />
          <Stack.Screen name="GeneralSetup" component={GeneralSetupScreen} />
          <Stack.Screen name="Wifi" component={WifiScreen} />
          <></>
        </Stack.Group>
      )}
      <Stack.Group navigationKey={isConnected ? 'connected' : 'disconnected'}>
        {/* These show stored records. */}
        <Stack.Screen name="AuditLog" component={AuditLogScreen} />
        <></>
      </Stack.Group>
    </Stack.Navigator>
  );
}

function ToolHomeRoute(): ReactElement {
  return (
    <ListRoute icon="screwdriver">
      <ToolHomeScreen />
    </ListRoute>
  );
}
