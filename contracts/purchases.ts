import * as z from 'zod';
import { accountSchema, planSchema } from './account';

export const paidPlanSchema = planSchema.exclude(['free']);
export type PaidPlan = z.infer<typeof paidPlanSchema>;

/** Google Play product id of each plan. `lifetime` is a one-time product; the others are subscriptions. */
export const PRODUCT_IDS = {
  monthly: 'premium_monthly',
  yearly: 'premium_yearly',
  lifetime: 'premium_lifetime',
} as const satisfies Record<PaidPlan, string>;

export function findProductPlan(productId: string): PaidPlan | undefined {
  return paidPlanSchema.options.find(plan => PRODUCT_IDS[plan] === productId);
}

export const purchaseRequestSchema = z.object({
  productId: z.string().min(1).max(200),
  purchaseToken: z
    .string()
    .max(2_000)
    .regex(/^[\w-][\w.-]*$/),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

export const purchaseResponseSchema = z.object({
  /** `pending`: not paid yet. `inactive`: expired, on hold, paused, refunded or replaced. */
  status: z.enum(['active', 'pending', 'inactive']),
  account: accountSchema,
});
export type PurchaseResponse = z.infer<typeof purchaseResponseSchema>;
