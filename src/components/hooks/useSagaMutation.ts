import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import type { SagaGenerator } from 'typed-redux-saga';
import { getBackendClient } from '../../api/client';
import { useRuntime } from './useRuntime';

/**
 * Exposes the state of a saga that sends a request. The saga and `callbacks` complete even after an unmount.
 * `mutate` has no effect while the saga runs.
 */
export function useSagaMutation<Result, Input = void>(
  saga: (input: Input) => SagaGenerator<Result>,
  callbacks: Pick<UseMutationOptions<Result, Error, Input>, 'onSuccess' | 'onError'> = {},
): UseMutationResult<Result, Error, Input> {
  const { runSaga, services } = useRuntime();
  // `isPending` disables a button only at a later render, after the second tap of a double tap.
  const isRunning = useRef(false);
  const mutation = useMutation<Result, Error, Input>(
    {
      ...callbacks,
      mutationFn: input =>
        runSaga(saga, input)
          .toPromise()
          .finally(() => (isRunning.current = false)),
      networkMode: 'always',
    },
    getBackendClient(services).queryClient,
  );
  return {
    ...mutation,
    mutate(...mutateArguments) {
      if (isRunning.current) return;
      isRunning.current = true;
      mutation.mutate(...mutateArguments);
    },
  };
}
