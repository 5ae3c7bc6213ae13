import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ERROR_STATUSES, type ErrorCode, type ErrorResponse } from '../../contracts/errors';

interface ApiErrorOptions extends ErrorOptions {
  retryAfterMs?: number;
  remainingTurnCount?: number;
}

/** An error whose `code` and `message` are sent to the client. Its `cause` is only logged. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(message, options);
  }
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // express.json() reports client errors through `status`.
  const { status = 500, limit } = Object(error) as { status?: number; limit?: number };
  if (status === 413) {
    return new ApiError('payload_too_large', `The request body exceeds ${limit} bytes.`);
  }
  return status < 500
    ? new ApiError('invalid_request', 'The request body is not a valid UTF-8 JSON object.')
    : new ApiError('internal_error', 'The server failed to process the request.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { code, message, options } = convertToApiError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500 && !response.destroyed) {
      logger[code === 'internal_error' ? 'error' : 'warn']({ error: options.cause ?? error }, message);
    }
    if (options.retryAfterMs !== undefined) {
      response.set('Retry-After', String(Math.ceil(options.retryAfterMs / 1000)));
    }
    if (code === 'unauthorized') {
      response.set('WWW-Authenticate', 'Bearer');
    }
    const body: ErrorResponse = { code, message, remainingTurnCount: options.remainingTurnCount };
    response.status(status).json(body);
  };
}
