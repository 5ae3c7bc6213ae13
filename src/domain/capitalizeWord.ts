import { capitalizeText } from './text';

/** Capitalizes `text` only if it starts with a plain lowercase word, unlike "iPhone", "x7Rq2" or "ana@example.com". */
export function capitalizeWord(text: string): string {
  return /^\p{Ll}+[,:]?(?:\s|$)/u.test(text) ? capitalizeText(text) : text;
}
