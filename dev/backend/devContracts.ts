import { z } from 'zod';

// Shapes of the development routes. The browser imports this module too.

export const faultSchema = z.object({ mode: z.enum(['none', 'delay', 'refuse', 'quota']) });
export type FaultMode = z.infer<typeof faultSchema>['mode'];

export interface Mail {
  to: string;
  subject: string;
  text: string;
  receivedAt: number;
}

/** A purchase in the fake Google Play. */
export const fakePurchaseSchema = z.object({
  productId: z.string(),
  state: z.enum(['active', 'pending', 'pendingCanceled', 'grace', 'canceled', 'onHold', 'paused', 'expired']),
  /** Defaults to one billing period from now. */
  expiresAt: z.number().optional(),
  accountId: z.string().optional(),
  replacedToken: z.string().optional(),
  isAcknowledged: z.boolean().optional(),
  isVoided: z.boolean().optional(),
});
export type FakePurchase = z.infer<typeof fakePurchaseSchema>;
