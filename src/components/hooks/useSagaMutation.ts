import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import type { SagaGenerator } from 'typed-redux-saga';
import { getBackendClient } from '../../api/client';
import { useRuntime } from './useRuntime';

/** Exposes the state of a saga that sends a request. The saga and `callbacks` complete even after an unmount. */
export function useSagaMutation<Result, Input = void>(
  saga: (input: Input) => SagaGenerator<Result>,
  callbacks: Pick<UseMutationOptions<Result, Error, Input>, 'onSuccess' | 'onError'> = {},
): UseMutationResult<Result, Error, Input> {
  const { runSaga, services } = useRuntime();
  return useMutation(
    { ...callbacks, mutationFn: input => runSaga(saga, input).toPromise(), networkMode: 'always' },
    getBackendClient(services).queryClient,
  );
}
