import type { SagaGenerator } from 'typed-redux-saga';
import { getInstalledApps } from '../../store/apps/sagas';
import { getTranslator } from '../../store/settings/localization';
import { findApps } from '../open/appSearch';
import { parseTargetPhrase } from '../open/targetPhrase';
import type { CommandHandlers, CommandResult } from '../types';

function* reportWeatherUnavailable(): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('deviceControls');
  const matches = findApps(yield* getInstalledApps(), parseTargetPhrase('weather'));
  const actions = matches.slice(0, 1).map(({ item: app }) => ({
    label: t('openApp', { name: app.label }),
    command: { intent: 'app.open', slots: { appId: app.id, query: app.label } },
  }));
  return { kind: 'answer', text: t('weatherUnavailable'), actions };
}

export const handlers: CommandHandlers = { 'weather.query': reportWeatherUnavailable };
