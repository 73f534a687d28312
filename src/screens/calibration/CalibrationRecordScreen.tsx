import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { QueryContent } from '@/components/common/QueryContent';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { formatRecordHtml } from '@/domain/calibrationRecordHtml';
import { type CalibrationRun, getCalibrationOutcome } from '@/domain/calibrationRun';
import { createFileName } from '@/domain/fileName';
import { useAction } from '@/hooks/useAction';
import { useCalibrationRecords } from '@/hooks/useCalibration';
import { useServices } from '@/hooks/useServices';
import type { ToolScreenProps } from '@/navigation/routes';

import { RecordSectionCard } from './components/RecordSectionCard';
import { OUTCOME_TONES } from './outcomeTones';
import { useRecordDocument } from './useRecordDocument';

export function CalibrationRecordScreen({
  route,
}: ToolScreenProps<'CalibrationRecord'>): ReactElement {
  const { t } = useTranslation('calibration');
  const { toolSerial, runId } = route.params;
  const recordsQuery = useCalibrationRecords(toolSerial);
  const run = recordsQuery.data?.runs.find(({ id }) => id === runId);

  return (
    <Screen
      header={<ScreenHeader title={t('record.title')} subtitle={run?.toolName} />}
      footer={recordsQuery.isSuccess && run && <ShareBar run={run} />}
    >
      <ScreenScrollView>
        <QueryContent query={recordsQuery}>{() => run && <RecordContent run={run} />}</QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}

function RecordContent({ run }: { run: CalibrationRun }): ReactElement {
  const { outcome, outcomeDetail, sections } = useRecordDocument(run);
  return (
    <>
      <Banner
        tone={OUTCOME_TONES[getCalibrationOutcome(run)]}
        title={outcome}
        message={outcomeDetail}
      />
      {sections.map(section => (
        <RecordSectionCard key={section.title} section={section} />
      ))}
    </>
  );
}

function ShareBar({ run }: { run: CalibrationRun }): ReactElement {
  const { t } = useTranslation('calibration');
  const { exportService } = useServices();
  const record = useRecordDocument(run);
  const shareRecord = useAction(() => {
    const fileName = createFileName([record.title, run.toolSerial], run.at, 'html');
    return exportService.shareText(fileName, 'text/html', formatRecordHtml(record));
  });

  return (
    <ActionBar>
      <Button
        icon="share-variant-outline"
        label={t('record.share')}
        isBusy={shareRecord.isPending}
        onPress={shareRecord.run}
      />
    </ActionBar>
  );
}
