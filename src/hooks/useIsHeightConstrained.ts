import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Material Design's compact height class, which includes every phone in landscape. */
const MAX_COMPACT_HEIGHT = 480;

/** True while the keyboard leaves room only for the focused field and the main buttons. */
export function useIsHeightConstrained(): boolean {
  const { height } = useSafeAreaFrame();
  return useIsKeyboardVisible() && height < MAX_COMPACT_HEIGHT;
}
