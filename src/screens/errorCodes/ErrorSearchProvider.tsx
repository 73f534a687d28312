import type { UseQueryResult } from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';

import type { ErrorCode } from '@/domain/errorCode';
import {
  type ErrorCodeFilter,
  type SearchableErrorCode,
  searchErrorCodes,
} from '@/domain/errorCodeSearch';
import { useErrorCodeIndex } from '@/hooks/useCatalogues';

export const EMPTY_FILTER: ErrorCodeFilter = { query: '', severity: null };

interface ErrorSearch {
  indexQuery: UseQueryResult<SearchableErrorCode[]>;
  filter: ErrorCodeFilter;
  matches: ErrorCode[];
  /** In the order of opening. After each change of the filter, only the first match is open. */
  openCodes: string[];
  updateFilter(changes: Partial<ErrorCodeFilter>): void;
  setOpenCodes(codes: string[]): void;
}

const ErrorSearchContext = createContext<ErrorSearch | null>(null);

/** Holds the search above the stack, so that both panes share it and a rotation keeps it. */
export function ErrorSearchProvider({ children }: { children: ReactNode }): ReactElement {
  const indexQuery = useErrorCodeIndex();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selectedCodes, setOpenCodes] = useState<string[] | null>(null);
  const matches = useMemo(
    () => searchErrorCodes(indexQuery.data ?? [], filter),
    [indexQuery.data, filter],
  );
  const firstCode = matches[0]?.code;
  const openCodes = useMemo(
    () => selectedCodes ?? (firstCode ? [firstCode] : []),
    [selectedCodes, firstCode],
  );

  function updateFilter(changes: Partial<ErrorCodeFilter>): void {
    setFilter({ ...filter, ...changes });
    setOpenCodes(null);
  }

  const search = { indexQuery, filter, matches, openCodes, updateFilter, setOpenCodes };
  return <ErrorSearchContext value={search}>{children}</ErrorSearchContext>;
}

export function useErrorSearch(): ErrorSearch {
  const search = useContext(ErrorSearchContext);
  if (!search) {
    throw new Error('useErrorSearch requires an ErrorSearchProvider');
  }
  return search;
}
