import { put, type SagaGenerator } from 'typed-redux-saga';
import type { AssistantResult } from '../../domain/assistantResult';
import {
  findReplacedFact,
  MAX_FACT_KEY_LENGTH,
  MAX_FACT_VALUE_LENGTH,
  stripPossessive,
  type FactContent,
} from '../../domain/memory/facts';
import { searchFacts } from '../../domain/memory/recall';
import { capitalizeText } from '../../domain/text';
import { loadFacts, saveFact } from '../../store/memory/sagas';
import { factsDeleted, factsSaved, type MemoryFact } from '../../store/memory/slice';
import { getTranslator } from '../../store/settings/localization';
import { createNavigationAction } from '../cardActions';
import type { CommandHandlers, CommandResult } from '../types';
import { createFactContent, formatFact } from './factText';
import type { MemorySaveSlots, MemorySelection } from './slots';

interface RevertSlots {
  savedFact?: FactContent;
  removedFacts: MemoryFact[];
}

const MAX_SHOWN_FACT_COUNT = 6;

function createFactBody(facts: readonly FactContent[], replacesText = false): AssistantResult['body'] {
  return { type: 'factList', props: { facts: facts.map(({ key, value }) => ({ key, value })) }, replacesText };
}

function* rememberFact(slots: MemorySaveSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('memory');
  if (!slots.value) {
    const command = { intent: 'memory.save', slots: { ...slots } };
    return { kind: 'question', text: t('askValue'), command, slotName: 'value' };
  }
  const savedFact = createFactContent(slots.key ?? '', slots.value);
  if (savedFact.key.length > MAX_FACT_KEY_LENGTH || savedFact.value.length > MAX_FACT_VALUE_LENGTH)
    return { kind: 'error', text: t('tooLong', { keyLimit: MAX_FACT_KEY_LENGTH, valueLimit: MAX_FACT_VALUE_LENGTH }) };
  const replacedFact = yield* saveFact(savedFact);
  return {
    kind: 'done',
    text:
      replacedFact && replacedFact.value !== savedFact.value
        ? t('replaced', { value: replacedFact.value })
        : t('saved'),
    body: createFactBody([savedFact]),
    undoCommand: { intent: 'memory.revert', slots: { savedFact, removedFacts: replacedFact ? [replacedFact] : [] } },
  };
}

function* explainMissingFact(key: string | undefined): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('memory');
  return { kind: 'answer', text: key ? t('unknown', { key: stripPossessive(key) }) : t('nothingSaved') };
}

function* recallFacts({ key }: MemorySelection): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('memory');
  const facts = key ? searchFacts(yield* loadFacts(), key) : yield* loadFacts();
  const [firstFact] = facts;
  if (!firstFact) return yield* explainMissingFact(key);
  if (key && facts.length === 1) {
    // The reply uses the key as it was asked for, which can be in the other language.
    const askedFact = { key: stripPossessive(key).replace(/^(?:the|el|l[ao]s?) /i, ''), value: firstFact.value };
    const fact = findReplacedFact(facts, askedFact) ? askedFact : firstFact;
    return { kind: 'answer', text: formatFact(fact, t), body: createFactBody([fact], true) };
  }
  const shownFacts = facts.slice(0, MAX_SHOWN_FACT_COUNT);
  const title = t('factCount', { count: facts.length });
  return {
    kind: 'answer',
    title,
    text: [`${title}.`, ...shownFacts.map(fact => formatFact(fact, t))].join(' '),
    body: createFactBody(shownFacts, true),
    actions: [createNavigationAction(t('openMemory'), { name: 'Memory' })],
  };
}

function* eraseFacts({ ids }: { ids: string[] }): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('memory');
  const removedFacts = (yield* loadFacts()).filter(({ id }) => ids.includes(id));
  yield* put(factsDeleted(removedFacts));
  const text = t(ids.length > 1 ? 'forgottenAll' : 'forgotten');
  return {
    kind: 'done',
    text,
    body: removedFacts.length === 1 ? createFactBody(removedFacts) : undefined,
    undoCommand: { intent: 'memory.revert', slots: { removedFacts } },
    // The body and the undo command hold what was forgotten.
    storedText: text,
  };
}

function* forgetFacts({ key, all }: MemorySelection): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('memory');
  if (!key && !all) {
    const command = { intent: 'memory.delete', slots: {} };
    return { kind: 'question', text: t('askForgottenKey'), command, slotName: 'key' };
  }
  const facts = key ? searchFacts(yield* loadFacts(), key) : yield* loadFacts();
  const ids = facts.map(fact => fact.id);
  if (facts.length === 0) return yield* explainMissingFact(key);
  if (!key) {
    return {
      kind: 'confirmation',
      title: t('clearTitle'),
      text: t('clearMessage', { count: facts.length }),
      speech: `${t('clearMessage', { count: facts.length })} ${t('clearTitle')}`,
      confirmLabel: t('forget'),
      isDestructive: true,
      options: [{ label: '', command: { intent: 'memory.erase', slots: { ids } } }],
    };
  }
  if (facts.length === 1) return yield* eraseFacts({ ids });
  const options = facts.slice(0, MAX_SHOWN_FACT_COUNT).map(fact => ({
    label: capitalizeText(fact.key || fact.value),
    detail: fact.key && fact.value,
    command: { intent: 'memory.erase', slots: { ids: [fact.id] } },
  }));
  return { kind: 'choice', text: t('whichFact'), options, storedText: t('whichFact') };
}

/** Undoes a save or a deletion, except for the keys that have changed again since. */
function* revertFacts({ savedFact, removedFacts }: RevertSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('memory');
  const facts = yield* loadFacts();
  const isUnchanged = (fact: FactContent): boolean => findReplacedFact(facts, fact)?.value === savedFact?.value;
  const restoredFacts = removedFacts.filter(isUnchanged);
  if (savedFact && isUnchanged(savedFact)) yield* put(factsDeleted([savedFact]));
  else if (restoredFacts.length === 0) return { kind: 'error', text: t('changedSince') };
  yield* put(factsSaved(restoredFacts));
  return { kind: 'done', text: t('restored') };
}

export const handlers: CommandHandlers = {
  'memory.save': rememberFact,
  'memory.query': recallFacts,
  'memory.delete': forgetFacts,
  'memory.erase': eraseFacts,
  'memory.revert': revertFacts,
};
