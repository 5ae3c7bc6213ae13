import { call, race, select, take, type SagaGenerator } from 'typed-redux-saga';
import type { EndpointName } from '../../../contracts/endpoints';
import type { ErrorCode } from '../../../contracts/errors';
import { BackendError } from '../../api/client';
import { sendEndpointRequest, type EndpointArguments, type EndpointResponse } from '../../api/endpoints';
import { connectivityChanged, selectIsOnline } from '../device/slice';
import { callWithSignal, getServices, waitForTimeout } from '../effects';

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;

export function* requestEndpoint<Name extends EndpointName>(
  name: Name,
  ...input: EndpointArguments<Name>
): SagaGenerator<EndpointResponse<Name>> {
  const services = yield* getServices();
  return yield* callWithSignal(signal => sendEndpointRequest(services, signal, name, ...input));
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof BackendError && codes.some(code => code === error.code);
}

export function* waitUntilOnline(): SagaGenerator<void> {
  while (!(yield* select(selectIsOnline))) yield* take(connectivityChanged);
}

/** Exponential backoff, shortened at random by up to a quarter. A change of connectivity ends the wait. */
export function* waitForRetry(failureCount: number): SagaGenerator<void> {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  yield* race([call(waitForTimeout, delayMs * (1 - Math.random() / 4)), take(connectivityChanged)]);
}
