import { weakMapMemoize } from '@reduxjs/toolkit';
import { QueryClient } from '@tanstack/react-query';
import type * as z from 'zod';
import { sessionResponseSchema } from '../../contracts/auth';
import { errorResponseSchema } from '../../contracts/errors';
import type { CoreServices } from '../services/core';

const DEFAULT_TIMEOUT_MS = 15_000;

/** The server answered with a status other than 2xx. */
export class BackendError extends Error {
  readonly status: number;
  /** `null` when the body is not the server's error format, as from a proxy. */
  readonly code: string | null;
  /** From the `Retry-After` header, if that is a number of seconds. */
  readonly retryAfterMs: number | null;

  constructor(status: number, code: string | null, retryAfter: string | null) {
    super(`backend responded with status ${status} and code ${code}`);
    this.name = 'BackendError';
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfter !== null && /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : null;
  }
}

export interface BackendRequest<Response> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: unknown;
  /** Receives `null` for an empty body. */
  responseSchema: z.ZodType<Response>;
  signal?: AbortSignal;
  /** Covers device registration, the request and its body. */
  timeoutMs?: number;
}

interface BackendClient {
  queryClient: QueryClient;
  /** Sends an authenticated request, and registers an anonymous device first when there is no valid token. */
  sendRequest: <Response>(request: BackendRequest<Response>) => Promise<Response>;
}

function createBackendClient({ network, tokenStore }: CoreServices): BackendClient {
  const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always', gcTime: Infinity } } });

  async function fetchJson<Response>(request: BackendRequest<Response>, token: string | null): Promise<Response> {
    const response = await network.fetch(network.backendUrl + request.path, {
      method: request.method,
      headers: { 'Content-Type': 'application/json', ...(token !== null && { Authorization: `Bearer ${token}` }) },
      body: JSON.stringify(request.body),
      signal: request.signal,
    });
    const body: unknown = await response.json().catch(() => null);
    if (!response.ok) {
      const code = errorResponseSchema.safeParse(body).data?.code ?? null;
      throw new BackendError(response.status, code, response.headers.get('Retry-After'));
    }
    return request.responseSchema.parse(body);
  }

  /** Concurrent callers share one query, so the device is registered once. */
  function obtainToken(rejectedToken: string | null, signal: AbortSignal): Promise<string> {
    return queryClient.fetchQuery({
      queryKey: ['sessionToken', rejectedToken !== null],
      queryFn: async () => {
        const storedToken = await tokenStore.getToken();
        if (storedToken !== null && storedToken !== rejectedToken) return storedToken;
        const { token } = await fetchJson(
          { method: 'POST', path: '/auth/device', body: {}, responseSchema: sessionResponseSchema, signal },
          null,
        );
        // A sign-in can store its token during the registration.
        const currentToken = await tokenStore.getToken();
        if (currentToken !== null && currentToken !== storedToken) return currentToken;
        await tokenStore.setToken(token);
        return token;
      },
    });
  }

  async function sendRequest<Response>(request: BackendRequest<Response>): Promise<Response> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timeoutId = setTimeout(abortRequest, request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    request.signal?.addEventListener('abort', abortRequest);
    const timedRequest = { ...request, signal: controller.signal };
    try {
      const token = await obtainToken(null, controller.signal);
      return await fetchJson(timedRequest, token).catch(async (error: unknown) => {
        if (!(error instanceof BackendError) || error.code !== 'unauthorized') throw error;
        return fetchJson(timedRequest, await obtainToken(token, controller.signal));
      });
    } finally {
      clearTimeout(timeoutId);
      request.signal?.removeEventListener('abort', abortRequest);
    }
  }

  return { queryClient, sendRequest };
}

export const getBackendClient: (services: CoreServices) => BackendClient = weakMapMemoize(createBackendClient);
