import { z } from 'zod';
import { AI_TIMEOUT_MS, MAX_ANSWER_LENGTH } from '../../contracts/limits';
import { UpstreamError } from '../logger';

const MAX_OUTPUT_TOKEN_COUNT = 700;
const TEMPERATURE = 0.4;

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ModelClient {
  /** Resolves to a non-empty answer of at most MAX_ANSWER_LENGTH characters. */
  completeChat: (messages: ChatMessage[], signal: AbortSignal) => Promise<string>;
}

interface ModelOptions {
  /** The URL that precedes `/chat/completions`. A bare origin implies `/v1`. */
  baseUrl: string;
  apiKey?: string;
  model?: string;
  timeoutMs?: number;
}

const completionSchema = z.object({
  choices: z.array(
    z.object({ message: z.object({ content: z.string().nullish() }), finish_reason: z.string().nullish() }),
  ),
});

function getCompletionsUrl(baseUrl: string): URL {
  const url = new URL(baseUrl);
  url.pathname = `${url.pathname.replace(/\/+$/, '') || '/v1'}/chat/completions`;
  return url;
}

/** The opening tag can be part of the chat template, and the closing tag is missing if the output was cut off. */
function removeReasoning(content: string): string {
  return content.split('</think>').at(-1)!.split('<think>')[0]!;
}

function extractAnswer(body: unknown): string {
  const [choice] = completionSchema.parse(body).choices;
  const answer = removeReasoning(choice?.message.content ?? '').trim();
  if (!answer) {
    throw new UpstreamError('The model server returned an empty answer.');
  }
  const isTruncated = choice?.finish_reason === 'length' || answer.length > MAX_ANSWER_LENGTH;
  return isTruncated ? `${answer.slice(0, MAX_ANSWER_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…` : answer;
}

/** A client of the chat completions API of llama.cpp, vLLM and Ollama: one deadline, no retries, no streaming. */
export function createModelClient({ baseUrl, apiKey, model, timeoutMs = AI_TIMEOUT_MS }: ModelOptions): ModelClient {
  const url = getCompletionsUrl(baseUrl);
  return {
    async completeChat(messages, signal) {
      // AbortSignal.any() holds its sources weakly on Node 20, where an AbortSignal.timeout() can be collected unfired.
      const deadline = new AbortController();
      const timer = setTimeout(
        () => deadline.abort(new UpstreamError(`The model server did not answer within ${timeoutMs} ms.`)),
        timeoutMs,
      );
      try {
        const response = await fetch(url, {
          method: 'POST',
          redirect: 'error',
          signal: AbortSignal.any([signal, deadline.signal]),
          headers: { 'Content-Type': 'application/json', ...(apiKey && { Authorization: `Bearer ${apiKey}` }) },
          body: JSON.stringify({
            model,
            // llama.cpp answers 500 to an unpaired surrogate, and logs the prompt.
            messages: messages.map(({ role, content }) => ({ role, content: content.toWellFormed() })),
            max_tokens: MAX_OUTPUT_TOKEN_COUNT,
            temperature: TEMPERATURE,
            stream: false,
          }),
        });
        if (!response.ok) {
          await response.body?.cancel();
          const hint = response.status === 400 ? ' Check AI_MODEL and the context size of each slot.' : '';
          throw new UpstreamError(`The model server answered with status ${response.status}.${hint}`);
        }
        return extractAnswer(await response.json());
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
