import { useTranslation } from 'react-i18next';

import { computeToolError, evaluateCalibration, getCalibrationDueDate } from '@/domain/calibration';
import { REFERENCE_FRACTION_DIGITS } from '@/domain/calibrationDraft';
import type { RecordDocument, RecordSection } from '@/domain/calibrationRecordHtml';
import {
  type CalibrationRun,
  ERROR_TOLERANCE,
  getCalibrationOutcome,
  type RecordedReading,
} from '@/domain/calibrationRun';
import { NM_PER_UNIT } from '@/domain/units';
import { useFailureText } from '@/hooks/useFailureText';

import { useCalibrationFormatters } from './useCalibrationFormatters';

/** Words a run once, so that the screen and the printed record cannot differ. */
export function useRecordDocument(run: CalibrationRun): RecordDocument {
  const { t, i18n } = useTranslation('calibration');
  const getFailureText = useFailureText();
  const formatters = useCalibrationFormatters(run.referenceUnit);
  const { formatFactor, formatToolError, torqueSymbol: unit } = formatters;
  const outcome = getCalibrationOutcome(run);

  function describeCalibration(): RecordSection {
    const { spread } = evaluateCalibration(run.readings, run.previousFactor);
    const isWritten = run.status === 'written';
    const dueDate = formatters.formatDate(getCalibrationDueDate(run.at));
    return {
      title: t('title'),
      facts: [
        { label: t('record.date'), value: formatters.formatDateTime(run.at) },
        ...(isWritten ? [{ label: t('review.nextDue'), value: dueDate }] : []),
        { label: t('record.technician'), value: run.technicianName ?? t('record.notRecorded') },
        { label: t('record.previousFactor'), value: formatFactor(run.previousFactor) },
        {
          label: t(isWritten ? 'figures.newFactor' : 'record.computedFactor'),
          value: formatFactor(run.newFactor),
        },
        { label: t('figures.spread'), value: formatters.formatRatio(spread) },
        { label: t('record.recordId'), value: run.id },
      ],
    };
  }

  function describeTool(): RecordSection {
    const connection = run.controllerSerial
      ? { label: t('record.controllerSerial'), value: run.controllerSerial }
      : { label: t('setup.connection'), value: t('setup.direct') };
    return {
      title: t('record.tool'),
      facts: [
        { label: t('record.name'), value: run.toolName },
        { label: t('record.model'), value: run.model },
        { label: t('setup.referenceSerial'), value: run.toolSerial },
        connection,
      ],
    };
  }

  function describeReadings(title: string, readings: RecordedReading[]): RecordSection {
    const header = [
      t('record.cycle'),
      t('measure.toolColumn', { unit }),
      t('record.referenceColumn', { unit }),
      t('record.error'),
    ];
    const rows = readings.map(reading => [
      formatters.formatNumber(reading.cycleNumber),
      formatters.formatMeasuredTorque(reading.toolNm),
      formatters.formatNumber(
        reading.refNm / NM_PER_UNIT[run.referenceUnit],
        REFERENCE_FRACTION_DIGITS,
      ),
      formatToolError(computeToolError([reading])),
    ]);
    const meanError = {
      label: t('record.meanError'),
      value: formatToolError(computeToolError(readings)),
    };
    return { title, table: [header, ...rows], facts: [meanError] };
  }

  return {
    languageTag: i18n.language,
    title: t('record.title'),
    outcome: t(`outcomes.${outcome}.title`),
    outcomeDetail: t(`outcomes.${outcome}.message`, {
      tolerance: formatters.formatPercent(ERROR_TOLERANCE),
      reason: run.failureCode && getFailureText(run.failureCode).title,
    }),
    sections: [
      describeTool(),
      describeCalibration(),
      {
        title: t('setup.reference'),
        facts: [
          { label: t('setup.referenceSerial'), value: run.referenceSerial },
          { label: t('setup.referenceCertificate'), value: run.referenceCertificate },
        ],
      },
      describeReadings(t('record.asFound'), run.readings),
      ...(run.asLeftReadings.length > 0
        ? [describeReadings(t('record.asLeft'), run.asLeftReadings)]
        : []),
    ],
    signatureLabel: t('record.signature'),
  };
}
