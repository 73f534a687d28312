import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ChangeList } from '@/components/common/ChangeList';
import { FigureStrip } from '@/components/common/FigureStrip';
import { StepHeading } from '@/components/layout/StepHeading';
import {
  type CalibrationEvaluation,
  type CalibrationReading,
  computeToolError,
  evaluateCalibration,
  getCalibrationDueDate,
} from '@/domain/calibration';
import { type CalibrationDraft, getReadings } from '@/domain/calibrationDraft';
import { ERROR_TOLERANCE } from '@/domain/calibrationRun';
import { useAction } from '@/hooks/useAction';
import type { CalibrationFlow } from '@/screens/calibration/useCalibrationFlow';
import { useCalibrationFormatters } from '@/screens/calibration/useCalibrationFormatters';

import { CalibrationStep } from './CalibrationStep';
import { FactorCard } from './FactorCard';
import { FailureBanner } from './FailureBanner';
import { RecordSectionCard } from './RecordSectionCard';

export function ReviewStep({ flow }: { flow: CalibrationFlow }): ReactElement {
  const { t } = useTranslation(['calibration', 'common']);
  const writeFactor = useAction(flow.submitRun);
  const { tool, draft, updateDraft } = flow;
  // The factor that the readings were taken with, which the write is about to replace on the tool.
  const { calibrationFactor } = draft.rows[0]?.toolCalibration ?? tool.calibration;
  const readings = getReadings(draft.rows, draft.referenceUnit);
  const evaluation = evaluateCalibration(readings, calibrationFactor);

  function editReadings(): void {
    updateDraft({ step: 'measure' });
  }

  return (
    <CalibrationStep
      step={writeFactor.isPending ? 'write' : 'review'}
      action={
        evaluation.isAccepted ? (
          <Button
            icon="upload"
            label={t('common:write')}
            isBusy={writeFactor.isPending}
            onPress={writeFactor.run}
          />
        ) : (
          <Button icon="arrow-left" label={t('review.editReadings')} onPress={editReadings} />
        )
      }
      isWriting={writeFactor.isPending}
      onBack={editReadings}
    >
      {evaluation.isAccepted ? (
        <AcceptedSummary
          draft={draft}
          previousFactor={calibrationFactor}
          readings={readings}
          evaluation={evaluation}
        />
      ) : (
        <>
          <StepHeading title={t('review.rejectedTitle')} message={t('review.rejectedMessage')} />
          {evaluation.failedRules.map(rule => (
            <FailureBanner key={rule} errorCode={rule} />
          ))}
          <FactorCard currentFactor={calibrationFactor} evaluation={evaluation} />
        </>
      )}
    </CalibrationStep>
  );
}

interface AcceptedSummaryProps {
  draft: CalibrationDraft;
  previousFactor: number;
  readings: CalibrationReading[];
  evaluation: CalibrationEvaluation;
}

function AcceptedSummary({
  draft,
  previousFactor,
  readings,
  evaluation,
}: AcceptedSummaryProps): ReactElement {
  const { t } = useTranslation('calibration');
  const { formatFactor, formatRatio, formatToolError, formatDate, formatPercent } =
    useCalibrationFormatters();
  const toolError = computeToolError(readings);
  const deviationKey = toolError < 0 ? 'review.readsLow' : 'review.readsHigh';
  const facts = [
    { label: t('setup.reference'), value: draft.referenceSerial },
    { label: t('setup.referenceCertificate'), value: draft.referenceCertificate },
    {
      label: t('record.technician'),
      value: draft.technicianName.trim() || t('record.notRecorded'),
    },
  ];

  return (
    <>
      <StepHeading
        title={t('review.title')}
        message={
          toolError === 0
            ? t('review.readsTrue')
            : t(deviationKey, { error: formatRatio(toolError) })
        }
      />
      <Card>
        <FigureStrip
          figures={[
            { label: t('figures.asFoundError'), value: formatToolError(toolError) },
            { label: t('figures.spread'), value: formatRatio(evaluation.spread) },
            { label: t('figures.readings'), value: String(readings.length) },
          ]}
        />
        <ChangeList
          changes={[
            {
              label: t('review.factor'),
              previous: formatFactor(previousFactor),
              next: formatFactor(evaluation.newFactor),
              unit: '',
            },
            {
              label: t('review.nextDue'),
              previous: null,
              next: formatDate(getCalibrationDueDate(Date.now())),
            },
          ]}
        />
      </Card>
      {Math.abs(toolError) > ERROR_TOLERANCE && (
        <Banner
          tone="warning"
          message={t('review.productRisk', { tolerance: formatPercent(ERROR_TOLERANCE) })}
        />
      )}
      <RecordSectionCard section={{ title: t('record.title'), facts }} />
      <Banner tone="info" message={t('review.effect')} />
    </>
  );
}
