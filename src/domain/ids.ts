import { v4 } from 'uuid';

/** Returns a version 4 UUID for a record. Hermes has no `crypto`, so the result must not be used as a secret. */
export function createId(): string {
  return v4({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });
}
