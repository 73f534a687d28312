import type { ReactElement } from 'react';
import { G, Line } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';

import type { Plot } from './ChartFrame';
import { ChartLabel } from './ChartLabel';

interface AxisProps {
  plot: Plot;
  /** Data values, such as those of `plot.scaleY.ticks(4)`. */
  ticks: number[];
  formatTick(value: number): string;
}

/** Labels below the plot. */
export function XAxis({ plot, ticks, formatTick }: AxisProps): ReactElement[] {
  return ticks.map(tick => (
    <ChartLabel key={tick} x={plot.scaleX(tick)} y={plot.bottom + 14}>
      {formatTick(tick)}
    </ChartLabel>
  ));
}

/** Labels left of the plot, each with its grid line. */
export function YAxis({ plot, ticks, formatTick }: AxisProps): ReactElement[] {
  const palette = usePalette();
  return ticks.map(tick => {
    const y = plot.scaleY(tick);
    return (
      <G key={tick}>
        <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={palette.border} />
        <ChartLabel x={plot.left - 6} y={y} anchor="end">
          {formatTick(tick)}
        </ChartLabel>
      </G>
    );
  });
}
