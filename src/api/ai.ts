import { aiResponseSchema, type AiResponse, type SummaryRequest, type TurnRequest } from '../../contracts/ai';
import { AI_TIMEOUT_MS } from '../../contracts/limits';
import type { CoreServices } from '../services/core';
import { BackendError, getBackendClient } from './client';

/** Lets the server's own timeout, which releases the reserved turn, answer before the request is aborted. */
const TIMEOUT_MARGIN_MS = 1_000;

export type AiRequest = { path: '/ai/turn'; body: TurnRequest } | { path: '/ai/summarize'; body: SummaryRequest };

export async function sendAiRequest(
  services: CoreServices,
  request: AiRequest,
  signal: AbortSignal,
): Promise<AiResponse | 'quotaExceeded'> {
  try {
    return await getBackendClient(services).sendRequest({
      ...request,
      method: 'POST',
      responseSchema: aiResponseSchema,
      signal,
      timeoutMs: AI_TIMEOUT_MS + TIMEOUT_MARGIN_MS,
    });
  } catch (error) {
    if (error instanceof BackendError && error.code === 'quota_exceeded') return 'quotaExceeded';
    throw error;
  }
}
