import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { XAxis, YAxis } from '@/components/charts/ChartAxes';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { useQuantityAxis } from '@/components/charts/useQuantityAxis';
import type { CurveSample, Result } from '@/domain/result';
import { createCurveView, type CurveAxis } from '@/domain/results/curve';
import { useFormatters } from '@/hooks/useFormatters';
import { useResultTexts } from '@/hooks/useResultTexts';

import { CurveLines, LimitWindow, ResultMarker, ThresholdMarker } from './CurveLayers';

const CHART_HEIGHT = 200;
const TORQUE_TICK_COUNT = 5;
const X_TICK_SPACING = 70;

interface CurveChartProps {
  result: Result;
  samples: CurveSample[];
  referenceCurves?: CurveSample[][];
  axis: CurveAxis;
}

export const CurveChart = memo(function CurveChart({
  result,
  samples,
  referenceCurves = [],
  axis,
}: CurveChartProps): ReactElement {
  const { t } = useTranslation('results');
  const { formatAngle, formatNumber } = useFormatters();
  const { formatMeasurement } = useResultTexts();
  const torqueAxis = useQuantityAxis('torque');
  const view = createCurveView(result, samples, referenceCurves, axis);

  function formatSeconds(timeMs: number): string {
    return t('curve.seconds', { value: formatNumber(timeMs / 1000, 0, 3) });
  }

  const summary = t('curve.summary', {
    torque: formatMeasurement('torque', Math.max(...samples.map(sample => sample.torque))),
    angle: formatAngle(result.angle),
    duration: formatSeconds(samples.at(-1)?.timeMs ?? 0),
  });

  return (
    <ChartFrame
      summary={summary}
      height={CHART_HEIGHT}
      xDomain={view.xDomain}
      yDomain={view.torqueDomain}
      margins={{ right: 14 }}
    >
      {plot => (
        <>
          <YAxis
            plot={plot}
            ticks={torqueAxis.listTicks(view.torqueDomain, TORQUE_TICK_COUNT)}
            formatTick={torqueAxis.formatTick}
          />
          <XAxis
            plot={plot}
            ticks={plot.scaleX.ticks((plot.right - plot.left) / X_TICK_SPACING)}
            formatTick={axis === 'angle' ? formatAngle : formatSeconds}
          />
          <LimitWindow plot={plot} view={view} result={result} />
          <CurveLines plot={plot} view={view} />
          <ThresholdMarker plot={plot} view={view} result={result} />
          <ResultMarker plot={plot} view={view} result={result} />
        </>
      )}
    </ChartFrame>
  );
});
