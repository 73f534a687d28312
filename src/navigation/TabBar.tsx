import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

import type { TabParamList } from './routes';
import { hasBottomTabs } from './tabBarRoutes';

const TABS = {
  ToolTab: { icon: 'screwdriver', labelKey: 'tabs.tool' },
  LibraryTab: { icon: 'folder-multiple-outline', labelKey: 'tabs.library' },
  ErrorsTab: { icon: 'alert-circle-outline', labelKey: 'tabs.errors' },
  SettingsTab: { icon: 'cog-outline', labelKey: 'tabs.settings' },
} as const;

/** Bottom tabs on a phone, and a navigation rail in a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRail = useIsWideLayout();
  const focusedTab = state.routes[state.index];
  const focusedRouteName = focusedTab && getFocusedRouteNameFromRoute(focusedTab);

  if (!isRail && focusedRouteName && !hasBottomTabs(focusedRouteName)) {
    return null;
  }

  function selectTab(route: Route<string>): void {
    // A stack listens for this event, to return to its first screen when its tab is pressed again.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== focusedTab) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        isRail ? styles.rail : styles.bar,
        isRail ? { marginTop: insets.top } : { paddingRight: insets.right },
        { paddingLeft: insets.left, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map(route => {
        const { icon, labelKey } = TABS[route.name as keyof TabParamList];
        const isSelected = route === focusedTab;
        const color = isSelected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
          >
            <Icon name={icon} size={25} color={color} />
            <AppText
              variant={isSelected ? 'tag' : 'label'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  rail: {
    paddingTop: 60,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: RADII.card },
  barTab: { flexGrow: 1, minWidth: '23%', minHeight: 60 },
  // Shrinks on a phone in landscape.
  railTab: { width: 96, height: 72, minHeight: MIN_TOUCH_SIZE, flexShrink: 1 },
}));
