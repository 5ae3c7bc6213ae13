/** Hermes has this global, but the types of React Native omit it. */
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };

/** SQLite stores a larger value, but it exceeds Android's cursor window, so every read that includes it fails. */
const MAX_VALUE_BYTE_COUNT = 2_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;
/** Each key is a bound variable, and SQLite allows 32,766 in a statement. */
const MAX_BATCH_KEY_COUNT = 30_000;

export function assertValueSizes(items: Record<string, string>): void {
  for (const [key, value] of Object.entries(items)) {
    if (value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTE_COUNT) continue;
    if (new TextEncoder().encode(value).length > MAX_VALUE_BYTE_COUNT)
      throw new RangeError(`value of ${key} exceeds ${MAX_VALUE_BYTE_COUNT} bytes`);
  }
}

export function splitKeys(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_BATCH_KEY_COUNT) }, (_, index) =>
    keys.slice(index * MAX_BATCH_KEY_COUNT, (index + 1) * MAX_BATCH_KEY_COUNT),
  );
}
