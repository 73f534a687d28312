import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { QueryContent } from '@/components/common/QueryContent';
import type { Revision } from '@/domain/analysis/revision';
import type { MeasuredQuantity } from '@/domain/results/limits';
import { useRevisionAnalysis } from '@/hooks/useStatistics';
import type { StatisticsScope } from '@/services/StatisticsService';

import { ControlChartCard } from './ControlChartCard';
import { DistributionCard } from './DistributionCard';

interface RevisionChartsProps {
  scope: StatisticsScope;
  revision: Revision;
  quantity: MeasuredQuantity;
  /** The start of a finding, which the control chart marks if it is within `scope`. */
  onsetAt?: number | null;
  isControlChartFirst?: boolean;
}

export const RevisionCharts = memo(function RevisionCharts({
  scope,
  revision,
  quantity,
  onsetAt = null,
  isControlChartFirst = false,
}: RevisionChartsProps): ReactElement {
  const { t } = useTranslation('statistics');
  const analysisQuery = useRevisionAnalysis(scope, revision, quantity);
  const isOnsetInScope = onsetAt !== null && onsetAt >= scope.startAt && onsetAt < scope.endAt;

  return (
    <QueryContent query={analysisQuery}>
      {({ sample, excludedCount, times, calibrationTimes }) => {
        if (!sample) {
          const message = t('distribution.excluded', { count: excludedCount });
          return <Banner tone="info" title={t('distribution.noSample')} message={message} />;
        }
        const distributionCard = (
          <DistributionCard revision={revision} sample={sample} excludedCount={excludedCount} />
        );
        return (
          <>
            {!isControlChartFirst && distributionCard}
            <ControlChartCard
              sample={sample}
              times={times}
              calibrationTimes={calibrationTimes}
              onsetAt={isOnsetInScope ? onsetAt : null}
            />
            {isControlChartFirst && distributionCard}
          </>
        );
      }}
    </QueryContent>
  );
});
