import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { Settings } from '@/domain/settings';

import { createPaperTheme } from './libraryThemes';
import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';
import { PaletteContext } from './usePalette';

interface ThemeProviderProps {
  appearance: Settings['appearance'];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const paperTheme = useMemo(() => createPaperTheme(palette), [palette]);

  // The date picker, the text selection handles and the iOS keyboard use the native colour scheme.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <PaletteContext value={palette}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </PaletteContext>
  );
}
