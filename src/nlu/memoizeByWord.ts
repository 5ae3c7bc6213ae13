const MAX_WORD_COUNT = 10_000;

/** Caches the results of `computeValue`. The cache is cleared when it holds `MAX_WORD_COUNT` words. */
export function memoizeByWord<Value extends object | string | null>(
  computeValue: (word: string) => Value,
): (word: string) => Value {
  const values = new Map<string, Value>();
  return word => {
    let value = values.get(word);
    if (value === undefined) {
      if (values.size === MAX_WORD_COUNT) values.clear();
      values.set(word, (value = computeValue(word)));
    }
    return value;
  };
}
