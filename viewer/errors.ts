import type { DocumentFailure } from '../contracts/viewer';

/** A failure with a known cause. Any other exception is reported as `corrupt`. */
export class DocumentError extends Error {
  readonly failure: DocumentFailure;

  constructor(failure: DocumentFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}
