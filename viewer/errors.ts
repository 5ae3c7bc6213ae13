import type { DocumentFailure } from '../contracts/viewer';

/** A failure with a known cause. Any other exception is reported as `corrupt`. */
export class DocumentError extends Error {
  readonly failure: DocumentFailure;

  constructor(failure: DocumentFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

/** Each bundle has its own copy of `DocumentError`, so `instanceof` does not identify one. */
export function getFailure(error: unknown): DocumentFailure | undefined {
  return (error as Partial<DocumentError> | null)?.failure;
}
