import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useIncomingFiles } from '@/hooks/useSharedFiles';

import { ErrorsStack } from './ErrorsStack';
import { LibraryStack } from './LibraryStack';
import type { TabParamList } from './routes';
import { SettingsStack } from './SettingsStack';
import { TabBar } from './TabBar';
import { ToolStack } from './ToolStack';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const isWideLayout = useIsWideLayout();
  useIncomingFiles();
  return (
    <Tab.Navigator
      tabBar={tabBarProps => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWideLayout ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="ToolTab" component={ToolStack} />
      <Tab.Screen name="LibraryTab" component={LibraryStack} />
      <Tab.Screen name="ErrorsTab" component={ErrorsStack} />
      <Tab.Screen name="SettingsTab" component={SettingsStack} />
    </Tab.Navigator>
  );
}
