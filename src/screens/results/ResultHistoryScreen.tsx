import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { QueryContent } from '@/components/common/QueryContent';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenList } from '@/components/layout/ScreenList';
import { formatResultKey, type Outcome } from '@/domain/result';
import { useResultHistory } from '@/hooks/useResults';
import { useToolRecord } from '@/hooks/useTools';
import type { ToolScreenProps } from '@/navigation/routes';
import { useToolIfConnected } from '@/stores/useConnectionStore';

import { HistoryItem } from './components/HistoryItem';
import { RecordingNotice } from './components/RecordingNotice';
import { ResultExportButton } from './components/ResultExportButton';
import { LossRecordBanner } from './components/ResultLossBanners';

export function ResultHistoryScreen({ route }: ToolScreenProps<'ResultHistory'>): ReactElement {
  const { toolSerial } = route.params;
  const { t } = useTranslation('results');
  const [outcome, setOutcome] = useState<Outcome>();
  const toolName = useToolRecord(toolSerial)?.name ?? toolSerial;
  const isConnected = useToolIfConnected()?.info.serial === toolSerial;
  const filter = { toolSerial, outcome };
  const history = useResultHistory(filter);
  const results = history.data ?? [];

  const emptyState = (
    <EmptyState icon="history" {...t(`history.empty.${outcome ?? 'all'}`, { returnObjects: true })}>
      {outcome && <Button label={t('history.showAll')} onPress={() => setOutcome(undefined)} />}
    </EmptyState>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('history.title')} subtitle={toolName} />}
      footer={
        <ActionBar>
          <ResultExportButton filter={filter} isDisabled={results.length === 0} />
        </ActionBar>
      }
    >
      <ScreenList
        data={results}
        keyExtractor={formatResultKey}
        renderItem={({ item, index }) => (
          <HistoryItem
            toolSerial={toolSerial}
            result={item}
            newerResult={results[index - 1]}
            olderResult={results[index + 1]}
          />
        )}
        onEndReached={() => history.hasNextPage && history.fetchNextPage()}
        header={
          <>
            <SegmentedControl<Outcome | undefined>
              label={t('history.filter')}
              options={[
                { value: undefined, label: t('history.all') },
                { value: 'ok', label: t('outcome.ok') },
                { value: 'nok', label: t('outcome.nok') },
              ]}
              value={outcome}
              onChange={setOutcome}
            />
            <LossRecordBanner toolSerial={toolSerial} />
            {isConnected && <RecordingNotice />}
          </>
        }
        ListEmptyComponent={<QueryContent query={history}>{() => emptyState}</QueryContent>}
        ListFooterComponent={
          history.error && results.length > 0 ? (
            <ErrorState error={history.error} onRetry={history.refetch} />
          ) : undefined
        }
      />
    </Screen>
  );
}
