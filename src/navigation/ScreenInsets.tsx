import { type ReactElement, type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';

import { hasBottomTabs } from './tabBarRoutes';

interface ScreenInsetsProps {
  route: { name: string };
  /** A list pane has the detail pane, not the window's edge, on its right. */
  isListPane?: boolean;
  children: ReactNode;
}

/** Gives a screen only those insets that the tab bar or the rail has not already applied. */
export function ScreenInsets({
  route,
  isListPane = false,
  children,
}: ScreenInsetsProps): ReactElement {
  const windowInsets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const insets = useMemo(
    () => ({
      top: windowInsets.top,
      left: isWideLayout ? 0 : windowInsets.left,
      right: isListPane ? 0 : windowInsets.right,
      bottom: !isWideLayout && hasBottomTabs(route.name) ? 0 : windowInsets.bottom,
    }),
    [windowInsets, isWideLayout, isListPane, route.name],
  );
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
