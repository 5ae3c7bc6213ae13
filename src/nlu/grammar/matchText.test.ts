import fc from 'fast-check';
import { LEXICONS } from '../lexicon';
import { SLOT_TYPES } from '../slots/registry';
import { CompiledGrammar } from './compiledGrammar';
import { matchText } from './matchText';
import { parsePattern } from './parsePattern';

function matchPattern(pattern, text, { language = 'en', ...rule } = {}) {
  const grammar = new CompiledGrammar(
    LEXICONS[language],
    [{ rules: [{ intent: 'test', patterns: [pattern], ...rule }] }],
    SLOT_TYPES,
  );
  return matchText(grammar, text, { language, region: 'US', now: 0, appLabels: [] })[0]?.slots ?? null;
}

test.each([
  ['water (ferns|roses)', 'Water the ROSES!', {}],
  ['water (ferns|roses)', 'water tulips', null],
  ['(water roses) +5', 'water the roses', null],
  ['water & roses', 'roses, water them', {}],
  ['water roses', 'water seven big roses', null],
  ['water ... roses', 'water seven big roses', {}],
  ['^ water $ +5', 'could you water, please', {}],
  ['^ water $ +5', 'the water', null],
  ['(water !roses) ...', 'water roses', null],
  ['(water !!roses) {plant:name}', 'water roses', { plant: 'roses' }],
  ['~water ~daisy', 'watering daisies', {}],
  ['(to do) +1', 'to-do', {}],
  ['water {count:integer} {isUrgent=true}', 'water twenty one', { count: 21, isUrgent: true }],
  ['water {plant:name} +1', 'water my Aloë Vera please', { plant: 'Aloë Vera' }],
  ['say {body:text}', 'say: "Um, don\'t  go"', { body: "Um, don't  go" }],
  ['water {plant:name} ?fern', 'water the tall fern outside', { plant: 'tall fern outside' }],
  ['ask {person:name} ?if {question:text}', 'ask Nora if it rains', { person: 'Nora', question: 'if it rains' }],
  ['* water roses +9', "I don't want to water roses", null],
])('pattern "%s" on "%s"', (pattern, text, expectedSlots) => {
  expect(matchPattern(pattern, text)).toEqual(expectedSlots);
});

test('a modifier is removed from a phrase but not from verbatim text', () => {
  const rule = { modifiers: 'for {seconds:duration} | gently' };
  const text = 'do water for 2 minutes gently outside';
  expect(matchPattern('do {task:phrase} +1', text, rule)).toEqual({ seconds: 120, task: 'water gently outside' });
  expect(matchPattern('do {task:text} +1', text, rule)).toEqual({ task: 'water for 2 minutes gently outside' });
});

test.each([
  ['~poner', 'pon ponme poné ponga póngamelo pongas pondrías pusieras poner ponerle'],
  ['~buscar', 'busca búscame busque buscá buscarías'],
  ['~mostrar', 'muestra muéstrame muestre mostrame'],
  ['~empezar', 'empieza empiece'],
  ['~reducir', 'reduce reduzca'],
  ['~elegir', 'elige elija'],
  ['~decirle', 'dile decile dígale diles'],
])('%s matches its request forms', (pattern, forms) => {
  expect(forms.split(' ').filter(form => !matchPattern(pattern, form, { language: 'es' }))).toEqual([]);
});

test('a lemma with a pronoun requires that pronoun', () => {
  expect(matchPattern('~decirle', 'dime', { language: 'es' })).toBeNull();
  expect(matchPattern('~recordarme', 'quiero que me recuerdes', { language: 'es' })).toEqual({});
});

test.each(['(a|b', 'a]', 'a | | b', '[]', ''])('rejects the malformed pattern "%s"', pattern => {
  expect(() => parsePattern(pattern)).toThrow(SyntaxError);
});

test('names an undefined class or slot type', () => {
  expect(() => matchPattern('<plant>', 'fern')).toThrow('Class <plant> is not defined');
  expect(() => matchPattern('{kind:plant}', 'fern')).toThrow('Slot type "plant" is not defined');
});

test('verbatim text is a substring of the utterance', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), body => {
      expect(body).toContain(matchPattern('^ say {body:text}', `say ${body}`).body ?? '');
    }),
    { seed: 1, numRuns: 100 },
  );
});
