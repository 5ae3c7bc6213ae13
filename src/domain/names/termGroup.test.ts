import fc from 'fast-check';
import { distance } from 'fastest-levenshtein';
import { TermGroup } from './termGroup';

const LETTERS = ['a', 'b', 'c'];

function listWords(length) {
  return length === 0 ? [''] : listWords(length - 1).flatMap(word => LETTERS.map(letter => word + letter));
}

function listTranspositions(text) {
  return [...text].map(
    (letter, index) => text.slice(0, index) + text.charAt(index + 1) + letter + text.slice(index + 2),
  );
}

test.each([3, 4, 5, 6, 7])('finds what a scan of every word of %d letters finds', termLength => {
  const words = listWords(termLength);
  const group = new TermGroup(termLength);
  for (const text of words) group.addTerm({ text });
  const query = fc.string({ unit: fc.constantFrom(...LETTERS, 'd'), minLength: 2, maxLength: termLength + 2 });
  fc.assert(
    fc.property(query, fc.constantFrom(1, 2), (text, maxEditCount) => {
      const transpositions = listTranspositions(text);
      expect(group.findMisspellings(text, maxEditCount).map(({ term }) => term.text)).toEqual(
        words.filter(word => distance(text, word) <= maxEditCount || transpositions.includes(word)),
      );
      const containingWords = [];
      group.visitContainingTerms(text, term => containingWords.push(term.text));
      expect(containingWords).toEqual(words.filter(word => word.includes(text)));
    }),
    { seed: 1, numRuns: 40 },
  );
});
