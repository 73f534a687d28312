import { useEffect, useState } from 'react';

import type { Result } from '@/domain/result';

import { useServices } from './useServices';

/** The tool's latest results, newest first. They change only while `isSubscribed` is true. */
export function useLiveResults(isSubscribed: boolean): Result[] {
  const { store } = useServices().resultService;
  const [results, setResults] = useState(store.getState().results);

  useEffect(() => {
    if (!isSubscribed) {
      return undefined;
    }
    setResults(store.getState().results);
    return store.subscribe(state => setResults(state.results));
  }, [isSubscribed, store]);
  return results;
}
