import type { TFunction } from 'i18next';

import { getOutcome } from '@/domain/result';
import { convertFromNm, TORQUE_UNIT_SYMBOLS, type TorqueUnit } from '@/domain/units';
import type { ResultCsvColumn } from '@/services/results/ResultService';

export function createResultCsvColumns(
  t: TFunction<'results'>,
  toolSerial: string,
  torqueUnit: TorqueUnit,
): ResultCsvColumn[] {
  // Translated once, because an export can have 100,000 rows.
  const headers = t('csv', { returnObjects: true, unit: TORQUE_UNIT_SYMBOLS[torqueUnit] });
  const outcomes = t('outcome', { returnObjects: true });
  const statuses = t('status', { returnObjects: true });

  function convertTorque(torqueNm: number | null): number | null {
    return torqueNm === null ? null : convertFromNm(torqueNm, torqueUnit);
  }

  return [
    { header: headers.time, getCell: result => new Date(result.at) },
    { header: headers.toolSerial, getCell: () => toolSerial },
    { header: headers.cycleNumber, getCell: result => result.cycleNumber },
    { header: headers.psetSlot, getCell: result => result.psetSlot },
    { header: headers.psetName, getCell: result => result.psetName },
    { header: headers.psetRevision, getCell: result => result.psetRevision },
    { header: headers.outcome, getCell: ({ status }) => outcomes[getOutcome(status)] },
    {
      header: headers.reason,
      getCell: ({ status }) => (status === 'ok' ? null : statuses[status]),
    },
    { header: headers.torque, getCell: result => convertTorque(result.torque) },
    { header: headers.torqueMin, getCell: ({ limits }) => convertTorque(limits.torqueMin) },
    { header: headers.torqueTarget, getCell: ({ limits }) => convertTorque(limits.torqueTarget) },
    { header: headers.torqueMax, getCell: ({ limits }) => convertTorque(limits.torqueMax) },
    { header: headers.angle, getCell: result => result.angle },
    { header: headers.angleMin, getCell: ({ limits }) => limits.angleMin },
    { header: headers.angleTarget, getCell: ({ limits }) => limits.angleTarget },
    { header: headers.angleMax, getCell: ({ limits }) => limits.angleMax },
    { header: headers.speed, getCell: result => result.speedRpm },
    {
      header: headers.failedLimits,
      getCell: result => result.failedLimits.map(limit => statuses[`nok_${limit}`]).join(' / '),
    },
    {
      header: headers.failedStep,
      getCell: ({ failedStepIndex }) => (failedStepIndex === null ? null : failedStepIndex + 1),
    },
    { header: headers.errorCode, getCell: result => result.errorCode },
    { header: headers.batchPosition, getCell: result => result.batch?.position ?? null },
    { header: headers.batchCount, getCell: result => result.batch?.count ?? null },
  ];
}
