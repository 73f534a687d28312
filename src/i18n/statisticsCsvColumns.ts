import type { TFunction } from 'i18next';

import { CAPABILITY_INDEX_NAMES } from '@/domain/analysis/sampleAnalysis';
import { roundDecimal } from '@/domain/decimal';
import { MEASURED_QUANTITIES, type MeasuredQuantity } from '@/domain/results/limits';
import { NM_PER_UNIT, TORQUE_UNIT_SYMBOLS, type TorqueUnit } from '@/domain/units';
import type { SummaryCsvColumn } from '@/services/StatisticsService';

const FRACTION_DIGITS = 4;

type Translate = TFunction<['statistics', 'results', 'common']>;

export function createStatisticsCsvColumns(
  t: Translate,
  torqueUnit: TorqueUnit,
): SummaryCsvColumn[] {
  return [
    { header: t('results:csv.toolSerial'), getCell: row => row.scope.toolSerial },
    { header: t('csv.startAt'), getCell: row => new Date(row.scope.startAt) },
    { header: t('csv.endAt'), getCell: row => new Date(row.scope.endAt) },
    { header: t('results:csv.psetSlot'), getCell: row => row.revision.psetSlot },
    { header: t('results:csv.psetName'), getCell: row => row.revision.psetName },
    { header: t('results:csv.psetRevision'), getCell: row => row.revision.psetRevision },
    {
      header: t('results:outcome.ok'),
      getCell: ({ revision }) => revision.cycleCount - revision.nokCount,
    },
    { header: t('results:outcome.nok'), getCell: row => row.revision.nokCount },
    { header: t('csv.sampleCount'), getCell: row => row.torque.sample?.sampleCount ?? 0 },
    { header: t('csv.excludedCount'), getCell: row => row.torque.excludedCount },
    ...MEASURED_QUANTITIES.flatMap(quantity => createQuantityColumns(t, quantity, torqueUnit)),
    {
      header: t('csv.note'),
      getCell: row =>
        MEASURED_QUANTITIES.some(quantity => row[quantity].sample?.isPreliminary)
          ? t('distribution.preliminary')
          : null,
    },
  ];
}

function createQuantityColumns(
  t: Translate,
  quantity: MeasuredQuantity,
  torqueUnit: TorqueUnit,
): SummaryCsvColumn[] {
  const name = t(`results:quantity.${quantity}`);
  const unit = quantity === 'torque' ? TORQUE_UNIT_SYMBOLS[torqueUnit] : t('common:units.degrees');
  const unitSize = quantity === 'torque' ? NM_PER_UNIT[torqueUnit] : 1;
  return [
    ...(['min', 'max'] as const).map<SummaryCsvColumn>(field => ({
      header: t(`csv.${field}`, { name, unit }),
      getCell: row => createNumberCell(row[quantity].sample?.limits[field], unitSize),
    })),
    ...(['mean', 'standardDeviation'] as const).map<SummaryCsvColumn>(field => ({
      header: t(`csv.${field}`, { name, unit }),
      getCell: row => createNumberCell(row[quantity].sample?.[field], unitSize),
    })),
    ...CAPABILITY_INDEX_NAMES.map<SummaryCsvColumn>(indexName => ({
      header: t('csv.index', { name, index: t(`distribution.indices.${indexName}`) }),
      getCell: row => createNumberCell(row[quantity].sample?.capability?.[indexName]),
    })),
    {
      header: t('csv.verdict', { name }),
      getCell(row) {
        const { sample } = row[quantity];
        return sample && t(`verdict.${sample.verdict}.label`);
      },
    },
  ];
}

function createNumberCell(value: number | null = null, unitSize = 1): number | null {
  return value === null ? null : roundDecimal(value / unitSize, FRACTION_DIGITS);
}
