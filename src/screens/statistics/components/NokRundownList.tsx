import type { ReactElement, ReactNode } from 'react';

import { HistoryList } from '@/components/result/HistoryList';
import { getRevisionKey } from '@/domain/analysis/revision';
import type { RevisionOutcomes } from '@/domain/analysis/totals';
import { useResultHistory } from '@/hooks/useResults';
import type { StatisticsScope } from '@/services/StatisticsService';

import { NokReasonsCard } from './NokReasonsCard';

interface NokRundownListProps {
  scope: StatisticsScope;
  revision: RevisionOutcomes;
  header: ReactNode;
}

export function NokRundownList({ scope, revision, header }: NokRundownListProps): ReactElement {
  const history = useResultHistory({ ...scope, ...getRevisionKey(revision), outcome: 'nok' });
  return (
    <HistoryList
      toolSerial={scope.toolSerial}
      history={history}
      header={
        <>
          {header}
          <NokReasonsCard revision={revision} />
        </>
      }
    />
  );
}
