import { useIsFocused } from '@react-navigation/native';

import { useIsWideLayout } from './useIsWideLayout';

/** For a screen such as Tool Home, which in a wide window stays beside the focused screen. */
export function useIsListPaneVisible(): boolean {
  const isWideLayout = useIsWideLayout();
  return useIsFocused() || isWideLayout;
}
