import { z } from 'zod';

/** Body of every non-2xx response. `code` is a string so that an older app accepts codes added later. */
export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** Present when `code` is `quota_exceeded`. */
  remainingTurnCount: z.int().nonnegative().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
