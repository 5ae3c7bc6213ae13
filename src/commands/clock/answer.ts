import type { TFunction } from 'i18next';
import type { ClockCardProps } from '../../domain/time/clockCard';
import type { Formatter } from '../../i18n/formatter';
import type { CommandResult } from '../types';

export interface AnswerContext {
  t: TFunction<'clock'>;
  formatter: Formatter;
  now: number;
  /** IANA identifier of the phone's zone. */
  timeZone: string;
}

export function createAnswer(text: string, props: ClockCardProps): CommandResult {
  // A sentence can end in "p. m." or "D.C.".
  return { kind: 'answer', text: text.replaceAll('..', '.'), body: { type: 'clock', props, replacesText: true } };
}
