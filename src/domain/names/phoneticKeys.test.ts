import fc from 'fast-check';
import { getPersonalNameKeys } from './phoneticKeys';

test('the keys of a word do not depend on the other words of its batch', () => {
  const unit = fc.constantFrom(...'aeiouyhklmnprstvwx', 'sea', 'geof', 'gu', 'gh', 'ch', 'll', 'es');
  fc.assert(
    fc.property(fc.array(fc.string({ unit, minLength: 1, maxLength: 6 }), { minLength: 10 }), words => {
      const keyLists = getPersonalNameKeys(words);
      expect(words.map((_, index) => keyLists.map(keys => keys[index]))).toEqual(
        words.map(word => getPersonalNameKeys([word]).flat()),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
