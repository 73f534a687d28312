import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';

export function Wordmark(): ReactElement {
  return (
    <AppText variant="badge" maxFontSizeMultiplier={1} style={styles.wordmark}>
      Snugpoint
    </AppText>
  );
}

const styles = StyleSheet.create({
  wordmark: { letterSpacing: 5, textTransform: 'uppercase' },
});
