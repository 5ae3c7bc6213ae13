import * as z from 'zod';
import { accountSchema } from './account';
import { languageSchema } from './language';
import { SIGN_IN_CODE_LENGTH } from './limits';

export const sessionResponseSchema = z.object({ token: z.string().min(1) });

/** The session that replaces the calling one. */
export const sessionChangeSchema = sessionResponseSchema.extend({ account: accountSchema });
export type SessionChange = z.infer<typeof sessionChangeSchema>;

/** Removes letter case, full-width forms, whitespace and the invisible characters that pasted text can contain. */
function normalizeCredential(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200b-\u200f\u202a-\u202e\u2060]/g, '')
    .toLowerCase();
}

export const emailSchema = z.string().max(320).overwrite(normalizeCredential).pipe(z.email().max(254));

export const signInCodeSchema = z
  .string()
  .max(64)
  .overwrite(normalizeCredential)
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/));

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema });

export const signInRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
