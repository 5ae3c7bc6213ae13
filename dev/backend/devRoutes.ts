import express, { type Router } from 'express';
import { ENDPOINTS } from '../../contracts/endpoints';
import { ERROR_STATUSES, type ErrorCode, type ErrorResponse } from '../../contracts/errors';
import { AI_TIMEOUT_MS } from '../../contracts/limits';
import { parseInput } from '../../server/http/routes';
import { fakePurchaseSchema, faultSchema, type FaultMode } from './devContracts';
import type { FakePlay } from './fakePlay';
import type { MailInbox } from './mailInbox';

const FAULT_DELAY_MS = AI_TIMEOUT_MS + 5_000;
const COUNTED_PATHS: string[] = [ENDPOINTS.answerTurn.path, ENDPOINTS.summarizeText.path];

/** Routes for the control panel and the end-to-end tests, and the middleware that injects the selected fault. */
export function createDevRouter(inbox: MailInbox, play: FakePlay): Router {
  let mode: FaultMode = 'none';
  const router = express.Router().use('/dev', express.json());

  router.get('/dev/fault', (_request, response) => response.json({ mode }));
  router.put('/dev/fault', (request, response) => {
    mode = parseInput(faultSchema, request.body).mode;
    response.json({ mode });
  });
  router.get('/dev/mail', (_request, response) => response.json(inbox.listMail()));
  router.get('/dev/purchases/:token', (request, response) =>
    response.json(play.purchases.get(request.params.token) ?? null),
  );
  router.put('/dev/purchases/:token', (request, response) => {
    const purchase = parseInput(fakePurchaseSchema, request.body);
    play.purchases.set(request.params.token, purchase);
    response.json(purchase);
  });

  return router.use((request, response, next) => {
    function sendFault(code: ErrorCode, remainingTurnCount?: number): void {
      const body: ErrorResponse = { code, message: `Injected fault: ${mode}.`, remainingTurnCount };
      response.status(ERROR_STATUSES[code]).json(body);
    }

    if (mode === 'delay') {
      const timer = setTimeout(next, FAULT_DELAY_MS);
      response.once('close', () => clearTimeout(timer));
    } else if (mode === 'refuse') {
      sendFault('service_unavailable');
    } else if (mode === 'quota' && COUNTED_PATHS.includes(request.path)) {
      sendFault('quota_exceeded', 0);
    } else {
      next();
    }
  });
}
