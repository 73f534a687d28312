import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { NOTICE_ICONS } from '@/components/common/Banner';
import { Icon } from '@/components/common/Icon';

import { FieldRegistryContext } from './FieldRegistry';

interface FieldMessageProps {
  message: string;
  tone?: 'nok' | 'warning';
}

/** An error or warning below its field. */
export function FieldMessage({ message, tone = 'nok' }: FieldMessageProps): ReactElement {
  const fieldRegistry = useContext(FieldRegistryContext);
  const containerRef = useRef<View>(null);
  const hasError = tone === 'nok';

  useEffect(
    () => fieldRegistry?.registerField({ containerRef, hasError }),
    [fieldRegistry, hasError],
  );

  return (
    <View
      ref={containerRef}
      accessible
      role={hasError ? 'alert' : 'status'}
      aria-live="polite"
      style={styles.row}
    >
      <View style={styles.icon}>
        <Icon name={NOTICE_ICONS[tone]} size={15} color={tone} />
      </View>
      <AppText variant="detail" color={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
