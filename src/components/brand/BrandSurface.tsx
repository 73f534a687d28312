import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BRAND_PALETTE } from '@/theme/palettes';
import { PaletteContext } from '@/theme/usePalette';

import { GradientFill } from './GradientFill';

/** The wine-to-black gradient. Common components inside it take light colours. */
export function BrandSurface({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return (
    <View style={[styles.surface, style]}>
      <GradientFill
        startColor={BRAND_PALETTE.brandStart}
        endColor={BRAND_PALETTE.brandEnd}
        vector={{ x1: 0.1, y1: 0, x2: 0.9, y2: 1 }}
      />
      <PaletteContext value={BRAND_PALETTE}>{children}</PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden', backgroundColor: BRAND_PALETTE.brandEnd },
});
