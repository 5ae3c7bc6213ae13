import * as z from 'zod';
import { languageSchema } from './language';
import { MAX_ANSWER_LENGTH, MAX_HISTORY_EXCHANGE_COUNT, MAX_SUMMARY_TEXT_LENGTH, MAX_TURN_TEXT_LENGTH } from './limits';

/** IANA time zone identifier, such as `Europe/Madrid`. */
const timeZoneSchema = z.string().min(1).max(64);

const questionSchema = z.string().trim().min(1).max(MAX_TURN_TEXT_LENGTH);

const exchangeSchema = z.object({ question: questionSchema, answer: z.string().max(MAX_ANSWER_LENGTH) });
export type Exchange = z.infer<typeof exchangeSchema>;

export const turnRequestSchema = z.object({
  text: questionSchema,
  language: languageSchema,
  conversationId: z.uuid(),
  timeZone: timeZoneSchema,
  /** Earlier `/ai/turn` exchanges of the conversation, oldest first. */
  history: z.array(exchangeSchema).max(MAX_HISTORY_EXCHANGE_COUNT).default([]),
});
export type TurnRequest = z.infer<typeof turnRequestSchema>;

export const summaryRequestSchema = z.object({
  text: z.string().trim().min(1).max(MAX_SUMMARY_TEXT_LENGTH),
  source: z.enum(['document', 'screen']),
  language: languageSchema,
  timeZone: timeZoneSchema,
});
export type SummaryRequest = z.infer<typeof summaryRequestSchema>;

export const aiResponseSchema = z.object({
  text: z.string().trim().min(1).max(MAX_ANSWER_LENGTH),
  /** `null` for a premium account. */
  remainingTurnCount: z.int().nonnegative().nullable(),
});
export type AiResponse = z.infer<typeof aiResponseSchema>;

export const REPORT_REASONS = ['offensive', 'harmful', 'inaccurate', 'other'] as const;

export const reportRequestSchema = z.object({
  answer: z.string().trim().min(1).max(MAX_ANSWER_LENGTH),
  reason: z.enum(REPORT_REASONS),
  language: languageSchema,
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
