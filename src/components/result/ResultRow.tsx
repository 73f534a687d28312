import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { Touchable } from '@/components/common/Touchable';
import type { Result } from '@/domain/result';
import type { ToolNavigation } from '@/navigation/routes';

import { ResultStatusTag } from './ResultStatusTag';
import { ResultSummary } from './ResultSummary';

interface ResultRowProps {
  toolSerial: string;
  result: Result;
  formatTime(at: number): string;
}

/** A list row that opens the result's detail. */
export const ResultRow = memo(function ResultRow({
  toolSerial,
  result,
  formatTime,
}: ResultRowProps): ReactElement {
  const navigation = useNavigation<ToolNavigation>();
  const { counterEpoch, cycleNumber } = result;

  return (
    <Touchable
      onPress={() => navigation.navigate('ResultDetail', { toolSerial, counterEpoch, cycleNumber })}
    >
      <ResultSummary
        result={result}
        time={formatTime(result.at)}
        statusTag={<ResultStatusTag status={result.status} />}
      />
    </Touchable>
  );
});
