import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FieldMessage } from '@/components/form/FieldMessage';
import { StepHeading } from '@/components/layout/StepHeading';
import { useOverlay } from '@/components/overlay/useOverlay';
import { getErrorCode } from '@/domain/appError';
import { evaluateCalibration } from '@/domain/calibration';
import { getReadings, hasOutdatedRow, MIN_READING_COUNT } from '@/domain/calibrationDraft';
import { useAction } from '@/hooks/useAction';
import type { CalibrationFlow } from '@/screens/calibration/useCalibrationFlow';

import { CalibrationStep } from './CalibrationStep';
import { FactorCard } from './FactorCard';
import { FailureBanner } from './FailureBanner';
import { ReadingTable } from './ReadingTable';

export function MeasureStep({ flow }: { flow: CalibrationFlow }): ReactElement {
  const { t } = useTranslation('calibration');
  const { showError } = useOverlay();
  const [submitCount, setSubmitCount] = useState(0);
  const { tool, draft, updateDraft } = flow;
  const { calibrationFactor } = tool.calibration;

  const readings = getReadings(draft.rows, draft.referenceUnit);
  const evaluation = readings.length > 0 ? evaluateCalibration(readings, calibrationFactor) : null;
  const hasEnoughRows = draft.rows.length >= MIN_READING_COUNT;
  const isComplete = hasEnoughRows && readings.length === draft.rows.length;
  const isOutdated = hasOutdatedRow(draft.rows, tool.calibration, Date.now());

  const recordRejection = useAction(flow.submitRun, error => {
    // The Review step explains a failed rule.
    if (getErrorCode(error) !== evaluation?.failedRules[0]) {
      showError(error);
    }
  });

  function openReview(): void {
    setSubmitCount(submitCount + 1);
    if (isComplete && !evaluation?.isAccepted && !flow.submittedRun) {
      recordRejection.run();
    } else if (isComplete) {
      updateDraft({ step: 'review' });
    }
  }

  return (
    <CalibrationStep
      step="measure"
      submitCount={submitCount}
      action={
        <Button
          icon="arrow-right"
          label={t('steps.review')}
          isDisabled={isOutdated}
          onPress={openReview}
        />
      }
      onBack={() => updateDraft({ step: 'setup' })}
    >
      <StepHeading title={t('measure.title')} message={t('measure.message')} />
      {isOutdated && (
        <FailureBanner
          errorCode="calibration_outdated"
          action={{
            label: t('measure.startAgain'),
            onPress: () => updateDraft({ step: 'setup', rows: [], runId: null }),
          }}
        />
      )}
      <ReadingTable
        rows={draft.rows}
        referenceUnit={draft.referenceUnit}
        requiredCount={MIN_READING_COUNT}
        hasSubmitted={submitCount > 0}
        onChange={rows => updateDraft({ rows, runId: null })}
      />
      {submitCount > 0 && !hasEnoughRows && (
        <FieldMessage message={t('measure.tooFew', { minCount: MIN_READING_COUNT })} />
      )}
      <FactorCard currentFactor={calibrationFactor} evaluation={isOutdated ? null : evaluation} />
      {isComplete &&
        !isOutdated &&
        evaluation?.failedRules.map(rule => <FailureBanner key={rule} errorCode={rule} />)}
    </CalibrationStep>
  );
}
