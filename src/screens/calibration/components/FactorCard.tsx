import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LimitBar } from '@/components/charts/LimitBar';
import { Card } from '@/components/common/Card';
import { FigureStrip } from '@/components/common/FigureStrip';
import {
  type CalibrationEvaluation,
  type CalibrationRule,
  MAX_FACTOR,
  MIN_FACTOR,
} from '@/domain/calibration';
import { useCalibrationFormatters } from '@/screens/calibration/useCalibrationFormatters';

interface FactorCardProps {
  currentFactor: number;
  /** Null before the first reading. */
  evaluation: CalibrationEvaluation | null;
}

export function FactorCard({ currentFactor, evaluation }: FactorCardProps): ReactElement {
  const { t } = useTranslation('calibration');
  const { formatFactor, formatRatio, formatNumber } = useCalibrationFormatters();

  function getTone(rule: CalibrationRule): 'ok' | 'nok' {
    return evaluation?.failedRules.includes(rule) ? 'nok' : 'ok';
  }

  const factorTone = getTone('calibration_factor_out_of_range');
  const newFactor = evaluation
    ? { value: formatFactor(evaluation.newFactor), color: factorTone }
    : { value: '–' };
  const spread = evaluation
    ? { value: formatRatio(evaluation.spread), color: getTone('calibration_spread_too_high') }
    : { value: '–' };

  return (
    <Card>
      <FigureStrip
        figures={[
          { label: t('figures.currentFactor'), value: formatFactor(currentFactor) },
          { label: t('figures.newFactor'), ...newFactor },
          { label: t('figures.spread'), ...spread },
        ]}
      />
      <LimitBar
        min={MIN_FACTOR}
        target={1}
        max={MAX_FACTOR}
        marker={evaluation && { value: evaluation.newFactor, tone: factorTone }}
        labels={[MIN_FACTOR, 1, MAX_FACTOR].map(factor => formatNumber(factor, 2))}
      />
    </Card>
  );
}
