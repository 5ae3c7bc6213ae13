import * as z from 'zod';

/** Body of every non-2xx response. `code` is a string so that an older app accepts codes added later. */
export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** Present when `code` is `quota_exceeded`. */
  remainingTurnCount: z.int().nonnegative().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** HTTP status of each error code that this version of the server returns. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  code_expired: 400,
  invalid_purchase: 400,
  unauthorized: 401,
  sign_in_required: 403,
  premium_required: 403,
  not_found: 404,
  purchase_owned: 409,
  backup_deleted: 409,
  payload_too_large: 413,
  backup_full: 413,
  quota_exceeded: 429,
  rate_limited: 429,
  internal_error: 500,
  ai_unavailable: 503,
  mail_unavailable: 503,
  rates_unavailable: 503,
  store_unavailable: 503,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;
