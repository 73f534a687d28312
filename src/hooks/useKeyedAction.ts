import { useState } from 'react';

import { useAction } from './useAction';

type Task = () => Promise<unknown>;

interface KeyedAction<Key> {
  /** Ignored while the task of any key is pending. */
  runForKey(key: Key, runTask: Task): void;
  busyKey: Key | null;
}

/** One `useAction` for several rows or buttons. `busyKey` tells which should show a spinner. */
export function useKeyedAction<Key>(): KeyedAction<Key> {
  const [lastKey, setLastKey] = useState<Key | null>(null);
  const action = useAction(({ key, runTask }: { key: Key; runTask: Task }) => {
    setLastKey(key);
    return runTask();
  });
  return {
    runForKey: (key, runTask) => action.run({ key, runTask }),
    busyKey: action.isPending ? lastKey : null,
  };
}
