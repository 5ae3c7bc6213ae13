import type { SagaGenerator } from 'typed-redux-saga';
import { BackendError } from '../../api/client';
import type { EndpointArguments, EndpointResponse } from '../../api/endpoints';
import { requestEndpoint } from '../account/requests';
import { waitForTimeout } from '../effects';

export const MAX_RATE_LIMIT_RETRY_COUNT = 3;
const MAX_RETRY_AFTER_MS = 120_000;

/** Like `requestEndpoint`, but repeats a rejected request after the response's `Retry-After`. */
export function* requestBackupEndpoint<Name extends 'getBackupStatus' | 'uploadBackup' | 'downloadBackup'>(
  name: Name,
  ...input: EndpointArguments<Name>
): SagaGenerator<EndpointResponse<Name>> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return yield* requestEndpoint(name, ...input);
    } catch (error) {
      const delayMs = error instanceof BackendError ? error.retryAfterMs : null;
      if (delayMs === null || delayMs > MAX_RETRY_AFTER_MS || retryCount === MAX_RATE_LIMIT_RETRY_COUNT) throw error;
      yield* waitForTimeout(delayMs);
    }
  }
}
