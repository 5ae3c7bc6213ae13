import type { SagaGenerator } from 'typed-redux-saga';
import { createContactResolver } from '../../commands/contacts/destinations';
import type { PersonRequirement } from '../../commands/selection';
import type { Command } from '../../domain/assistantResult';
import { listFoldedWords, matchLeadingRelation } from '../../domain/contacts/relations';
import { getServices } from '../../store/effects';
import { checkPermission } from '../../store/permissions/sagas';
import { GIVEN_NAMES } from './givenNames';

interface PersonSlots extends PersonRequirement {
  recipient?: string;
  sender?: string;
  value?: string;
}

/** Folded words that stand for a recipient without naming one. */
const RECIPIENT_WORDS = new Set(
  `someone somebody everyone everybody him her them home work office group team honey babe
  alguien todos casa trabajo oficina grupo carino`.split(/\s+/),
);

function resemblesPersonName(name: string): boolean {
  const words = listFoldedWords(name);
  const [firstWord = ''] = words;
  if (name !== name.toLowerCase()) return true;
  return GIVEN_NAMES.has(firstWord) || RECIPIENT_WORDS.has(firstWord) || Boolean(matchLeadingRelation(words));
}

/** Returns no command if the only one requires a person and its name is neither written as one nor a contact's. */
export function* verifyPersonName(commands: Command[]): SagaGenerator<Command[]> {
  const { requiresPerson, recipient, sender, value }: PersonSlots = commands[0]?.slots ?? {};
  const name = recipient ?? sender ?? value;
  if (!requiresPerson || commands.length > 1 || !name || resemblesPersonName(name)) return commands;
  // A call or message goes on to request the permission, but a fact would replace the saved one at once.
  const unverifiedCommands = value === undefined ? commands : [];
  try {
    if (!(yield* checkPermission('contacts'))) return unverifiedCommands;
    const { matches, rememberedValue } = (yield* createContactResolver()).resolveRecipient(name);
    return matches.length > 0 || rememberedValue ? commands : [];
  } catch (error) {
    (yield* getServices()).logger.logError('search the contacts', error);
    return unverifiedCommands;
  }
}
