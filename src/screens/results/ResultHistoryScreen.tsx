import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { HistoryList } from '@/components/result/HistoryList';
import { RecordingNotice } from '@/components/result/RecordingNotice';
import { LossRecordBanner } from '@/components/result/ResultLossBanners';
import type { Outcome } from '@/domain/result';
import { useResultHistory } from '@/hooks/useResults';
import { useToolRecord } from '@/hooks/useTools';
import type { ToolScreenProps } from '@/navigation/routes';
import { useToolIfConnected } from '@/stores/useConnectionStore';

import { ResultExportButton } from './components/ResultExportButton';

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
      <HistoryList
        toolSerial={toolSerial}
        history={history}
        emptyState={emptyState}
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
      />
    </Screen>
  );
}
