import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '@/theme/metrics';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** A string is shown as secondary text. */
  trailing?: ReactNode;
}

/** The title line of a card, or of the section below it. */
export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="sectionTitle" style={styles.text}>
        {title}
      </AppText>
      {typeof trailing === 'string' ? (
        <AppText variant="detail" color="secondaryText" style={styles.text}>
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    rowGap: 4,
  },
  text: { flexShrink: 1 },
});
