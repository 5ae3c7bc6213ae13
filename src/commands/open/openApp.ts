import type { SagaGenerator } from 'typed-redux-saga';
import type { CardAction } from '../../domain/assistantResult';
import { launchApp } from '../../store/apps/sagas';
import { getTranslator } from '../../store/settings/localization';
import type { CommandResult } from '../types';
import type { AppMatch } from './appSearch';
import { createChoiceText, MAX_OPTION_COUNT, quoteQuery } from './replyText';
import type { TargetPhrase } from './targetPhrase';

export function* openApp(appId: string, label: string, actions?: CardAction[]): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('open');
  const hasStarted = yield* launchApp(appId);
  return {
    kind: hasStarted ? 'done' : 'error',
    text: t(hasStarted ? 'opening' : 'appUnavailable', { name: label }),
    actions,
    resolvedIntent: 'app.open',
    resolvedSlots: { appId },
  };
}

/** Opens the only one of `matches`, or offers all of them. */
export function* openMatchingApp(matches: AppMatch[], actions?: CardAction[]): SagaGenerator<CommandResult> {
  if (matches.length === 1) return yield* openApp(matches[0]!.item.id, matches[0]!.item.label, actions);
  const t = yield* getTranslator('open');
  const options = matches.slice(0, MAX_OPTION_COUNT).map(({ item: app, highlightRanges }) => ({
    label: app.label,
    detail: app.profile === 'work' ? t('workProfile') : undefined,
    highlightRanges,
    icon: { type: 'app' as const, reference: app.id },
    command: { intent: 'app.open', slots: { appId: app.id, query: app.label } },
  }));
  const labels = options.map(option => option.label);
  return {
    kind: 'choice',
    ...(yield* createChoiceText(labels, matches.length)),
    options,
    actions,
    resolvedIntent: 'app.open',
  };
}

export function* createMissingAppResult(phrase: TargetPhrase, hasSearchedFiles: boolean): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('open');
  const actions = [{ label: t('searchStore'), command: { intent: 'app.search', slots: { query: phrase.name } } }];
  if (!hasSearchedFiles && !phrase.mentionsApp) {
    actions.push({ label: t('searchFiles'), command: { intent: 'file.open', slots: { query: phrase.text } } });
  }
  const text = t(hasSearchedFiles ? 'nothingFound' : 'appNotFound', { query: quoteQuery(phrase.name) });
  return { kind: 'error', text, actions, resolvedIntent: 'app.open' };
}
