import { alarms } from './alarms';
import { calendar } from './calendar';
import { clock } from './clock';
import { contacts } from './contacts';
import { currency } from './currency';
import { device } from './device';
import { dialog } from './dialog';
import { documents } from './documents';
import type { CommandDomain } from './domain';
import { lists } from './lists';
import { math } from './math';
import { memory } from './memory';
import { messages } from './messages';
import { notes } from './notes';
import { open } from './open';
import { random } from './random';
import { reminders } from './reminders';
import { screen } from './screen';
import { settings } from './settings';
import { steps } from './steps';
import { timers } from './timers';
import type { CommandHandler } from './types';
import { units } from './units';
import { weather } from './weather';

/** Of two matches with equal scores, the earlier domain's wins. */
export const COMMAND_DOMAINS = {
  dialog,
  math,
  units,
  currency,
  random,
  clock,
  timers,
  alarms,
  reminders,
  calendar,
  contacts,
  messages,
  notes,
  lists,
  memory,
  device,
  screen,
  documents,
  steps,
  weather,
  settings,
  open,
} satisfies Record<string, CommandDomain>;

export type DomainName = keyof typeof COMMAND_DOMAINS;

/** Loads the handlers of the one domain that declares the prefix of `intent`. */
export function findHandler(intent: string): CommandHandler | undefined {
  const [prefix = ''] = intent.split('.');
  return Object.values(COMMAND_DOMAINS)
    .find(domain => domain.intentPrefixes.includes(prefix))
    ?.loadHandlers()[intent];
}
