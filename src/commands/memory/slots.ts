import type { PersonRequirement } from '../selection';

export interface MemorySaveSlots extends PersonRequirement {
  /** Without the possessive: "sister", "wifi password". Absent for a plain statement: "I am allergic to nuts". */
  key?: string;
  value?: string;
}

/** Slots of `memory.query` and `memory.delete`. */
export interface MemorySelection {
  /** Words of a fact's key or, for a plain statement, of its value. */
  key?: string;
  all?: boolean;
}

/** Words that begin a description rather than a name: "my sister is very late", "mi jefe es un pesado". */
const DESCRIPTION_PATTERN = new RegExp(
  '^(?:\\w{3,}(?:ing|ed|ful|ous|ish|able)|an?|the|so|very|too|really|always|in|at|on|out|here|home|sick|ill|late|' +
    'mad|angry|sad|mean|rude|nice|cool|great|crazy|old|dead|right|wrong|busy|pregnant|una?|el|la|de|muy|m[aá]s|tan|' +
    'mal[oa]|buen[oa]|mayor|menor|genial|\\w{3,}(?:os[oa]|ad[oa]|ble))(?!\\S)',
);

/** English capitalizes these adjectives like names. */
const ORIGIN_PATTERN = new RegExp(
  '^(?:American|Asian|Australian|Brazilian|British|Canadian|Catholic|Colombian|Cuban|Dutch|English|European|French|' +
    'German|Greek|Hindu|Indian|Irish|Italian|Jewish|Korean|Mexican|Muslim|Polish|Russian|Scottish|Spanish|\\w{4,}ese)$',
);

/** Words that begin a complaint rather than a value: "my number is blocked", "mi contraseña es incorrecta". */
const REMARK_PATTERN = new RegExp(
  '^(?:igual|como|secure|strong|safe|long|short|hard|easy|segur[oa]|larg[oa]|cort[oa]|f[aá]cil|weird|common|' +
    'rar[oa]|fe[oa]|terrible|awful|boring|ugly|not|no|so|very|too|really|always|still|being|getting|losing|winning|' +
    'missing|failing|broken|blocked|locked|expired|hacked|stolen|lost|gone|wrong|incorrect|invalid|weak|slow|full|' +
    'down|cold|late|bad|muy|tan|demasiado|incorrect[oa]|inv[aá]lid[oa]|err[oó]ne[oa]|d[eé]bil|lent[oa]|mal[oa]|' +
    'dif[ií]cil)(?![^\\s,.!])',
);

const NUMBER_PATTERN = new RegExp(
  '\\d|\\b(?:zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twe[ln]|thir|fort|fift|first|second|' +
    'cero|uno|dos|tre[cis]|cua[rt]|cinc|se[ist]|siete|och|nueve|noven|die[cz]|once|doce|catorce|quin|veint|primero)',
);

/** By key, what a value without a number or a capital letter must look like: not "my number is private". */
const VALUE_FORMATS: readonly (readonly [key: RegExp, value: RegExp])[] = [
  [/\b(?:number|code|pin|age|combination|id)$|^(?:n[uú]mero|c[oó]digo|pin|edad|dni)\b/i, /^(?:\w )+\w$/],
  [
    /(?:birthday|anniversary)$|^(?:cumpleaños|aniversario)/i,
    /day|tomorrow|hoy|mañana|\b(?:jan|ene|feb|ma[ry]|a[pb]r|ju[ln]|aug|ago|sep|oct|nov|d[ei]c)/,
  ],
  [/email(?: address)?$|^(?:correo|email)/i, /@| at | arroba /],
  [/name$|^(?:nombre|apodo)$/i, /^(?!.* (?:to|que)\b)/],
];

function isPlausibleValue(key: string, value: string): boolean {
  if (REMARK_PATTERN.test(value)) return false;
  if (value !== value.toLowerCase() || NUMBER_PATTERN.test(value)) return true;
  return VALUE_FORMATS.every(([keyPattern, valuePattern]) => !keyPattern.test(key) || valuePattern.test(value));
}

/** Rejects a bare statement, which would replace a fact, unless its value reads as a name or a value. */
export function buildMemorySaveSlots({
  requiresPerson,
  isBare,
  key,
  value,
}: MemorySaveSlots & { isBare?: boolean }): MemorySaveSlots | null {
  if (isBare && !isPlausibleValue(key ?? '', value ?? '')) return null;
  if (requiresPerson && (!value || DESCRIPTION_PATTERN.test(value) || ORIGIN_PATTERN.test(value) || /\d/.test(value)))
    return null;
  return { key, value: value?.replace(/\.$/, ''), requiresPerson };
}
