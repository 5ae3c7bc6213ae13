import * as z from 'zod';
import { assistantResultSchema } from '../../domain/assistantResult';
import { syncFields } from '../persistence/bindings';

export const MAX_TITLE_LENGTH = 80;

export const conversationSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** Start of the latest message. */
  preview: z.string(),
  pinned: z.boolean(),
  createdAt: z.number(),
  lastMessageAt: z.number(),
  ...syncFields,
});
export type Conversation = z.infer<typeof conversationSchema>;

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  source: z.enum(['offline', 'cloud']),
  /** Strictly increasing within a conversation. */
  createdAt: z.number(),
  updatedAt: z.number(),
  intent: z.string().optional(),
  result: assistantResultSchema.optional(),
  followUpValue: z.string().optional(),
  /** What the user did with the card. */
  resolution: z.enum(['confirmed', 'cancelled', 'undone']).optional(),
});
export type Message = z.infer<typeof messageSchema>;

export const sessionSchema = z.object({
  /** `null` until the first message of a new conversation. */
  conversationId: z.string().nullable(),
  lastActiveAt: z.number(),
  draft: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;
