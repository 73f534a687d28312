import { useIsFocused } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { memo, type ReactElement, useCallback } from 'react';

import { ListCardItem } from '@/components/common/ListCard';
import { ScreenList } from '@/components/layout/ScreenList';
import { RecordingNotice } from '@/components/result/RecordingNotice';
import { ResultRow } from '@/components/result/ResultRow';
import type { ToolPset } from '@/domain/pset';
import { formatResultKey } from '@/domain/result';
import { useFormatters } from '@/hooks/useFormatters';
import { useLiveResults } from '@/hooks/useLiveResults';
import { useResultTexts } from '@/hooks/useResultTexts';

import { LiveListHeader } from './LiveListHeader';
import { LiveNotices } from './LiveNotices';
import { LivePlaceholder } from './LivePlaceholder';
import { LiveReadout } from './LiveReadout';
import { PausedBanner } from './PausedBanner';
import { TrendCard } from './TrendCard';

interface LiveResultListProps {
  toolSerial: string;
  activePset: ToolPset | null;
  isPaused: boolean;
}

/** The part of Live Results that changes with each rundown. */
export const LiveResultList = memo(function LiveResultList({
  toolSerial,
  activePset,
  isPaused,
}: LiveResultListProps): ReactElement {
  const { formatTimeWithSeconds } = useFormatters();
  const { formatDayAndTime } = useResultTexts();
  const results = useLiveResults(useIsFocused() && !isPaused);
  const [latestResult] = results;
  const formatTime = useCallback(
    (at: number) => (isToday(at) ? formatTimeWithSeconds(at) : formatDayAndTime(at)),
    [formatDayAndTime, formatTimeWithSeconds],
  );

  return (
    <>
      {isPaused && latestResult && <PausedBanner shownKey={latestResult} />}
      <ScreenList
        data={results}
        // Each new result moves every mounted row, so few are kept off screen.
        windowSize={3}
        initialNumToRender={6}
        keyExtractor={formatResultKey}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === results.length - 1}>
            <ResultRow toolSerial={toolSerial} result={item} formatTime={formatTime} />
          </ListCardItem>
        )}
        ListEmptyComponent={LivePlaceholder}
        header={
          <>
            {latestResult && (
              <LiveReadout result={latestResult} activePset={activePset} isPaused={isPaused} />
            )}
            <LiveNotices />
            <TrendCard results={results} />
            {latestResult && <LiveListHeader toolSerial={toolSerial} results={results} />}
            <RecordingNotice />
          </>
        }
      />
    </>
  );
});
