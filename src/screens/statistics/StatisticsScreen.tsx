import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { RecordingNotice } from '@/components/result/RecordingNotice';
import { LossRecordBanner } from '@/components/result/ResultLossBanners';
import type { RevisionKey } from '@/domain/analysis/revision';
import { selectRevision } from '@/domain/analysis/totals';
import type { Period } from '@/domain/period';
import type { MeasuredQuantity } from '@/domain/results/limits';
import { usePeriodOverview, useToolHealth } from '@/hooks/useStatistics';
import { useToolRecord } from '@/hooks/useTools';
import type { ToolScreenProps } from '@/navigation/routes';
import type { PeriodOverview } from '@/services/StatisticsService';
import { useToolIfConnected } from '@/stores/useConnectionStore';

import { CountersCard } from './components/CountersCard';
import { CyclesPerDayCard } from './components/CyclesPerDayCard';
import { EmptyPeriod } from './components/EmptyPeriod';
import { ExportButton } from './components/ExportButton';
import { FindingLinks } from './components/FindingBanners';
import { NokReasonsCard } from './components/NokReasonsCard';
import { OutcomesByPsetCard } from './components/OutcomesByPsetCard';
import { PeriodChips } from './components/PeriodChips';
import { RevisionCharts } from './components/RevisionCharts';
import { SampleChips } from './components/SampleChips';
import { ServiceCard } from './components/ServiceCard';

export function StatisticsScreen({
  navigation,
  route,
}: ToolScreenProps<'Statistics'>): ReactElement {
  const { toolSerial } = route.params;
  const { t } = useTranslation('statistics');
  const [period, setPeriod] = useState<Period>('last7Days');
  const [preferredKey, setPreferredKey] = useState<RevisionKey | null>(null);
  const [quantity, setQuantity] = useState<MeasuredQuantity>('torque');
  const toolRecord = useToolRecord(toolSerial);
  const connectedTool = useToolIfConnected();
  const tool = connectedTool?.info.serial === toolSerial ? connectedTool : null;
  const overviewQuery = usePeriodOverview(toolSerial, period);
  const healthQuery = useToolHealth(toolSerial);
  // A failed health query must show as an error, since no finding would mean that all is well.
  const contentQuery = {
    data: healthQuery.data && overviewQuery.data,
    error: overviewQuery.error ?? healthQuery.error,
    refetch: () => Promise.all([overviewQuery.refetch(), healthQuery.refetch()]),
  };

  function openRevision(
    { psetSlot, psetRevision }: RevisionKey,
    initialTab: MeasuredQuantity | 'nok' = quantity,
  ): void {
    navigation.navigate('PsetStatistics', {
      toolSerial,
      psetSlot,
      psetRevision,
      period,
      initialTab,
    });
  }

  function renderOverview({
    scope,
    revisions,
    days,
    latestResultAt,
  }: PeriodOverview): ReactElement {
    const revision = selectRevision(revisions, preferredKey);
    if (!revision) {
      return <EmptyPeriod latestResultAt={latestResultAt} onChangePeriod={setPeriod} />;
    }
    return (
      <>
        <SampleChips
          revisions={revisions}
          revision={revision}
          quantity={quantity}
          onChangeRevision={setPreferredKey}
          onChangeQuantity={setQuantity}
        />
        <RevisionCharts scope={scope} revision={revision} quantity={quantity} />
        <NokReasonsCard revision={revision} onShowRundowns={() => openRevision(revision, 'nok')} />
        <CyclesPerDayCard days={days} />
        <OutcomesByPsetCard revisions={revisions} onOpenRevision={openRevision} />
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={toolRecord?.name ?? toolSerial}
          action={<ExportButton overview={overviewQuery.data} />}
        />
      }
    >
      <ScreenScrollView>
        <CountersCard toolRecord={toolRecord} periodCounts={overviewQuery.data} />
        {tool && <RecordingNotice />}
        <FindingLinks toolSerial={toolSerial} findings={healthQuery.data?.findings ?? []} />
        <PeriodChips period={period} onChange={setPeriod} />
        <QueryContent query={contentQuery}>{renderOverview}</QueryContent>
        <LossRecordBanner toolSerial={toolSerial} />
        <ServiceCard tool={tool} />
      </ScreenScrollView>
    </Screen>
  );
}
