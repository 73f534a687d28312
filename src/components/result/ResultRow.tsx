import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { ListCardItem } from '@/components/common/ListCard';
import { Touchable } from '@/components/common/Touchable';
import { ResultStatusTag } from '@/components/result/ResultStatusTag';
import { ResultSummary } from '@/components/result/ResultSummary';
import type { Result } from '@/domain/result';
import { useFormatters } from '@/hooks/useFormatters';
import { useResultTexts } from '@/hooks/useResultTexts';
import type { ToolNavigation } from '@/navigation/routes';

interface ResultRowProps {
  toolSerial: string;
  result: Result;
  showsDay?: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised card of results. It opens the result's detail. */
export const ResultRow = memo(function ResultRow({
  toolSerial,
  result,
  showsDay = false,
  isFirst,
  isLast,
}: ResultRowProps): ReactElement {
  const navigation = useNavigation<ToolNavigation>();
  const { formatTimeWithSeconds } = useFormatters();
  const { formatDayAndTime } = useResultTexts();
  const { counterEpoch, cycleNumber, at } = result;

  return (
    <ListCardItem isFirst={isFirst} isLast={isLast}>
      <Touchable
        onPress={() =>
          navigation.navigate('ResultDetail', { toolSerial, counterEpoch, cycleNumber })
        }
      >
        <ResultSummary
          result={result}
          time={showsDay ? formatDayAndTime(at) : formatTimeWithSeconds(at)}
          statusTag={<ResultStatusTag status={result.status} />}
        />
      </Touchable>
    </ListCardItem>
  );
});
