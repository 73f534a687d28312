import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_LAYOUT_MAX_WIDTH = 360;

/** True on small phones, where a long word does not fit beside a row's trailing content. */
export function useIsNarrowLayout(): boolean {
  return useSafeAreaFrame().width <= NARROW_LAYOUT_MAX_WIDTH;
}
