import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs one line per request. It names the matched route, never the URL, headers, body or client address. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('close', () => {
      logger.info(
        {
          method: request.method,
          route: (request.route as { path: string } | undefined)?.path,
          status: response.writableEnded ? response.statusCode : undefined,
          durationMs: Math.round(performance.now() - startedAt),
        },
        response.writableEnded ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
