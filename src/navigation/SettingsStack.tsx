import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '@/screens/about/AboutScreen';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { FirmwareDownloadsScreen } from '@/screens/firmware/FirmwareDownloadsScreen';
import { HelpArticleScreen } from '@/screens/help/HelpArticleScreen';
import { HelpScreen } from '@/screens/help/HelpScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { ListRoute } from './ListRoute';
import type { SettingsStackParamList } from './routes';
import { createStackProps } from './stackProps';

const Stack = createNativeStackNavigator<SettingsStackParamList>();

const LIST_PANES = { Settings: <SettingsScreen />, Help: <HelpScreen /> };

export function SettingsStack(): ReactElement {
  return (
    <Stack.Navigator {...createStackProps(LIST_PANES)}>
      <Stack.Screen name="Settings" component={SettingsRoute} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="FirmwareDownloads" component={FirmwareDownloadsScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="HelpArticle" component={HelpArticleScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}

function SettingsRoute(): ReactElement {
  return (
    <ListRoute icon="cog-outline">
      <SettingsScreen />
    </ListRoute>
  );
}
