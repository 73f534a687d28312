import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { SectionHeader } from './SectionHeader';

interface DayGroupItemProps {
  /** An item without a time is a card of its own. */
  at: number | null;
  previousAt: number | null;
  nextAt: number | null;
  children(cardPosition: { isFirst: boolean; isLast: boolean }): ReactNode;
}

/** An item of a virtualised list that has one titled card for each local day. */
export function DayGroupItem({
  at,
  previousAt,
  nextAt,
  children,
}: DayGroupItemProps): ReactElement {
  const { formatDay } = useFormatters();
  const isFirst = at === null || previousAt === null || !isSameDay(previousAt, at);
  const isLast = at === null || nextAt === null || !isSameDay(nextAt, at);
  return (
    <View style={isLast && styles.lastItem}>
      {isFirst && at !== null && (
        <View style={styles.dayTitle}>
          <SectionHeader title={formatDay(at)} />
        </View>
      )}
      {children({ isFirst, isLast })}
    </View>
  );
}

const styles = StyleSheet.create({
  dayTitle: { paddingBottom: 8 },
  lastItem: { paddingBottom: SCREEN_MARGIN },
});
