import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';

import { useNokVibration } from '@/hooks/useNokVibration';
import { useServiceNotices } from '@/hooks/useServiceNotices';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { ErrorCodeDetailScreen } from '@/screens/errorCodes/ErrorCodeDetailScreen';
import { HelpArticleScreen } from '@/screens/help/HelpArticleScreen';
import { ImportPreviewScreen } from '@/screens/library/ImportPreviewScreen';
import { createNavigationTheme } from '@/theme/libraryThemes';
import { usePalette } from '@/theme/usePalette';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  useServiceNotices();
  useNokVibration();

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="ErrorCodeDetail" component={ErrorCodeDetailScreen} />
        <Stack.Screen name="HelpArticle" component={HelpArticleScreen} />
        <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
