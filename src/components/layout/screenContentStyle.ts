import type { ViewStyle } from 'react-native';

import { SCREEN_MARGIN } from '@/theme/metrics';

/** The margins of a screen's scrolling content. Lines stay readable on very wide windows. */
export const SCREEN_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  width: '100%',
  maxWidth: 840,
  alignSelf: 'center',
  padding: SCREEN_MARGIN,
  paddingTop: 5,
};
