import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';

import type { Plot } from '@/components/charts/ChartFrame';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { ChartMarker } from '@/components/charts/ChartMarker';
import { type CurveSample, getOutcome, type Result } from '@/domain/result';
import type { CurveView } from '@/domain/results/curve';
import { useFormatters } from '@/hooks/useFormatters';
import { usePalette } from '@/theme/usePalette';

const LABEL_OFFSET = 10;
/** The width that the threshold's label needs, in dp. */
const LABEL_WIDTH = 105;

interface LayerProps {
  plot: Plot;
  view: CurveView;
  result: Result;
}

export function LimitWindow({ plot, view, result }: LayerProps): ReactElement {
  const palette = usePalette();
  const { torqueMin, torqueMax } = result.limits;
  const [left, right] = [plot.scaleX(view.windowRange[0]), plot.scaleX(view.windowRange[1])];
  const top = torqueMax === null ? plot.top : plot.scaleY(torqueMax);
  const bottom = Math.min(plot.scaleY(torqueMin ?? 0), plot.bottom);
  return (
    <Rect
      x={left}
      y={top}
      width={right - left}
      height={bottom - top}
      rx={2}
      fill={palette.ok}
      fillOpacity={0.12}
      stroke={palette.ok}
    />
  );
}

export function CurveLines({ plot, view }: Omit<LayerProps, 'result'>): ReactElement {
  const palette = usePalette();
  const drawLine = line().digits(1);
  const drawArea = area()
    .y0(plot.scaleY(0))
    .y1(([, y]) => y)
    .digits(1);

  function getPoints(samples: CurveSample[]): [number, number][] {
    return samples.map(sample => [plot.scaleX(sample[view.axis]), plot.scaleY(sample.torque)]);
  }

  const points = getPoints(view.samples);
  const referencePath = view.referenceCurves.map(curve => drawLine(getPoints(curve))).join('');
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={drawArea(points) ?? ''} fill={palette.info} fillOpacity={0.1} />
      <Path d={referencePath} stroke={palette.secondaryText} strokeOpacity={0.5} />
      <Path d={drawLine(points) ?? ''} stroke={palette.info} strokeWidth={2} />
    </G>
  );
}

/** Marks the point from which the angle was counted, if the rundown reached it. */
export function ThresholdMarker({ plot, view, result }: LayerProps): ReactElement | null {
  const { t } = useTranslation('results');
  const palette = usePalette();
  const { formatTorque } = useFormatters();
  const { thresholdTorque } = result.limits;

  if (thresholdTorque === null || result.torque < thresholdTorque) {
    return null;
  }
  const x = plot.scaleX(view.originX);
  const y = plot.scaleY(thresholdTorque);
  // The curve rises to the right, so the space on the left is free.
  const fitsOnLeft = x - plot.left > LABEL_WIDTH;
  return (
    <G>
      <Circle cx={x} cy={y} r={4} fill={palette.surface} stroke={palette.info} strokeWidth={2} />
      <ChartLabel
        x={fitsOnLeft ? x - LABEL_OFFSET : x + LABEL_OFFSET}
        y={y - 2}
        anchor={fitsOnLeft ? 'end' : 'start'}
      >
        {t('limit.threshold', { value: formatTorque(thresholdTorque) })}
      </ChartLabel>
    </G>
  );
}

/** Marks the judged values. If the torque fell after its peak, a dashed line leads from the peak. */
export function ResultMarker({ plot, view, result }: LayerProps): ReactElement {
  const palette = usePalette();
  const outcome = getOutcome(result.status);
  const peakX = plot.scaleX(view.judgedTorqueX);
  const x = view.axis === 'angle' ? plot.scaleX(result.angle) : peakX;
  const y = plot.scaleY(result.torque);
  return (
    <G>
      <Line x1={peakX} x2={x} y1={y} y2={y} stroke={palette[outcome]} strokeDasharray="3 3" />
      <ChartMarker x={x} y={y} color={outcome} />
    </G>
  );
}
