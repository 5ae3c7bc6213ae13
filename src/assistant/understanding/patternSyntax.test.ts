import { parsePattern } from '../../nlu/grammar/parsePattern';
import { LEXICONS } from '../../nlu/lexicon';
import { loadGrammars } from './matchCommands';

/** Reads every `child`, which parses the deferred groups. */
function listClassNames(node) {
  return node.type === 'class'
    ? [node.name]
    : (node.children ?? (node.child ? [node.child] : [])).flatMap(listClassNames);
}

test.each(['en', 'es'])('every pattern, modifier and class parses and names only defined classes (%s)', language => {
  const grammars = loadGrammars(language);
  const classes = Object.assign({}, LEXICONS[language].classes, ...grammars.map(grammar => grammar.classes));
  const ruleSources = grammars.flatMap(({ rules }) =>
    rules.flatMap(rule => rule.patterns.concat(rule.modifiers ?? [])),
  );
  const names = [...Object.values(classes), ...ruleSources].flatMap(source => listClassNames(parsePattern(source)));
  expect(names.filter(name => !Object.hasOwn(classes, name))).toEqual([]);
});
