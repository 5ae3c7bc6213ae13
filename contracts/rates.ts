import * as z from 'zod';

/** ISO 4217 code. */
export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);

export const ECB_SOURCE_NAME = 'European Central Bank';

export const ratesSchema = z.object({
  base: currencyCodeSchema,
  /** Units of each currency per unit of `base`, which is itself listed with rate 1. */
  rates: z.record(currencyCodeSchema, z.number().positive()),
  /** Epoch milliseconds at which the least recent of the merged sources was obtained. */
  fetchedAt: z.number(),
  /** Earliest publication date of the merged sources. A fetch on Sunday has Friday's rates. */
  publicationDate: z.iso.date(),
  /** Publishers of the merged sources, in order of precedence. `null` stands for those that name none. */
  sourceNames: z.array(z.string().nullable()).default([null]),
});
export type Rates = z.infer<typeof ratesSchema>;
