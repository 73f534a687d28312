import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery } from '@tanstack/react-query';

import type { AuditCursor, AuditFilter, AuditLogEntry, AuditPage } from '@/domain/auditLog';

import { useServices } from './useServices';

interface AuditLog {
  /** The entries of the pages loaded so far, newest first. */
  entriesQuery: UseInfiniteQueryResult<AuditLogEntry[]>;
  /** Undefined until it has been counted. */
  entryCount: number | undefined;
}

export function useAuditLog(filter: AuditFilter): AuditLog {
  const { auditLogService } = useServices();
  const entriesQuery = useInfiniteQuery({
    queryKey: ['audit', 'entries', filter],
    queryFn: ({ pageParam }) => auditLogService.readPage(filter, pageParam),
    initialPageParam: null as AuditCursor | null,
    getNextPageParam: page => page.nextCursor,
    select: joinPages,
    // A cached list would show outdated entries while every one of its pages is read again.
    gcTime: 0,
  });
  const countQuery = useQuery({
    queryKey: ['audit', 'count', filter],
    queryFn: () => auditLogService.countEntries(filter),
    // Counting scans every match on the one connection, so the first page goes first.
    enabled: entriesQuery.data !== undefined,
    gcTime: 0,
  });
  return { entriesQuery, entryCount: countQuery.data };
}

function joinPages({ pages }: { pages: AuditPage[] }): AuditLogEntry[] {
  return pages.flatMap(page => page.entries);
}
