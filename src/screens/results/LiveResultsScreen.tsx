import { isToday } from 'date-fns/isToday';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ScreenList } from '@/components/layout/ScreenList';
import { RecordingNotice } from '@/components/result/RecordingNotice';
import { ResultRow } from '@/components/result/ResultRow';
import { formatResultKey, type Result } from '@/domain/result';
import { findToolPset } from '@/domain/tool';
import { useConnectedTool } from '@/stores/useConnectionStore';
import { useLiveResultsStore } from '@/stores/useLiveResultsStore';

import { LiveListHeader } from './components/LiveListHeader';
import { LiveNotices } from './components/LiveNotices';
import { LivePlaceholder } from './components/LivePlaceholder';
import { LiveReadout } from './components/LiveReadout';
import { LiveResultsLayout } from './components/LiveResultsLayout';
import { PausedBanner } from './components/PausedBanner';
import { ResultExportButton } from './components/ResultExportButton';
import { TrendCard } from './components/TrendCard';
import { useLiveMonitoring } from './useLiveMonitoring';

export function LiveResultsScreen(): ReactElement {
  const { t } = useTranslation('results');
  const tool = useConnectedTool();
  const [pausedResults, setPausedResults] = useState<Result[] | null>(null);
  const results = useLiveResultsStore(state => pausedResults ?? state.results);
  const isPaused = pausedResults !== null;
  useLiveMonitoring(isPaused);

  const [latestResult] = results;
  const toolSerial = tool.info.serial;
  const activePset = findToolPset(tool, tool.status.activeSlot);

  return (
    <LiveResultsLayout
      subtitle={
        activePset ? t('pset', { slot: activePset.slot, name: activePset.pset.name }) : undefined
      }
      pauseButton={
        <Button
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'live.resume' : 'live.pause')}
          isDisabled={!latestResult}
          onPress={() => setPausedResults(isPaused ? null : results)}
        />
      }
      exportButton={<ResultExportButton filter={{ toolSerial }} isDisabled={!latestResult} />}
    >
      {isPaused && latestResult && <PausedBanner shownKey={latestResult} />}
      <ScreenList
        data={results}
        // Each new result moves every mounted row, so few are kept off screen.
        windowSize={3}
        keyExtractor={formatResultKey}
        renderItem={({ item, index }) => (
          <ResultRow
            toolSerial={toolSerial}
            result={item}
            showsDay={!isToday(item.at)}
            isFirst={index === 0}
            isLast={index === results.length - 1}
          />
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
    </LiveResultsLayout>
  );
}
