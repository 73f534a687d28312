import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { LIGHT_PALETTE, type Palette } from './palettes';

/** Provide it again to give part of a screen another palette, as the live readout does. */
export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook for styles that depend on the palette. They are built once per palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(buildStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  };
}
