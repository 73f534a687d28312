import type { ReactElement } from 'react';

import { QueryContent } from '@/components/common/QueryContent';
import { type CalibrationRecords, useCalibrationRecords } from '@/hooks/useCalibration';
import { useConnectedTool } from '@/stores/useConnectionStore';

import { CalibrationStep } from './components/CalibrationStep';
import { MeasureStep } from './components/MeasureStep';
import { ReviewStep } from './components/ReviewStep';
import { SetupStep } from './components/SetupStep';
import { WrittenStep } from './components/WrittenStep';
import { useCalibrationFlow } from './useCalibrationFlow';

export function CalibrationScreen(): ReactElement {
  const recordsQuery = useCalibrationRecords(useConnectedTool().info.serial);
  if (recordsQuery.data) {
    return <CurrentStep records={recordsQuery.data} />;
  }
  return (
    <CalibrationStep step="setup">
      <QueryContent query={recordsQuery}>{() => null}</QueryContent>
    </CalibrationStep>
  );
}

function CurrentStep({ records }: { records: CalibrationRecords }): ReactElement {
  const flow = useCalibrationFlow(records);
  if (flow.submittedRun?.status === 'written') {
    return <WrittenStep flow={flow} run={flow.submittedRun} />;
  }
  switch (flow.draft.step) {
    case 'setup':
      return <SetupStep flow={flow} />;
    case 'measure':
      return <MeasureStep flow={flow} />;
    case 'review':
      return <ReviewStep flow={flow} />;
  }
}
