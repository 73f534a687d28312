import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { GAP, SCREEN_MARGIN } from '@/theme/metrics';

interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Above the title. */
  illustration?: ReactNode;
  children?: ReactNode;
  /** Buttons that stay visible while the rest scrolls. */
  footer?: ReactNode;
}

/** The layout inside every bottom sheet. */
export function SheetContent({
  title,
  subtitle,
  illustration,
  children,
  footer,
}: SheetContentProps): ReactElement {
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {illustration && <View style={styles.illustration}>{illustration}</View>}
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText color="secondaryText" align="center">
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1 },
  content: { gap: GAP, paddingHorizontal: SCREEN_MARGIN },
  illustration: { alignItems: 'center' },
  titles: { gap: 2, paddingBottom: 2 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SCREEN_MARGIN },
});
