export interface MessageDraft {
  /** An `smsto:` URI or a link that `packageName` handles. */
  uri: string;
  /** `null` for the default SMS app. */
  packageName: string | null;
  text: string;
}

export interface TelephonyService {
  /** Resolves to `false` for an emergency number, which Android lets an app enter in the dialer but not call. */
  placeCall: (phoneNumber: string) => Promise<boolean>;
  /** Opens the contact's data row of `mimeType` in `packageName`. Resolves to `false` if there is no such row. */
  placeAppCall: (contactId: string, packageName: string, mimeType: string) => Promise<boolean>;
  /** Resolves to the E.164 form of `phoneNumber` in the SIM's country, or to `null` if it has none. */
  formatInternationalNumber: (phoneNumber: string) => Promise<string | null>;
  /** Rejects when no app handles `draft`. */
  openDraft: (draft: MessageDraft) => Promise<void>;
}
