import { isSameDay } from 'date-fns/isSameDay';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/common/SectionHeader';
import type { Result } from '@/domain/result';
import { useFormatters } from '@/hooks/useFormatters';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { ResultRow } from './ResultRow';

interface HistoryItemProps {
  toolSerial: string;
  result: Result;
  newerResult: Result | undefined;
  olderResult: Result | undefined;
}

/** A result's row, below the title of its day if it is that day's first in the list. */
export const HistoryItem = memo(function HistoryItem({
  toolSerial,
  result,
  newerResult,
  olderResult,
}: HistoryItemProps): ReactElement {
  const { formatDay } = useFormatters();
  const isFirst = !newerResult || !isSameDay(newerResult.at, result.at);
  const isLast = !olderResult || !isSameDay(olderResult.at, result.at);
  return (
    <View style={isLast && styles.lastItem}>
      {isFirst && (
        <View style={styles.dayTitle}>
          <SectionHeader title={formatDay(result.at)} />
        </View>
      )}
      <ResultRow toolSerial={toolSerial} result={result} isFirst={isFirst} isLast={isLast} />
    </View>
  );
});

const styles = StyleSheet.create({
  dayTitle: { paddingBottom: 8 },
  lastItem: { paddingBottom: SCREEN_MARGIN },
});
