import { createHash } from 'node:crypto';
import type { Language } from '../../contracts/language';
import { loadGrammars, matchCommands } from '../../src/assistant/understanding/matchCommands';
import { capitalizeText } from '../../src/domain/text';
import { parsePattern } from '../../src/nlu/grammar/parsePattern';
import { NO_INTENT, type PatternNode } from '../../src/nlu/grammar/types';
import { LEXICONS } from '../../src/nlu/lexicon';
import { createSampleContext, getSampleValue } from './sampleValues';

interface Expansion {
  intent: string;
  pattern: string;
  /** Words, with `{key}` for each slot. It has no modifiers, politeness or inflected forms. */
  template: string;
  /** `template` with a sample value in each slot. */
  text: string;
  /** Whether `text` matches `intent`. An exclusion or a more specific pattern can prevent that. */
  isReachable: boolean;
}

const NUMBER_SPACE = 2 ** 32;

/** Returns a deterministic generator of numbers in [0, 1). */
function createRandom(seed: string): () => number {
  let state = createHash('sha1').update(seed).digest().readUInt32BE();
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / NUMBER_SPACE;
}

function sampleWords(node: PatternNode, classes: ReadonlyMap<string, PatternNode>, random: () => number): string[] {
  const sampleChild = (child: PatternNode): string[] => sampleWords(child, classes, random);
  switch (node.type) {
    case 'word':
      return [node.symbol.replace('~', '')];
    case 'class':
      return sampleChild(classes.get(node.name)!);
    case 'sequence':
      return node.children.flatMap(sampleChild);
    case 'choice':
      return sampleChild(node.children[Math.floor(random() * node.children.length)]!);
    case 'optional':
      return random() < 0.5 ? sampleChild(node.child) : [];
    case 'group':
    case 'inclusion':
      return sampleChild(node.child);
    case 'slot':
      return [`{${node.slotName}:${node.typeName}}`];
    case 'gap':
      return node.slotName && node.kind !== 'strict' ? [`{${node.slotName}}`] : [];
    default:
      return [];
  }
}

/** Draws `sampleCount` expansions of each pattern, since some have millions, and returns the distinct ones. */
export function expandGrammar(language: Language, sampleCount: number): Expansion[] {
  const grammars = loadGrammars(language);
  const classes = new Map(
    [LEXICONS[language], ...grammars]
      .flatMap(grammar => Object.entries(grammar.classes ?? {}))
      .map(([name, source]) => [name, parsePattern(source)]),
  );
  const context = createSampleContext(language);
  return grammars
    .flatMap(grammar => grammar.rules)
    .filter(({ intent }) => intent !== NO_INTENT)
    .flatMap(({ intent, patterns }) =>
      patterns.flatMap(pattern => {
        const root = parsePattern(pattern);
        const formatValue = pattern.includes('{isCapitalized=true}') ? capitalizeText : String;
        const random = createRandom(pattern);
        const templates = new Set(
          Array.from({ length: sampleCount }, () => sampleWords(root, classes, random).join(' ')),
        );
        return [...templates].map(template => {
          const text = template.replace(/\{([\w:]+)\}/g, (_, key: string) =>
            formatValue(getSampleValue(key, language)),
          );
          return {
            intent,
            pattern,
            template,
            text,
            isReachable:
              matchCommands(text, { ...context, previousIntent: intent === 'dialog.cancel' ? 'timer.set' : intent })[0]
                ?.intent === intent,
          };
        });
      }),
    );
}

/** Expansions that differ only in the names or types of their slots count once. */
export function countTemplates(expansions: readonly Expansion[]): number {
  return new Set(expansions.map(expansion => expansion.template.replace(/\{.*?\}/g, '{}'))).size;
}
