import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import type { Outcome } from '@/domain/result';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { TEXT_VARIANTS } from '@/theme/typography';
import { createStylesHook, usePalette } from '@/theme/usePalette';

// The chart's values count sections. The two middle ones are the limit band, so that the band
// keeps its size and position whatever the results are.
const SECTION_COUNT = 4;
const SECTION_HEIGHT = 30;
const BAND_RANGE = [1, 3];
/** A far outlier is drawn this many sections from the chart's edge. */
const OUTLIER_INSET = 0.25;
const AXIS_WIDTH = 36;
const EDGE_SPACING = 6;
/** With fewer intervals than this, the line does not stretch to the full width. */
const MIN_INTERVAL_COUNT = 10;

interface TrendChartProps {
  /** Oldest first. */
  points: { value: number; outcome: Outcome }[];
  min: number;
  max: number;
  formatLimit(value: number): string;
}

/** A line over its limit band. Each NOK and the latest point have a marker. */
export function TrendChart({ points, min, max, formatLimit }: TrendChartProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { width, onLayout } = useLayoutWidth();
  const plotWidth = width - AXIS_WIDTH;
  const scaleValue = scaleLinear([min, max], BAND_RANGE);
  const data = points.map(({ value, outcome }, index) => ({
    value: Math.min(Math.max(scaleValue(value), OUTLIER_INSET), SECTION_COUNT - OUTLIER_INSET),
    dataPointColor: palette[outcome],
    hideDataPoint: outcome === 'ok' && index < points.length - 1,
  }));

  return (
    <View aria-hidden onLayout={onLayout} style={styles.chart}>
      <View style={styles.band} />
      {width > 0 && (
        <LineChart
          disableScroll
          allowFontScaling={false}
          animationDuration={0}
          data={data}
          width={plotWidth}
          height={SECTION_COUNT * SECTION_HEIGHT}
          maxValue={SECTION_COUNT}
          noOfSections={SECTION_COUNT}
          initialSpacing={EDGE_SPACING}
          endSpacing={0}
          spacing={(plotWidth - 2 * EDGE_SPACING) / Math.max(points.length - 1, MIN_INTERVAL_COUNT)}
          color={palette.text}
          thickness={1.75}
          dataPointsRadius={4}
          rulesColor={palette.strongBorder}
          rulesConfigArray={[{}, { dashWidth: 1 }, {}, { rulesColor: palette.surface }]}
          dashGap={3}
          xAxisThickness={0}
          xAxisLabelsHeight={0}
          yAxisThickness={0}
          yAxisExtraHeight={0}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisLabelTexts={[' ', ...[min, (min + max) / 2, max].map(formatLimit), ' ']}
          yAxisTextStyle={styles.label}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  chart: { height: SECTION_COUNT * SECTION_HEIGHT, marginVertical: -10, pointerEvents: 'none' },
  band: {
    ...StyleSheet.absoluteFill,
    left: AXIS_WIDTH,
    marginVertical: SECTION_HEIGHT,
    backgroundColor: palette.okTint,
  },
  label: { ...TEXT_VARIANTS.chartLabel, color: palette.secondaryText },
}));
