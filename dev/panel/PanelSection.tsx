import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/common/SectionHeader';

interface PanelSectionProps {
  title: string;
  /** Secondary text beside the title. */
  detail?: string;
  children: ReactNode;
}

/** A titled group of cards and controls in the dev panel. */
export function PanelSection({ title, detail, children }: PanelSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} trailing={detail} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
