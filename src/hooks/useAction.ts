import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { useOverlay } from '@/components/overlay/useOverlay';

export interface Action<Input = void> {
  /** Ignored while a run is pending, so a double tap acts once. */
  run(input: Input): void;
  isPending: boolean;
  /** Tells which of several rows or buttons is busy. */
  pendingInput?: Input;
}

/** Runs something that the user asked for. A failure opens the error sheet, or goes to `onError`. */
export function useAction<Input = void>(
  performAction: (input: Input) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Action<Input> {
  const { showError } = useOverlay();
  // `isPending` changes only on the next render, which a second tap can precede.
  const isRunningRef = useRef(false);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (input: Input) => performAction(input),
    onError: error => (onError ?? showError)(error),
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  const run = useCallback(
    (input: Input) => {
      if (!isRunningRef.current) {
        isRunningRef.current = true;
        mutate(input);
      }
    },
    [mutate],
  );
  return { run, isPending, pendingInput: isPending ? variables : undefined };
}
