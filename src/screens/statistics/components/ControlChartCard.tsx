import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Tag } from '@/components/common/Tag';
import { MIN_RUN_LENGTH } from '@/domain/analysis/controlChart';
import {
  frameControlChart,
  MIN_CONTROL_CHART_COUNT,
  type SampleAnalysis,
} from '@/domain/analysis/sampleAnalysis';
import { useFormatters } from '@/hooks/useFormatters';
import { useResultTexts } from '@/hooks/useResultTexts';
import { useStatisticsTexts } from '@/screens/statistics/useStatisticsTexts';
import type { ColorName } from '@/theme/palettes';

import { type ChartEvent, IndividualsChart, SIGNAL_MARKERS } from './IndividualsChart';

interface ControlChartCardProps {
  sample: SampleAnalysis;
  times: number[];
  calibrationTimes: number[];
  onsetAt: number | null;
}

export function ControlChartCard({
  sample,
  times,
  calibrationTimes,
  onsetAt,
}: ControlChartCardProps): ReactElement {
  const { t } = useTranslation('statistics', { keyPrefix: 'controlChart' });
  const { formatDateTime } = useFormatters();
  const { formatMeasurement } = useResultTexts();
  const { formatWeekdayAndDate } = useStatisticsTexts();
  const { controlChart: chart, quantity } = sample;

  if (!chart) {
    return (
      <Card>
        <SectionHeader title={t(`title.${quantity}`)} />
        <AppText color="secondaryText">
          {t('tooFewResults', { minCount: MIN_CONTROL_CHART_COUNT })}
        </AppText>
      </Card>
    );
  }

  const hasSignals = chart.beyondLimitCount + chart.runCount > 0;
  const limitTexts = {
    lower: formatMeasurement(quantity, chart.lowerControlLimit),
    center: formatMeasurement(quantity, chart.centerLine),
    upper: formatMeasurement(quantity, chart.upperControlLimit),
  };
  const [low, high] = frameControlChart(sample, chart);
  const psetLimits = (['max', 'min'] as const).flatMap(name => {
    const value = sample.limits[name];
    return value !== null && value >= low && value <= high ? { name, value } : [];
  });
  const hasOverflow = chart.points.some(({ value }) => value < low || value > high);
  const events = calibrationTimes.map<ChartEvent>(at => ({
    at,
    color: 'ok',
    label: t('calibration', { time: formatDateTime(at) }),
  }));
  if (onsetAt !== null) {
    const label = t('onset', { day: formatWeekdayAndDate(onsetAt) });
    events.unshift({ at: onsetAt, color: 'text', label });
  }

  return (
    <Card>
      <SectionHeader
        title={t(`title.${quantity}`)}
        trailing={
          hasSignals ? (
            <Tag tone="warning" icon="alert-outline" label={t('unstable')} />
          ) : (
            <Tag tone="ok" icon="check-bold" label={t('stable')} />
          )
        }
      />
      <IndividualsChart
        quantity={quantity}
        yDomain={[low, high]}
        limitValues={psetLimits.map(limit => limit.value)}
        chart={chart}
        times={times}
        events={events}
        summary={t('summary', limitTexts)}
      />
      <View style={styles.legend}>
        {events.map(({ at, color, label }) => (
          <LegendRow key={at} icon="flag-triangle" color={color} label={label} />
        ))}
        {psetLimits.map(({ name, value }) => (
          <LegendRow
            key={name}
            icon="dots-horizontal"
            color="nok"
            label={t(`psetLimit.${name}`, { value: formatMeasurement(quantity, value) })}
          />
        ))}
        <LegendRow icon="square-rounded" color="infoTint" label={t('controlLimits', limitTexts)} />
        <LegendRow
          icon="circle-medium"
          color={SIGNAL_MARKERS.beyondLimit.color}
          label={t('beyondLimit', { count: chart.beyondLimitCount })}
        />
        <LegendRow
          icon="square-medium"
          color={SIGNAL_MARKERS.run.color}
          label={t('runs', { count: chart.runCount, length: MIN_RUN_LENGTH })}
        />
      </View>
      {hasSignals && (
        <AppText variant="caption" color="secondaryText">
          {[t('chance'), hasOverflow && t('overflow')].filter(Boolean).join(' ')}
        </AppText>
      )}
    </Card>
  );
}

interface LegendRowProps {
  icon: IconName;
  color: ColorName;
  label: string;
}

function LegendRow({ icon, color, label }: LegendRowProps): ReactElement {
  return (
    <View style={styles.legendRow}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="detail" style={styles.legendLabel}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 4 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendLabel: { flex: 1 },
});
