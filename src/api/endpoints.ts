import type * as z from 'zod';
import { ENDPOINTS, type Endpoint, type EndpointName } from '../../contracts/endpoints';
import { AI_TIMEOUT_MS } from '../../contracts/limits';
import type { CoreServices } from '../services/core';
import { getBackendClient, type BackendRequest } from './client';

/** Lets the server's own timeout, which releases the reserved turn, answer before the request is aborted. */
const AI_REQUEST_TIMEOUT_MS = AI_TIMEOUT_MS + 1_000;

/** Endpoints that transfer a batch of records or wait for another service. */
const TIMEOUTS_MS: Partial<Record<EndpointName, number>> = {
  answerTurn: AI_REQUEST_TIMEOUT_MS,
  summarizeText: AI_REQUEST_TIMEOUT_MS,
  uploadBackup: 90_000,
  downloadBackup: 90_000,
  verifyPurchase: 30_000,
};

type Definitions = typeof ENDPOINTS;

export type EndpointArguments<Name extends EndpointName> = Definitions[Name] extends { request: infer Schema }
  ? [input: z.input<Schema>]
  : [];
export type EndpointResponse<Name extends EndpointName> = z.output<Definitions[Name]['response']>;

function formatQuery(input: unknown): string {
  const parameters = Object.entries((input ?? {}) as Record<string, string | undefined>).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return parameters.length > 0 ? `?${parameters.join('&')}` : '';
}

export function sendEndpointRequest<Name extends EndpointName>(
  services: CoreServices,
  signal: AbortSignal,
  name: Name,
  ...[input]: EndpointArguments<Name>
): Promise<EndpointResponse<Name>> {
  const { method, path, response }: Endpoint = ENDPOINTS[name];
  return getBackendClient(services).sendRequest({
    method: method.toUpperCase() as BackendRequest<unknown>['method'],
    ...(method === 'get' ? { path: path + formatQuery(input) } : { path, body: input }),
    responseSchema: response as z.ZodType<EndpointResponse<Name>>,
    timeoutMs: TIMEOUTS_MS[name],
    signal,
  });
}
