type RewriteRule = readonly [pattern: RegExp, replacement: string];

const MIN_CONSONANT_KEY_LENGTH = 7;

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
  [/^(?:k(?=n)|w(?=r)|p(?=s))|gh(?![aeiou])/g, ''],
  [/^h/, 'H'],
  [/^sea(?=n|mus)/, 'shau'],
  [/^geo(?=f)/, 'je'],
  [/([aeiou])v(?=[aeiou])/g, '$1f'],
  [/([^aeiou])\1e$/, '$1'],
  [/a([^aeiouy])e(s?)$/, 'A$1$2'],
  [/e[ae]|ie|ey$/g, 'I'],
  [/([^aeiou])[iy]$/, '$1I'],
  [/[ae][iy]/g, 'A'],
  [/o[ou]|ew/g, 'u'],
  [/(..[^aeiou])(?:[eiy]|o(?=r))([lnr])$/, '$1e$2'],
  ...COMMON_RULES,
];

const SPANISH_RULES: readonly RewriteRule[] = [
  [/^x|g(?=[ei])/g, 'j'],
  [/([gq])u(?=[ei])/g, '$1'],
  [/^gu(?=a)/, 'u'],
  [/^es(?=[cknpt])/, 's'],
  [/ll(?=[aeiou])/g, 'y'],
  [/v/g, 'b'],
  [/m(?=[bp]|$)/g, 'n'],
  ...COMMON_RULES,
];

function applyRules(word: string, rules: readonly RewriteRule[]): string {
  return rules.reduce((key, rule) => key.replace(rule[0], rule[1]), word);
}

/** Returns one key per language for a folded `word`. Words that share a key sound alike in that language. */
export function getPhoneticKeys(word: string): string[] {
  return [`en:${applyRules(word, ENGLISH_RULES)}`, `es:${applyRules(word, SPANISH_RULES)}`];
}

/** Adds a key without inner vowels for a long name, whose spellings vary most in them: Katelyn and Kaitlin. */
export function getPersonalNameKeys(word: string): string[] {
  const keys = getPhoneticKeys(word);
  if (word.length < MIN_CONSONANT_KEY_LENGTH) return keys;
  return [...keys, `consonants:${keys[0]!.replace(/(?<!:)[aeiouAI](?!$)|e$/g, '')}`];
}
