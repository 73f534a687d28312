import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FigureStrip } from '@/components/common/FigureStrip';
import { StepHeading } from '@/components/layout/StepHeading';
import { computeToolError, getCalibrationDueDate } from '@/domain/calibration';
import { getReadings } from '@/domain/calibrationDraft';
import { type CalibrationRun, ERROR_TOLERANCE, isWithinTolerance } from '@/domain/calibrationRun';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { ToolNavigation } from '@/navigation/routes';
import type { CalibrationFlow } from '@/screens/calibration/useCalibrationFlow';
import { useCalibrationFormatters } from '@/screens/calibration/useCalibrationFormatters';

import { CalibrationStep } from './CalibrationStep';
import { ReadingTable } from './ReadingTable';

interface WrittenStepProps {
  flow: CalibrationFlow;
  run: CalibrationRun;
}

/** Confirms the write, and takes the optional as-left readings. */
export function WrittenStep({ flow, run }: WrittenStepProps): ReactElement {
  const { t } = useTranslation('calibration');
  const { formatFactor, formatToolError, formatDate, formatPercent } = useCalibrationFormatters();
  const navigation = useNavigation<ToolNavigation>();
  const { calibrationService } = useServices();
  const [submitCount, setSubmitCount] = useState(0);
  const rows = flow.draft.asLeftRows;
  const readings = getReadings(rows, run.referenceUnit);

  const finishCalibration = useAction(async () => {
    setSubmitCount(submitCount + 1);
    if (readings.length === rows.length) {
      await calibrationService.saveAsLeftReadings(run, rows);
      navigation.replace('CalibrationRecord', { toolSerial: run.toolSerial, runId: run.id });
      flow.discardDraft();
    }
  });

  const asLeftError =
    readings.length > 0
      ? ({
          value: formatToolError(computeToolError(readings)),
          color: isWithinTolerance(readings) ? 'ok' : 'nok',
        } as const)
      : { value: '–' };

  return (
    <CalibrationStep
      step="done"
      submitCount={submitCount}
      action={
        <Button
          variant={rows.length > 0 ? 'primary' : 'secondary'}
          label={t(rows.length > 0 ? 'written.finish' : 'written.finishUnchecked')}
          isBusy={finishCalibration.isPending}
          onPress={finishCalibration.run}
        />
      }
      // Leaving would keep the as-left readings, and so a failed check, out of the record.
      onBack={rows.length > 0 ? finishCalibration.run : undefined}
    >
      <Banner
        tone="ok"
        title={t('written.title')}
        message={t('written.message', {
          factor: formatFactor(run.newFactor),
          date: formatDate(getCalibrationDueDate(run.at)),
        })}
      />
      <StepHeading title={t('written.checkTitle')} message={t('written.checkMessage')} />
      <ReadingTable
        rows={rows}
        referenceUnit={run.referenceUnit}
        requiredCount={0}
        hasSubmitted={submitCount > 0}
        onChange={asLeftRows => flow.updateDraft({ asLeftRows })}
      />
      <Card>
        <FigureStrip
          figures={[
            {
              label: t('figures.asFoundError'),
              value: formatToolError(computeToolError(run.readings)),
            },
            { label: t('figures.asLeftError'), ...asLeftError },
          ]}
        />
      </Card>
      {!isWithinTolerance(readings) && (
        <Banner
          tone="nok"
          message={t('outcomes.out_of_tolerance.message', {
            tolerance: formatPercent(ERROR_TOLERANCE),
          })}
        />
      )}
    </CalibrationStep>
  );
}
