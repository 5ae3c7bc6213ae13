export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}

/** Returns the first index below `count` for which the monotonic `predicate` holds, or else the last index. */
export function findFirstIndex(count: number, predicate: (index: number) => boolean): number {
  let low = 0;
  let high = count - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Caches the results of `compute` for the last `capacity` distinct keys. */
export function memoizeByKey<Key, Value>(compute: (key: Key) => Value, capacity = Infinity): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return key => {
    if (!values.has(key)) {
      if (values.size >= capacity) values.delete(values.keys().next().value as Key);
      values.set(key, compute(key));
    }
    return values.get(key) as Value;
  };
}

/** Returns 0 and the running totals of `sizes`. */
export function accumulateSizes(sizes: number[]): number[] {
  let total = 0;
  return [0, ...sizes.map(size => (total += size))];
}

export function getAssetUrl(path: string): string {
  return new URL(path, location.href).href;
}
