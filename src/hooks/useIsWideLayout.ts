import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { WIDE_LAYOUT_MIN_WIDTH } from '@/theme/metrics';

export function useIsWideLayout(): boolean {
  return useSafeAreaFrame().width >= WIDE_LAYOUT_MIN_WIDTH;
}
