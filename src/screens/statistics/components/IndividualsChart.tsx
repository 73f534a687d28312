import { line } from 'd3-shape';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { Line, Path, Rect } from 'react-native-svg';

import { YAxis } from '@/components/charts/ChartAxes';
import { ChartFrame, type Plot } from '@/components/charts/ChartFrame';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { useQuantityAxis } from '@/components/charts/useQuantityAxis';
import type { ControlChart, ControlPoint } from '@/domain/analysis/controlChart';
import type { ValueRange } from '@/domain/analysis/histogram';
import type { MeasuredQuantity } from '@/domain/results/limits';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

export const SIGNAL_MARKERS = {
  run: { color: 'violet', lineCap: 'square', size: 3.5 },
  beyondLimit: { color: 'warningFill', lineCap: 'round', size: 7 },
} as const;

/** Drawn as a flag before the first rundown that followed it. */
export interface ChartEvent {
  at: number;
  color: ColorName;
  label: string;
}

interface IndividualsChartProps {
  quantity: MeasuredQuantity;
  yDomain: ValueRange;
  /** The Pset's limits that lie within `yDomain`. */
  limitValues: number[];
  chart: ControlChart;
  /** The time of each value of the whole sample. */
  times: number[];
  events: ChartEvent[];
  summary: string;
}

type LayerProps<Name extends keyof IndividualsChartProps> = Pick<IndividualsChartProps, Name> & {
  plot: Plot;
};

export function IndividualsChart({
  quantity,
  yDomain,
  limitValues,
  chart,
  times,
  events,
  summary,
}: IndividualsChartProps): ReactElement {
  const palette = usePalette();
  const { listTicks, formatTick } = useQuantityAxis(quantity);

  return (
    <ChartFrame
      summary={summary}
      height={180}
      xDomain={[-0.5, times.length - 0.5]}
      yDomain={yDomain}
    >
      {plot => (
        <>
          <Rect
            x={plot.left}
            y={plot.scaleY(chart.upperControlLimit)}
            width={plot.right - plot.left}
            height={plot.scaleY(chart.lowerControlLimit) - plot.scaleY(chart.upperControlLimit)}
            fill={palette.infoTint}
          />
          <YAxis plot={plot} ticks={listTicks(yDomain)} formatTick={formatTick} />
          <Series plot={plot} chart={chart} />
          {limitValues.map(value => (
            <Line
              key={value}
              x1={plot.left}
              x2={plot.right}
              y1={plot.scaleY(value)}
              y2={plot.scaleY(value)}
              stroke={palette.nok}
              strokeWidth={1.25}
              strokeDasharray="4 3"
            />
          ))}
          <EventFlags plot={plot} times={times} events={events} />
          <TimeLabels plot={plot} times={times} events={events} />
        </>
      )}
    </ChartFrame>
  );
}

function Series({ plot, chart }: LayerProps<'chart'>): ReactElement {
  const palette = usePalette();
  // A far outlier is drawn at the edge.
  const scaleY = plot.scaleY.copy().clamp(true);
  const createPath = line<ControlPoint>(
    point => plot.scaleX(point.index),
    point => scaleY(point.value),
  );
  const centerY = scaleY(chart.centerLine);

  return (
    <>
      <Path
        d={createPath(chart.points) ?? ''}
        fill="none"
        stroke={palette.secondaryText}
        strokeLinejoin="round"
      />
      <Line
        x1={plot.left}
        x2={plot.right}
        y1={centerY}
        y2={centerY}
        stroke={palette.info}
        strokeWidth={1.25}
      />
      {(['run', 'beyondLimit'] as const).map(signal => (
        // Line caps on very short segments draw hundreds of markers as one native view.
        <Path
          key={signal}
          d={chart.points
            .filter(point => point.signal === signal)
            .map(point => `M${plot.scaleX(point.index)} ${scaleY(point.value)}h0.1`)
            .join('')}
          stroke={palette[SIGNAL_MARKERS[signal].color]}
          strokeLinecap={SIGNAL_MARKERS[signal].lineCap}
          strokeWidth={SIGNAL_MARKERS[signal].size}
        />
      ))}
    </>
  );
}

function EventFlags({ plot, times, events }: LayerProps<'times' | 'events'>): ReactElement[] {
  const palette = usePalette();

  return events.map(({ at, color }) => {
    const x = plot.scaleX(findNextIndex(times, at) - 0.5);
    const path = `M${x} ${plot.bottom}V1l7 4l-7 4z`;
    return (
      <Path key={at} d={path} fill={palette[color]} stroke={palette[color]} strokeWidth={1.25} />
    );
  });
}

/** The middle label moves to a nearby flag, since it would be read as that flag's date. */
function TimeLabels({ plot, times, events }: LayerProps<'times' | 'events'>): ReactElement[] {
  const { formatMonthAndDay, formatTime } = useFormatters();
  const formatLabel = isSameDay(times[0] ?? 0, times.at(-1) ?? 0) ? formatTime : formatMonthAndDay;
  const middleIndex = Math.floor(times.length / 2);
  const flagIndex = events
    .map(event => findNextIndex(times, event.at))
    .find(index => Math.abs(index - middleIndex) < times.length / 5);
  const labels = [
    { index: 0, anchor: 'start' },
    { index: flagIndex ?? middleIndex, anchor: 'middle' },
    { index: times.length - 1, anchor: 'end' },
  ] as const;

  return labels.map(({ index, anchor }) => (
    <ChartLabel key={anchor} x={plot.scaleX(index)} y={plot.bottom + 14} anchor={anchor}>
      {formatLabel(times[index] ?? 0)}
    </ChartLabel>
  ));
}

/** The index of the first rundown from `at` on, or `times.length` if there is none. */
function findNextIndex(times: number[], at: number): number {
  return times.findLastIndex(time => time < at) + 1;
}
