import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { GAP, RADII, SCREEN_MARGIN } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

/** A padded surface that stacks its children. For rows, use `ListCard`. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook(palette => ({
  card: {
    gap: GAP,
    padding: SCREEN_MARGIN,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
  },
}));
