import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FieldRegistryContext } from '@/components/form/FieldRegistry';
import { useFieldScrolling } from '@/components/form/useFieldScrolling';
import { GAP } from '@/theme/metrics';

import { SCREEN_CONTENT_STYLE } from './screenContentStyle';

interface ScreenScrollViewProps {
  /** Each increase scrolls to the first field that has an error. */
  submitCount?: number;
  children: ReactNode;
}

/** A screen's scrolling column of cards. It keeps the focused text field in view. */
export function ScreenScrollView({
  submitCount = 0,
  children,
}: ScreenScrollViewProps): ReactElement {
  const { fieldRegistry, contentRef, scrollViewProps } = useFieldScrolling();

  useEffect(() => {
    if (submitCount > 0) {
      void fieldRegistry.scrollToFirstError();
    }
  }, [submitCount, fieldRegistry]);

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldRegistryContext value={fieldRegistry}>{children}</FieldRegistryContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { ...SCREEN_CONTENT_STYLE, gap: GAP },
});
