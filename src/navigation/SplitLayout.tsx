import {
  CommonActions,
  NavigationContext,
  type NavigationProp,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { createStylesHook } from '@/theme/usePalette';

import { ScreenInsets } from './ScreenInsets';

type Navigation = NavigationProp<ParamListBase>;

interface SplitLayoutProps {
  /** The screens that can be the left pane, by route name. */
  listPanes: Partial<Record<string, ReactNode>>;
  state: NavigationState;
  descriptors: Record<string, { navigation: unknown }>;
  children: ReactNode;
}

/**
 * A stack's `layout`. In a wide window, the nearest list below the top screen stays visible on the
 * left. The stack keeps its position in the tree, so rotating loses no screen and no edit.
 */
export function SplitLayout({
  listPanes,
  state,
  descriptors,
  children,
}: SplitLayoutProps): ReactElement {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const lowerRoutes = state.routes.slice(0, Math.max(state.index, 1));
  const listRoute = lowerRoutes.findLast(route => route.name in listPanes);

  return (
    <View style={styles.row}>
      {isWideLayout && listRoute && (
        <View key={listRoute.key} style={styles.listPane}>
          <NavigationContext
            value={createListNavigation(
              descriptors[listRoute.key]?.navigation as Navigation,
              lowerRoutes.indexOf(listRoute),
            )}
          >
            <ScreenInsets isListPane route={listRoute}>
              {listPanes[listRoute.name]}
            </ScreenInsets>
          </NavigationContext>
        </View>
      )}
      <View style={styles.detailPane}>{children}</View>
    </View>
  );
}

/** From the list pane, opening a screen of the same stack replaces the detail instead of covering it. */
function createListNavigation(navigation: Navigation, listRouteIndex: number): Navigation {
  function openDetail(name: string, params?: object): void {
    navigation.dispatch(state => {
      if (!state.routeNames.includes(name)) {
        return CommonActions.navigate(name, params);
      }
      // A new route would remount the detail that is already open, and discard its state.
      const currentRoute = state.routes[listRouteIndex + 1];
      const isOpen = currentRoute?.name === name && isEqual(currentRoute.params, params);
      const detailRoute = isOpen ? currentRoute : { name, params };
      const routes = [...state.routes.slice(0, listRouteIndex + 1), detailRoute];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }
  return { ...navigation, navigate: openDetail as Navigation['navigate'] };
}

const useStyles = createStylesHook(palette => ({
  row: { flex: 1, flexDirection: 'row' },
  listPane: { width: '44%', maxWidth: 404, borderRightWidth: 1, borderColor: palette.border },
  detailPane: { flex: 1 },
}));
