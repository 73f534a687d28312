import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureStrip } from '@/components/common/FigureStrip';
import {
  CAPABILITY_INDEX_NAMES,
  INDEX_FRACTION_DIGITS,
  type SampleAnalysis,
} from '@/domain/analysis/sampleAnalysis';
import { NM_PER_UNIT, TORQUE_FRACTION_DIGITS } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';
import { MISSING_FIGURE } from '@/screens/statistics/useStatisticsTexts';

export function SampleFigures({ sample }: { sample: SampleAnalysis }): ReactElement {
  const { t } = useTranslation('statistics');
  const { formatNumber, torqueSymbol, torqueUnit } = useFormatters();
  const { capability } = sample;

  function formatMeasured(
    value: number | null,
    extraDigits: number,
  ): { value: string; unit?: string } {
    if (value === null) {
      return { value: MISSING_FIGURE };
    }
    const torqueDigits = TORQUE_FRACTION_DIGITS[torqueUnit] + extraDigits;
    return sample.quantity === 'angle'
      ? { value: `${formatNumber(value, 1 + extraDigits)}°` }
      : { value: formatNumber(value / NM_PER_UNIT[torqueUnit], torqueDigits), unit: torqueSymbol };
  }

  function formatIndex(index: number | null): string {
    return index === null ? MISSING_FIGURE : formatNumber(index, INDEX_FRACTION_DIGITS);
  }

  return (
    <>
      <FigureStrip
        figures={[
          { label: t('distribution.average'), ...formatMeasured(sample.mean, 0) },
          {
            label: t('distribution.standardDeviation'),
            ...formatMeasured(sample.standardDeviation, 1),
          },
          { label: t('distribution.sampleCount'), value: formatNumber(sample.sampleCount) },
        ]}
      />
      {capability && capability.ppk !== null && (
        <FigureStrip
          figures={CAPABILITY_INDEX_NAMES.map(indexName => ({
            label: t(`distribution.indices.${indexName}`),
            value: formatIndex(capability[indexName]),
          }))}
        />
      )}
    </>
  );
}
