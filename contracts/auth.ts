import { z } from 'zod';

export const sessionResponseSchema = z.object({ token: z.string().min(1) });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
