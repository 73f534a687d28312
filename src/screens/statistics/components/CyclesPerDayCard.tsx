import { scaleLinear } from 'd3-scale';
import { isToday } from 'date-fns/isToday';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { DayCounts } from '@/domain/analysis/totals';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useStatisticsTexts } from '@/screens/statistics/useStatisticsTexts';
import { TEXT_VARIANTS } from '@/theme/typography';
import { createStylesHook, usePalette } from '@/theme/usePalette';

const DAYS_PER_WEEK = 7;
/** A date below an earlier bar would be cut off at the chart's edge. */
const FIRST_LABEL_INDEX = 3;
const PLOT_HEIGHT = 80;
const LABEL_HEIGHT = 20;
const LABEL_WIDTH = 60;
const AXIS_WIDTH = 44;
/** The library reserves this width for a hidden axis. The same on the right centres the bars. */
const HIDDEN_AXIS_WIDTH = 10;
const BAR_WIDTH_SHARE = 0.66;
const SECTION_COUNT = 2;

export const CyclesPerDayCard = memo(function CyclesPerDayCard({
  days,
}: {
  days: DayCounts[];
}): ReactElement {
  const { t } = useTranslation('statistics');
  const styles = useStyles();
  const { formatWeekdayAndDate } = useStatisticsTexts();
  const { width, onLayout } = useLayoutWidth();
  const dayTexts = days.map(({ startAt, cycleCount }) =>
    t('cyclesPerDay.day', { day: formatWeekdayAndDate(startAt), cycleCount }),
  );

  return (
    <Card>
      <SectionHeader title={t('cyclesPerDay.title')} trailing={t('allPsets')} />
      <View
        accessible
        role="img"
        aria-label={t('cyclesPerDay.summary', { days: dayTexts.join(' ') })}
        onLayout={onLayout}
        style={styles.chart}
      >
        {width > 0 && <DayBars days={days} width={width} />}
      </View>
    </Card>
  );
});

/** A week has a count above each bar. More days share an axis, and every seventh has a date. */
function DayBars({ days, width }: { days: DayCounts[]; width: number }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { formatMonthAndDay, formatNumber, formatWeekday } = useFormatters();
  const isWeek = days.length <= DAYS_PER_WEEK;
  const isCurrentWeek = isWeek && days.some(day => isToday(day.startAt));
  const formatDay = isCurrentWeek ? formatWeekday : formatMonthAndDay;
  const plotWidth = width - (isWeek ? 2 * HIDDEN_AXIS_WIDTH : AXIS_WIDTH);
  const dayWidth = plotWidth / days.length;
  const spacing = (1 - BAR_WIDTH_SHARE) * dayWidth;
  const maxCount = Math.max(1, ...days.map(day => day.cycleCount));
  const [, sectionSize = 1] = scaleLinear()
    .domain([0, Math.ceil(maxCount / SECTION_COUNT)])
    .nice()
    .domain();

  function renderLabel(text: string): ReactElement {
    return (
      <View style={styles.label}>
        <AppText allowFontScaling={false} variant="chartLabel" color="secondaryText" align="center">
          {text}
        </AppText>
      </View>
    );
  }

  const bars = days.map(({ startAt, cycleCount }, index): barDataItem => ({
    value: cycleCount,
    frontColor: isToday(startAt) ? palette.text : palette.strongBorder,
    topLabelComponent: () => isWeek && renderLabel(formatNumber(cycleCount)),
    labelComponent: () =>
      (isWeek || index % DAYS_PER_WEEK === FIRST_LABEL_INDEX) && renderLabel(formatDay(startAt)),
  }));

  return (
    <BarChart
      disableScroll
      disablePress
      allowFontScaling={false}
      data={bars}
      width={plotWidth}
      height={PLOT_HEIGHT}
      maxValue={SECTION_COUNT * sectionSize}
      noOfSections={SECTION_COUNT}
      barWidth={dayWidth - spacing}
      barBorderRadius={isWeek ? 5 : 2}
      minHeight={2}
      spacing={spacing}
      initialSpacing={spacing / 2}
      endSpacing={0}
      hideRules={isWeek}
      rulesType="solid"
      rulesColor={palette.border}
      hideYAxisText={isWeek}
      xAxisThickness={0}
      yAxisThickness={0}
      yAxisExtraHeight={LABEL_HEIGHT}
      yAxisLabelWidth={isWeek ? HIDDEN_AXIS_WIDTH : AXIS_WIDTH}
      yAxisTextStyle={styles.axisLabel}
      formatYLabel={label => formatNumber(Number(label))}
    />
  );
}

const useStyles = createStylesHook(palette => ({
  chart: { height: PLOT_HEIGHT + 2 * LABEL_HEIGHT, pointerEvents: 'none' },
  label: { width: LABEL_WIDTH, alignSelf: 'center', paddingVertical: 2 },
  axisLabel: { ...TEXT_VARIANTS.chartLabel, color: palette.secondaryText },
}));
