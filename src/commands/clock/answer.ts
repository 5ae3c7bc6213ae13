import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/formatter';
import type { CommandResult } from '../types';

export interface AnswerContext {
  t: TFunction<'clock'>;
  formatter: Formatter;
  now: number;
  /** IANA identifier of the phone's zone. */
  timeZone: string;
}

export type ClockCardProps = {
  caption: string;
  value: string;
  details: string[];
  /** The other time zones of a region. */
  rows?: { label: string; value: string }[];
};

export function createAnswer(text: string, props: ClockCardProps): CommandResult {
  // A sentence can end in "p. m." or "D.C.".
  return { kind: 'answer', text: text.replaceAll('..', '.'), body: { type: 'clock', props, replacesText: true } };
}
