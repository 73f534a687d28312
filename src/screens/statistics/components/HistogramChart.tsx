import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Line, Rect } from 'react-native-svg';

import { XAxis } from '@/components/charts/ChartAxes';
import { ChartFrame, type Plot } from '@/components/charts/ChartFrame';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { useQuantityAxis } from '@/components/charts/useQuantityAxis';
import type { Histogram } from '@/domain/analysis/histogram';
import type { SampleAnalysis } from '@/domain/analysis/sampleAnalysis';
import { usePalette } from '@/theme/usePalette';

/** Keeps a single value visible beside a bar of thousands. */
const MIN_BAR_HEIGHT = 2;
const BAR_GAP = 2;
const HALF_LABEL_WIDTH = 30;
const MIN_LABEL_DISTANCE = 80;

interface LimitLine {
  name: keyof SampleAnalysis['limits'];
  x: number;
}

interface HistogramChartProps {
  sample: SampleAnalysis;
  summary: string;
}

export function HistogramChart({ sample, summary }: HistogramChartProps): ReactElement {
  const palette = usePalette();
  const { listTicks, formatTick } = useQuantityAxis(sample.quantity);
  const { bins, domain } = sample.histogram;

  return (
    <ChartFrame
      summary={summary}
      height={132}
      xDomain={domain}
      yDomain={[0, Math.max(...bins.map(bin => bin.valueCount))]}
      margins={{ left: 12, right: 12, top: 22 }}
    >
      {plot => (
        <>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={plot.bottom}
            y2={plot.bottom}
            stroke={palette.border}
          />
          <Bars plot={plot} bins={bins} />
          <LimitLines plot={plot} sample={sample} />
          <XAxis plot={plot} ticks={listTicks(domain)} formatTick={formatTick} />
        </>
      )}
    </ChartFrame>
  );
}

function Bars({ plot, bins }: { plot: Plot; bins: Histogram['bins'] }): ReactElement[] {
  const palette = usePalette();

  return bins.map(({ start, end, valueCount, outsideCount }) => {
    function renderBar(count: number, fill: string): ReactElement {
      const height = Math.max(plot.bottom - plot.scaleY(count), MIN_BAR_HEIGHT);
      const x = plot.scaleX(start) + BAR_GAP / 2;
      const width = plot.scaleX(end) - plot.scaleX(start) - BAR_GAP;
      return (
        <Rect x={x} y={plot.bottom - height} width={width} height={height} rx={2} fill={fill} />
      );
    }

    return (
      <G key={start}>
        {valueCount > outsideCount && renderBar(valueCount, palette.info)}
        {outsideCount > 0 && renderBar(outsideCount, palette.nok)}
      </G>
    );
  });
}

function LimitLines({ plot, sample }: { plot: Plot; sample: SampleAnalysis }): ReactElement[] {
  const { t } = useTranslation('results');
  const palette = usePalette();
  const { formatTick } = useQuantityAxis(sample.quantity);
  const lines = (['min', 'target', 'max'] as const)
    .flatMap(name => {
      const value = sample.limits[name];
      return value === null ? [] : { name, value, x: plot.scaleX(value) };
    })
    .filter(({ x }) => x >= plot.left && x <= plot.right);

  return lines.map(line => {
    const labelX = findLabelX(line, lines, plot);
    return (
      <G key={line.name}>
        <Line
          x1={line.x}
          x2={line.x}
          y1={plot.top - 4}
          y2={plot.bottom}
          stroke={line.name === 'target' ? palette.text : palette.nok}
          strokeWidth={1.25}
          strokeDasharray="4 3"
        />
        {labelX !== null && (
          <ChartLabel x={labelX} y={7}>
            {t(`limit.${line.name}`, { value: formatTick(line.value) })}
          </ChartLabel>
        )}
      </G>
    );
  });
}

/** Where labels would overlap, the target has none, and the limits move theirs outwards. */
function findLabelX({ name, x }: LimitLine, lines: LimitLine[], plot: Plot): number | null {
  const isCrowded = lines
    .filter(other => other.name !== name && other.name !== 'target')
    .some(other => Math.abs(other.x - x) < MIN_LABEL_DISTANCE);
  if (isCrowded && name === 'target') {
    return null;
  }
  const outwardOffset = name === 'min' ? -HALF_LABEL_WIDTH : HALF_LABEL_WIDTH;
  const labelX = isCrowded ? x + outwardOffset : x;
  const chartWidth = plot.left + plot.right;
  return Math.min(Math.max(labelX, HALF_LABEL_WIDTH), chartWidth - HALF_LABEL_WIDTH);
}
