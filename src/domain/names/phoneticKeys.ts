type RewriteRule = readonly [pattern: RegExp, replacement: string];

/** Returns one list per kind of key, with the key of each folded word. Words that share a key of a kind sound alike. */
export type PhoneticEncoder = (words: string[]) => (string | null)[][];

const MIN_CONSONANT_KEY_LENGTH = 7;

// Rules run on many words at once, one per line, which is faster than a call per word and rule.
// An uppercase replacement is a phoneme that later rules do not rewrite.
const COMMON_RULES: readonly RewriteRule[] = [
  [/ph/g, 'f'],
  [/ch(?=[lnr])/g, 'k'],
  [/t?ch|sh/g, 'C'],
  [/c(?=[eiy])|z/g, 's'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/y/g, 'i'],
  [/w/g, 'u'],
  [/h/g, ''],
  [/(.)\1+/g, '$1'],
];

const ENGLISH_RULES: readonly RewriteRule[] = [
  [/^(?:k(?=n)|w(?=r)|p(?=s))|gh(?![aeiou])/gm, ''],
  [/^h/gm, 'H'],
  [/^sea(?=n|mus)/gm, 'shau'],
  [/^geo(?=f)/gm, 'je'],
  [/([aeiou])v(?=[aeiou])/g, '$1f'],
  [/([^aeiou\n])\1e$/gm, '$1'],
  [/a([^aeiouy\n])e(s?)$/gm, 'A$1$2'],
  [/e[ae]|ie|ey$/gm, 'I'],
  [/([^aeiou\n])[iy]$/gm, '$1I'],
  [/[ae][iy]/g, 'A'],
  [/o[ou]|ew/g, 'u'],
  [/(..[^aeiou\n])(?:[eiy]|o(?=r))([lnr])$/gm, '$1e$2'],
  ...COMMON_RULES,
];

const SPANISH_RULES: readonly RewriteRule[] = [
  [/^x|g(?=[ei])/gm, 'j'],
  [/([gq])u(?=[ei])/g, '$1'],
  [/^gu(?=a)/gm, 'u'],
  [/^es(?=[cknpt])/gm, 's'],
  [/ll(?=[aeiou])/g, 'y'],
  [/v/g, 'b'],
  [/m(?=[bp]|$)/gm, 'n'],
  ...COMMON_RULES,
];

function applyRules(words: string[], rules: readonly RewriteRule[]): string[] {
  return rules.reduce((text, rule) => text.replace(rule[0], rule[1]), words.join('\n')).split('\n');
}

export function getPhoneticKeys(words: string[]): [englishKeys: string[], spanishKeys: string[]] {
  return [applyRules(words, ENGLISH_RULES), applyRules(words, SPANISH_RULES)];
}

/** Adds a key without inner vowels for a long name, whose spellings vary most in them: Katelyn and Kaitlin. */
export function getPersonalNameKeys(words: string[]): (string | null)[][] {
  const [englishKeys, spanishKeys] = getPhoneticKeys(words);
  const consonantKeys = englishKeys.map((key, index) =>
    words[index]!.length < MIN_CONSONANT_KEY_LENGTH ? null : key.replace(/(?!^)[aeiouAI](?!$)|e$/g, ''),
  );
  return [englishKeys, spanishKeys, consonantKeys];
}
