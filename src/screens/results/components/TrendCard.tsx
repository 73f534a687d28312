import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { countNokResults, getOutcome, type Result } from '@/domain/result';
import { getMainQuantity, getQuantityLimits } from '@/domain/results/limits';
import { selectTrendResults } from '@/domain/results/liveResults';
import { useFormatters } from '@/hooks/useFormatters';
import { useResultTexts } from '@/hooks/useResultTexts';
import { useThrottledValue } from '@/screens/results/useThrottledValue';

import { TrendChart } from './TrendChart';

const REDRAW_INTERVAL_MS = 1000;

/** The trend of the Pset revision of the first of the newest-first `results`. */
export function TrendCard({ results }: { results: Result[] }): ReactElement {
  // The chart is the slowest part of the screen, so it renders after the readout and the new row.
  return <TrendContent results={useThrottledValue(results, REDRAW_INTERVAL_MS)} />;
}

const TrendContent = memo(function TrendContent({
  results,
}: {
  results: Result[];
}): ReactElement | null {
  const { t } = useTranslation('results');
  const { formatAngle, formatTorque, torqueSymbol } = useFormatters();
  const { formatMeasurement } = useResultTexts();
  const trendResults = selectTrendResults(results);
  const latestResult = trendResults.at(-1);

  if (!latestResult) {
    return null;
  }
  const quantity = getMainQuantity(latestResult.limits);
  const { min, max } = getQuantityLimits(latestResult.limits, quantity);
  const values = trendResults.map(result => result[quantity]);
  const summary = t('trend.summary', {
    total: values.length,
    slot: latestResult.psetSlot,
    lowest: formatMeasurement(quantity, Math.min(...values)),
    highest: formatMeasurement(quantity, Math.max(...values)),
    nokCount: countNokResults(trendResults),
  });

  return (
    <Card>
      <SectionHeader
        title={t(`trend.${quantity}`)}
        trailing={quantity === 'torque' && torqueSymbol}
      />
      <View accessible role="img" aria-label={summary}>
        <TrendChart
          points={trendResults.map(result => ({
            value: result[quantity],
            outcome: getOutcome(result.status),
          }))}
          min={min ?? 0}
          max={max ?? Math.max(...values)}
          formatLimit={quantity === 'angle' ? formatAngle : formatTorque}
        />
      </View>
    </Card>
  );
});
