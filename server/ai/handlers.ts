import type { Response } from 'express';
import type { AiResponse } from '../../contracts/ai';
import { FREE_DAILY_TURN_LIMIT } from '../../contracts/limits';
import { hasPremium } from '../account/plan';
import type { User } from '../account/repository';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import type { Handlers } from '../http/routes';
import type { ChatMessage } from './modelClient';
import { buildSummaryPrompt, buildTurnPrompt } from './prompts';
import { getQuotaResetTime, getRemainingTurnCount, type Quota } from './quota';

function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  return response.destroyed ? AbortSignal.abort() : controller.signal;
}

export function createAiHandlers({
  repositories,
  enforceRateLimit,
  model,
  getNow,
}: Dependencies): Handlers<'answerTurn' | 'summarizeText' | 'reportAnswer'> {
  async function reserveTurn(user: User, timeZone: string): Promise<Quota> {
    const now = getNow();
    const resetsAt = getQuotaResetTime(user.quotaResetsAt, timeZone, now);
    const reservation = await repositories.quotas.reserveTurn(user.id, resetsAt, now);
    if (!reservation) {
      throw new ApiError('quota_exceeded', `The ${FREE_DAILY_TURN_LIMIT} free turns of the day are used.`, {
        remainingTurnCount: 0,
        retryAfterMs: resetsAt - now,
      });
    }
    return reservation;
  }

  /** Reserves the turn before calling the model, and releases it on any failure or if the client disconnects. */
  async function runTurn(user: User, timeZone: string, prompt: ChatMessage[], response: Response): Promise<AiResponse> {
    if (!model) {
      throw new ApiError('ai_unavailable', 'AI_BASE_URL is not configured.');
    }
    const reservation = hasPremium(user, getNow()) ? null : await reserveTurn(user, timeZone);
    try {
      await enforceRateLimit('completion', user.id);
      const text = await model.completeChat(prompt, createDisconnectSignal(response)).catch((cause: unknown) => {
        throw new ApiError('ai_unavailable', 'The model server did not return an answer.', { cause });
      });
      return { text, remainingTurnCount: reservation && getRemainingTurnCount(reservation, getNow()) };
    } catch (error) {
      if (reservation) {
        await repositories.quotas.releaseTurn(user.id, reservation);
      }
      throw error;
    }
  }

  return {
    answerTurn: ({ input, session, response }) =>
      runTurn(session.user, input.timeZone, buildTurnPrompt(input, getNow()), response),

    summarizeText: ({ input, session, response }) =>
      runTurn(session.user, input.timeZone, buildSummaryPrompt(input), response),

    async reportAnswer({ input, session }) {
      await enforceRateLimit('report', session.user.id);
      await repositories.reports.addReport({ ...input, createdAt: getNow() });
      return { status: 'ok' };
    },
  };
}
