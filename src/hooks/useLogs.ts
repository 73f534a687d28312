import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { LogEntry } from '@/domain/logs/logEntry';
import type { LogPage } from '@/domain/logs/logPage';
import type { LogFile, LogRetrieval } from '@/domain/toolLog';

import { useServices } from './useServices';

/** Newest first. */
export function useLogRetrievals(toolSerial: string): UseQueryResult<LogRetrieval[]> {
  const { logFileService } = useServices();
  return useQuery({
    queryKey: ['logs', 'retrievals', toolSerial],
    queryFn: () => logFileService.listRetrievals(toolSerial),
  });
}

/** The entries of the pages read so far, newest first. */
export function useLogEntries(file: LogFile): UseInfiniteQueryResult<LogEntry[]> {
  const { logFileService } = useServices();
  return useInfiniteQuery({
    queryKey: ['logs', 'entries', file],
    queryFn: ({ pageParam }) => logFileService.readPage(file, pageParam),
    initialPageParam: file.bytes,
    getNextPageParam: page => page.nextEndOffset,
    select: listEntries,
    // Frees the pages as soon as the viewer closes.
    gcTime: 0,
  });
}

function listEntries({ pages }: { pages: LogPage[] }): LogEntry[] {
  return pages.flatMap(page => page.entries);
}
