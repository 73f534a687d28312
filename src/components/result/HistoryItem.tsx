import { type ComponentProps, memo, type ReactElement } from 'react';

import { DayGroupItem } from '@/components/common/DayGroupItem';
import { ListCardItem } from '@/components/common/ListCard';
import type { Result } from '@/domain/result';

import { ResultRow } from './ResultRow';

interface HistoryItemProps extends ComponentProps<typeof ResultRow> {
  newerResult: Result | undefined;
  olderResult: Result | undefined;
}

/** A result's row, below the title of its day if it is that day's first in the list. */
export const HistoryItem = memo(function HistoryItem({
  newerResult,
  olderResult,
  ...rowProps
}: HistoryItemProps): ReactElement {
  return (
    <DayGroupItem
      at={rowProps.result.at}
      previousAt={newerResult?.at ?? null}
      nextAt={olderResult?.at ?? null}
    >
      {cardPosition => (
        <ListCardItem {...cardPosition}>
          <ResultRow {...rowProps} />
        </ListCardItem>
      )}
    </DayGroupItem>
  );
});
