import type { SagaGenerator } from 'typed-redux-saga';
import type { Message } from '../conversations/schemas';
import { MESSAGE_LEDGER, readLedger, writeLedger } from './ledger';

/** A page of exactly this length is followed by another. Pages keep a stored value below its limit of 2 MB. */
export const FINGERPRINT_PAGE_LENGTH = 2_000;

/** Identifies a version of a message within its conversation. */
export function getMessageFingerprint({ id, updatedAt }: Message): string {
  return id.slice(-8) + updatedAt.toString(36);
}

function formatPageKey(conversationId: string, pageIndex: number): string {
  return pageIndex === 0 ? conversationId : `${conversationId}/${pageIndex}`;
}

/** Returns all fingerprints of a conversation. `firstPage` is its ledger entry, which callers read in bulk. */
export function* readFingerprints(conversationId: string, firstPage: string[] = []): SagaGenerator<Set<string>> {
  const fingerprints = new Set(firstPage);
  for (let page = firstPage, pageIndex = 1; page.length === FINGERPRINT_PAGE_LENGTH; pageIndex++) {
    const key = formatPageKey(conversationId, pageIndex);
    page = (yield* readLedger(MESSAGE_LEDGER, [key])).get(key) ?? [];
    page.forEach(fingerprint => fingerprints.add(fingerprint));
  }
  return fingerprints;
}

/** Replaces the fingerprints of one conversation after another, and can save in the middle of one. */
export class FingerprintWriter {
  private readonly unsavedPages: [key: string, fingerprints: string[]][] = [];
  private conversationId = '';
  private pageCount = 0;
  private page: string[] = [];

  startConversation(conversationId: string): void {
    this.conversationId = conversationId;
    this.pageCount = 0;
    this.startPage();
  }

  addFingerprint(fingerprint: string): void {
    if (this.page.push(fingerprint) === FINGERPRINT_PAGE_LENGTH) this.startPage();
  }

  *savePages(): SagaGenerator<void> {
    yield* writeLedger(MESSAGE_LEDGER, this.unsavedPages);
    this.unsavedPages.splice(0, this.unsavedPages.length - 1);
  }

  private startPage(): void {
    this.page = [];
    this.unsavedPages.push([formatPageKey(this.conversationId, this.pageCount++), this.page]);
  }
}
