import type { ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/theme/metrics';

/** The margins of a screen's scrolling content. */
export const SCREEN_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH + 2 * SCREEN_MARGIN,
  alignSelf: 'center',
  padding: SCREEN_MARGIN,
  paddingTop: 5,
};
