import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { RecordTopic, ServiceEvents } from '@/services/serviceEvents';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [RecordTopic, ...unknown[]];
  }
}

/** Creates the query client, whose queries are fetched again when their records change. */
export function useAppQueryClient(events: ServiceEvents): QueryClient {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = events.on('recordsChanged', async topic => {
      // Invalidation alone would keep a first fetch that began before the change.
      await queryClient.cancelQueries({ queryKey: [topic] });
      await queryClient.invalidateQueries({ queryKey: [topic] });
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [events, queryClient]);

  return queryClient;
}

function createQueryClient(): QueryClient {
  // The defaults would pause work while offline, run it later and repeat it after a failure.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}
