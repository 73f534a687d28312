import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { DARK_PALETTE, type Palette } from './palettes';
import { FONT_FAMILIES } from './typography';

export function createPaperTheme(palette: Palette): MD3Theme {
  const baseTheme = palette === DARK_PALETTE ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular } }),
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.track,
      onPrimaryContainer: palette.text,
      secondary: palette.secondaryText,
      secondaryContainer: palette.track,
      onSecondaryContainer: palette.text,
      tertiary: palette.accent,
      tertiaryContainer: palette.accentTint,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.track,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.strongBorder,
      outlineVariant: palette.border,
      error: palette.nok,
      errorContainer: palette.nokTint,
      backdrop: palette.scrim,
    },
  };
}

export function createNavigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette === DARK_PALETTE,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.border,
      notification: palette.nok,
    },
  };
}
