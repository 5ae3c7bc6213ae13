import * as z from 'zod';

export const planSchema = z.enum(['free', 'monthly', 'yearly', 'lifetime']);
export type Plan = z.infer<typeof planSchema>;

/** Timestamps are epoch milliseconds. */
export const accountSchema = z.object({
  userId: z.string(),
  /** `null` for an anonymous device account. */
  email: z.string().nullable(),
  plan: planSchema,
  /** End of the paid plan; in the past for a lapsed one. `null` for a lifetime plan or if there never was one. */
  planExpiresAt: z.number().nullable(),
  lastBackupAt: z.number().nullable(),
  /** `null` for a premium account. */
  remainingTurnCount: z.int().nonnegative().nullable(),
});
export type Account = z.infer<typeof accountSchema>;
