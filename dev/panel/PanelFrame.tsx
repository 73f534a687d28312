import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { LocaleProvider } from '@/i18n/LocaleProvider';
import { createPaperTheme } from '@/theme/libraryThemes';
import { SCREEN_MARGIN } from '@/theme/metrics';
import { DARK_PALETTE } from '@/theme/palettes';
import { PaletteContext } from '@/theme/usePalette';

const PAPER_THEME = createPaperTheme(DARK_PALETTE);

interface PanelFrameProps {
  /** Null while the panel is docked. */
  onClose: (() => void) | null;
  children: ReactNode;
}

/** The panel's header, scroll view and providers. It is always dark, to stand apart from the app. */
export function PanelFrame({ onClose, children }: PanelFrameProps): ReactElement {
  return (
    <LocaleProvider locale={{ language: 'en', languageTag: 'en' }}>
      <PaletteContext value={DARK_PALETTE}>
        <PaperThemeProvider theme={PAPER_THEME}>
          <SafeAreaProvider>
            <SafeAreaView style={styles.frame}>
              <View style={styles.header}>
                <AppText role="heading" variant="heading">
                  Simulator
                </AppText>
                {onClose && <IconButton icon="close" label="Close simulator" onPress={onClose} />}
              </View>
              <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
            </SafeAreaView>
          </SafeAreaProvider>
        </PaperThemeProvider>
      </PaletteContext>
    </LocaleProvider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: DARK_PALETTE.background },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    borderBottomWidth: 1,
    borderColor: DARK_PALETTE.border,
  },
  content: { gap: 20, padding: SCREEN_MARGIN },
});
