import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import type { CommandResult } from '../commands/types';
import { selectSettings } from '../store/settings/slice';
import { speakText } from '../store/speech/sagas';
import { phaseChanged } from './slice';

function* getSpeechText(result: CommandResult): SagaGenerator<string> {
  if (result.kind !== 'answer' || !result.cloud) return result.speech ?? result.text;
  const { convertMarkdownToText } = yield* call(() => import('../domain/markdown'));
  return convertMarkdownToText(result.text);
}

/** Speaks the replies to a spoken request, if the settings allow it. */
export function* speakResults(results: CommandResult[]): SagaGenerator<void> {
  const { readAloud, batterySaver } = yield* select(selectSettings);
  if (!readAloud || batterySaver) return;
  for (const result of results) {
    const text = yield* getSpeechText(result);
    if (text === '') continue;
    yield* put(phaseChanged('speaking'));
    if ((yield* speakText(text)) !== 'finished') return;
  }
}
