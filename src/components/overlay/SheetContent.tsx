import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useIsHeightConstrained } from '@/hooks/useIsHeightConstrained';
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

/** The layout inside every bottom sheet. Above a landscape keyboard it is one row without titles. */
export function SheetContent({
  title,
  subtitle,
  illustration,
  children,
  footer,
}: SheetContentProps): ReactElement {
  const isRow = useIsHeightConstrained();
  return (
    <View role="dialog" aria-modal aria-label={title} style={[styles.dialog, isRow && styles.row]}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {illustration && <View style={styles.illustration}>{illustration}</View>}
        <View style={[styles.titles, isRow && styles.hidden]}>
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
      {footer && <View style={isRow ? styles.rowFooter : styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1 },
  content: { gap: GAP, paddingHorizontal: SCREEN_MARGIN },
  illustration: { alignItems: 'center' },
  titles: { gap: 2, paddingBottom: 2 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SCREEN_MARGIN },
  row: { flexDirection: 'row' },
  rowFooter: { width: '52%', alignSelf: 'flex-end', paddingRight: SCREEN_MARGIN },
  hidden: { display: 'none' },
});
