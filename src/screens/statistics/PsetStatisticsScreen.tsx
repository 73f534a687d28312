import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { QueryContent } from '@/components/common/QueryContent';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { getRevisionKey, isSameRevision } from '@/domain/analysis/revision';
import { usePeriodOverview, useToolHealth } from '@/hooks/useStatistics';
import type { ToolScreenProps } from '@/navigation/routes';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { ExportButton } from './components/ExportButton';
import { FindingDetails } from './components/FindingBanners';
import { NokRundownList } from './components/NokRundownList';
import { RevisionCharts } from './components/RevisionCharts';
import { useStatisticsTexts } from './useStatisticsTexts';

/** One Pset revision: the charts of either quantity, or its NOK rundowns. */
export function PsetStatisticsScreen({ route }: ToolScreenProps<'PsetStatistics'>): ReactElement {
  const { toolSerial, period, initialTab } = route.params;
  const revisionKey = getRevisionKey(route.params);
  const { t } = useTranslation('statistics');
  const { formatPeriod, formatPset } = useStatisticsTexts();
  const [tab, setTab] = useState(initialTab);
  const overviewQuery = usePeriodOverview(toolSerial, period);
  const overview = overviewQuery.data;
  const revision = overview?.revisions.find(other => isSameRevision(other, revisionKey));
  const finding = useToolHealth(toolSerial).data?.findings.find(other =>
    isSameRevision(other.revision, revisionKey),
  );
  const findingBanner = finding && <FindingDetails finding={finding} />;

  function renderTab(): ReactElement {
    if (!overview || !revision) {
      // At midnight the period moves on, which can leave it without this revision.
      return (
        <ScreenScrollView>
          <QueryContent query={overviewQuery}>
            {() => <Banner tone="info" title={t('empty.noResultsInPeriod.title')} />}
          </QueryContent>
        </ScreenScrollView>
      );
    }
    return tab === 'nok' ? (
      <NokRundownList scope={overview.scope} revision={revision} header={findingBanner} />
    ) : (
      <ScreenScrollView>
        {findingBanner}
        <RevisionCharts
          isControlChartFirst
          scope={overview.scope}
          revision={revision}
          quantity={tab}
          onsetAt={finding?.beforeOnset ? finding.onsetAt : null}
        />
      </ScreenScrollView>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={revision ? formatPset(revision) : t('title')}
          subtitle={formatPeriod(period)}
          action={<ExportButton overview={overview} revisionKey={revisionKey} />}
        />
      }
    >
      <View style={styles.tabs}>
        <SegmentedControl<typeof tab>
          label={t('tabs')}
          options={[
            { value: 'torque', label: t('torqueTab') },
            { value: 'angle', label: t('angleTab') },
            { value: 'nok', label: t('nokTab') },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {renderTab()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
