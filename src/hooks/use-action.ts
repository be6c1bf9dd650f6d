import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import type { SqlTransaction } from '@/db/database';

import { showWriteError } from './toasts';
import { useRuntime } from './use-runtime';

type ActionOptions<Result> = {
  onSuccess?(result: Result): void;
  /** Defaults to a toast saying that the change was not saved. */
  onError?(error: Error): void;
};

/** An asynchronous response to a tap. Taps are ignored while it is running. */
export function useAction<Input = void, Result = unknown>(
  action: (input: Input) => Promise<Result>,
  { onSuccess, onError = showWriteError }: ActionOptions<Result> = {},
) {
  // isPending changes only after a render, which is too late for a double tap.
  const isRunning = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => action(input),
    onSuccess,
    onError,
    onSettled: () => {
      isRunning.current = false;
    },
  });

  function run(input: Input) {
    if (!isRunning.current) {
      isRunning.current = true;
      mutate(input);
    }
  }

  return { run, isPending };
}

export function useDatabaseAction<Input>(
  write: (transaction: SqlTransaction, input: Input) => Promise<void>,
  onSuccess: () => void,
) {
  const { database } = useRuntime();
  return useAction(
    (input: Input) =>
      database.runTransaction(transaction => write(transaction, input)),
    { onSuccess },
  );
}
