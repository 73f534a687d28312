import { useTranslation } from 'react-i18next';

import { roundDecimal } from '@/domain/decimal';
import { createFileName } from '@/domain/fileName';
import { type CurveSample, getStepStatus, type Result } from '@/domain/result';
import { MEASURED_QUANTITIES } from '@/domain/results/limits';
import { NM_PER_UNIT } from '@/domain/units';
import { type Action, useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useResultTexts } from '@/hooks/useResultTexts';
import { useServices } from '@/hooks/useServices';

const CURVE_TORQUE_FRACTION_DIGITS = 3;

/** Shares one result as a plain-text report. */
export function useShareResult(toolSerial: string): Action<Result> {
  const { t } = useTranslation('results');
  const { exportService } = useServices();
  const { formatDateTime, formatNumber } = useFormatters();
  const texts = useResultTexts();

  return useAction((result: Result) => {
    const lines = [
      t('detail.title', { cycleNumber: result.cycleNumber }),
      formatDateTime(result.at),
      t('report.tool', { serial: toolSerial }),
      t('pset', { slot: result.psetSlot, name: result.psetName }),
      '',
      texts.formatVerdict(result.status),
      ...texts.explainStatus(result),
      ...(result.errorCode === null ? [] : [t('detail.errorCode', { code: result.errorCode })]),
      '',
      ...MEASURED_QUANTITIES.map(quantity =>
        t('report.measurement', {
          quantity: t(`quantity.${quantity}`),
          value: texts.formatMeasurement(quantity, result[quantity]),
          limits: texts.describeLimits(result.limits, quantity),
        }),
      ),
      t('report.speed', { speed: formatNumber(result.speedRpm) }),
      ...result.steps.map((step, index) => {
        const summary = texts.summarizeResult({ ...step, status: getStepStatus(result, index) });
        return t('report.step', { number: index + 1, summary });
      }),
    ];
    const nameParts = [t('report.fileTitle'), toolSerial, String(result.cycleNumber)];
    return exportService.shareText(
      createFileName(nameParts, result.at, 'txt'),
      'text/plain',
      `${lines.join('\n')}\n`,
    );
  });
}

/** Shares every sample of a result's curve as CSV. */
export function useCurveExport(toolSerial: string, result: Result): Action<CurveSample[]> {
  const { t } = useTranslation('results');
  const { exportService } = useServices();
  const { torqueSymbol, torqueUnit } = useFormatters();

  return useAction((samples: CurveSample[]) => {
    const nameParts = [t('curve.fileTitle'), toolSerial, String(result.cycleNumber)];
    const header = [t('curve.timeHeader'), t('csv.angle'), t('csv.torque', { unit: torqueSymbol })];
    const rows = samples.map(({ timeMs, angle, torque }) => [
      timeMs,
      angle,
      roundDecimal(torque / NM_PER_UNIT[torqueUnit], CURVE_TORQUE_FRACTION_DIGITS),
    ]);
    const fileName = createFileName(nameParts, result.at, 'csv');
    return exportService.shareCsv(fileName, header, appendRows => appendRows(rows));
  });
}
