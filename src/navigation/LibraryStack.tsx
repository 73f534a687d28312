import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BackupDetailScreen } from '@/screens/clone/BackupDetailScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { LibraryViewProvider } from '@/screens/library/LibraryViewProvider';
import { VirtualPsetEditorScreen } from '@/screens/psetEditor/VirtualPsetEditorScreen';

import { ListRoute } from './ListRoute';
import type { LibraryStackParamList } from './routes';
import { createStackProps } from './stackProps';

const Stack = createNativeStackNavigator<LibraryStackParamList>();

const LIST_PANES = { Library: <LibraryScreen /> };

export function LibraryStack(): ReactElement {
  return (
    <LibraryViewProvider>
      <Stack.Navigator {...createStackProps(LIST_PANES)}>
        <Stack.Screen name="Library" component={LibraryRoute} />
        <Stack.Screen name="VirtualPsetEditor" component={VirtualPsetEditorScreen} />
        <Stack.Screen name="BackupDetail" component={BackupDetailScreen} />
      </Stack.Navigator>
    </LibraryViewProvider>
  );
}

function LibraryRoute(): ReactElement {
  return (
    <ListRoute icon="folder-multiple-outline">
      <LibraryScreen />
    </ListRoute>
  );
}
