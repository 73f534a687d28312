import { line } from 'd3-shape';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Line, Path, Rect } from 'react-native-svg';

import { YAxis } from '@/components/charts/ChartAxes';
import { ChartFrame, type Plot } from '@/components/charts/ChartFrame';
import { ChartLabel } from '@/components/charts/ChartLabel';
import type { ControlChart, ControlPoint } from '@/domain/analysis/controlChart';
import { frameControlChart, type SampleAnalysis } from '@/domain/analysis/sampleAnalysis';
import { useFormatters } from '@/hooks/useFormatters';
import { useQuantityAxis } from '@/screens/statistics/useQuantityAxis';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

export const SIGNAL_MARKERS = {
  run: { color: 'violet', lineCap: 'square', size: 3.5 },
  beyondLimit: { color: 'warningFill', lineCap: 'round', size: 7 },
} as const;

const TIME_LABELS = [
  { share: 0, anchor: 'start' },
  { share: 0.5, anchor: 'middle' },
  { share: 1, anchor: 'end' },
] as const;

/** Drawn as a flag before the first rundown that followed it. */
export interface ChartEvent {
  at: number;
  color: ColorName;
  label: string;
}

interface IndividualsChartProps {
  sample: SampleAnalysis;
  chart: ControlChart;
  /** The time of each value of `sample`. */
  times: number[];
  events: ChartEvent[];
  summary: string;
}

type LayerProps<Name extends keyof IndividualsChartProps> = Pick<IndividualsChartProps, Name> & {
  plot: Plot;
};

export function IndividualsChart({
  sample,
  chart,
  times,
  events,
  summary,
}: IndividualsChartProps): ReactElement {
  const palette = usePalette();
  const { listTicks, formatTick } = useQuantityAxis(sample.quantity);
  const yDomain = frameControlChart(sample, chart);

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
          <PsetLimits plot={plot} sample={sample} />
          <EventFlags plot={plot} times={times} events={events} />
          <TimeLabels plot={plot} times={times} />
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

/** Only a limit that the values come close to is within the plot. */
function PsetLimits({ plot, sample }: LayerProps<'sample'>): ReactElement[] {
  const { t } = useTranslation('results');
  const palette = usePalette();
  const { formatTick } = useQuantityAxis(sample.quantity);

  return (['min', 'max'] as const).flatMap(name => {
    const value = sample.limits[name];
    const y = plot.scaleY(value ?? 0);
    if (value === null || y < plot.top || y > plot.bottom) {
      return [];
    }
    return (
      <G key={name}>
        <Line
          x1={plot.left}
          x2={plot.right}
          y1={y}
          y2={y}
          stroke={palette.nok}
          strokeWidth={1.25}
          strokeDasharray="4 3"
        />
        <ChartLabel x={plot.left + 2} y={name === 'max' ? y + 9 : y - 9} anchor="start" color="nok">
          {t(`limit.${name}`, { value: formatTick(value) })}
        </ChartLabel>
      </G>
    );
  });
}

function EventFlags({ plot, times, events }: LayerProps<'times' | 'events'>): ReactElement[] {
  const palette = usePalette();

  return events.map(({ at, color }) => {
    const x = plot.scaleX(times.findLastIndex(time => time < at) + 0.5);
    const path = `M${x} ${plot.bottom}V1l7 4l-7 4z`;
    return (
      <Path key={at} d={path} fill={palette[color]} stroke={palette[color]} strokeWidth={1.25} />
    );
  });
}

function TimeLabels({ plot, times }: LayerProps<'times'>): ReactElement[] {
  const { formatMonthAndDay, formatTime } = useFormatters();
  const isSingleDay = isSameDay(times[0] ?? 0, times.at(-1) ?? 0);
  const formatLabel = isSingleDay ? formatTime : formatMonthAndDay;

  return TIME_LABELS.map(({ share, anchor }) => {
    const index = Math.round(share * (times.length - 1));
    return (
      <ChartLabel key={anchor} x={plot.scaleX(index)} y={plot.bottom + 14} anchor={anchor}>
        {formatLabel(times[index] ?? 0)}
      </ChartLabel>
    );
  });
}
