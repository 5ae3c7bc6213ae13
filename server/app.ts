import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAccountHandlers } from './account/handlers';
import { createAiHandlers } from './ai/handlers';
import { createAuthHandlers } from './auth/handlers';
import { createBackupHandlers } from './backup/handlers';
import type { Dependencies } from './dependencies';
import { createHealthHandlers } from './health/handlers';
import { ApiError, createErrorHandler } from './http/errors';
import { createRequestLog } from './http/requestLog';
import { registerRoutes, type Handlers } from './http/routes';
import { createPurchaseHandlers } from './purchases/handlers';
import { createRateHandlers } from './rates/handlers';

/** `trustedProxyCount` is the number of proxies whose X-Forwarded-For entries identify the client. */
export function createApp(dependencies: Dependencies, trustedProxyCount = 0): Express {
  const handlers: Handlers = {
    ...createAccountHandlers(dependencies),
    ...createAuthHandlers(dependencies),
    ...createAiHandlers(dependencies),
    ...createPurchaseHandlers(dependencies),
    ...createBackupHandlers(dependencies),
    ...createRateHandlers(dependencies),
    ...createHealthHandlers(dependencies),
  };

  const app = express().set('trust proxy', trustedProxyCount).disable('etag').disable('x-powered-by');
  app.use(createRequestLog(dependencies.logger));
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } } }));
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  registerRoutes(app, handlers, dependencies);
  app.use(() => {
    throw new ApiError('not_found', 'No endpoint matches the method and path.');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
