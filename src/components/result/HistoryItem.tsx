import { memo, type ReactElement } from 'react';

import { DayGroupItem } from '@/components/common/DayGroupItem';
import type { Result } from '@/domain/result';

import { ResultRow } from './ResultRow';

interface HistoryItemProps {
  toolSerial: string;
  result: Result;
  newerResult: Result | undefined;
  olderResult: Result | undefined;
}

/** A result's row, below the title of its day if it is that day's first in the list. */
export const HistoryItem = memo(function HistoryItem({
  toolSerial,
  result,
  newerResult,
  olderResult,
}: HistoryItemProps): ReactElement {
  return (
    <DayGroupItem
      at={result.at}
      previousAt={newerResult?.at ?? null}
      nextAt={olderResult?.at ?? null}
    >
      {cardPosition => <ResultRow toolSerial={toolSerial} result={result} {...cardPosition} />}
    </DayGroupItem>
  );
});
