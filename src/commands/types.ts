import type { SagaGenerator } from 'typed-redux-saga';
import type { AssistantResult, Slots } from '../domain/assistantResult';

export type CommandResult = AssistantResult & {
  /** Replaces the matched intent when the phone's data decides it, as between an app and a file. */
  resolvedIntent?: string;
  /** Values that the handler resolved, such as `value` or `path`. They extend the matched slots and are not stored. */
  resolvedSlots?: Slots;
  /** Decimal string that a follow-up calculation continues from. */
  followUpValue?: string;
  /** Marks the result as private: it stays in memory, and this sentence is stored and backed up instead. */
  storedText?: string;
  /** Epoch milliseconds at which a private result is replaced by `storedText` in memory too. */
  expiresAt?: number;
};

/** Runs one intent. `null` means that the command has no reply, as for a button that only opens a screen. */
export type CommandHandler<IntentSlots = never> = (slots: IntentSlots) => SagaGenerator<CommandResult | null>;

/** Handlers by intent name, such as `timer.set`. */
export type CommandHandlers = Record<string, CommandHandler>;
