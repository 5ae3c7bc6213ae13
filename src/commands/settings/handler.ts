import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { getServices } from '../../store/effects';
import { appearanceChanged, selectHomeMode } from '../../store/layout/slice';
import { navigationRequested } from '../../store/navigation/routes';
import { requirePermission } from '../../store/permissions/sagas';
import { getTranslator } from '../../store/settings/localization';
import { selectSettings, settingsChanged } from '../../store/settings/slice';
import type { CommandHandlers, CommandResult } from '../types';
import type { SettingsOpenSlots, SettingsSetSlots } from './slots';

function* openSettings({ systemPage, route, isOn }: SettingsOpenSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('settings');
  if (systemPage) {
    const { system } = yield* getServices();
    yield* call(system.openSettingsPage, systemPage);
    return { kind: 'done', text: t(isOn === undefined ? 'reply.opening' : 'reply.systemSwitch') };
  }
  yield* put(navigationRequested({ name: route ?? 'Settings' }));
  return { kind: 'done', text: t(`reply.opening${route ?? ''}`) };
}

function createChangeResult(text: string, undoSlots: SettingsSetSlots): CommandResult {
  return { kind: 'done', text, undoCommand: { intent: 'settings.set', slots: { ...undoSlots } } };
}

function* changeSetting({
  setting,
  isOn = true,
  language,
  theme,
  homeMode,
}: SettingsSetSlots): SagaGenerator<CommandResult> {
  const previous = yield* select(selectSettings);
  // The reply to a language change is in the new language.
  if (language) yield* put(settingsChanged({ language }));
  const t = yield* getTranslator('settings');
  if (language) return createChangeResult(t('reply.language'), { language: previous.language });
  if (theme) {
    yield* put(settingsChanged({ theme }));
    return createChangeResult(t(`reply.theme.${theme}`), { theme: previous.theme });
  }
  if (homeMode) {
    const previousMode = yield* select(selectHomeMode);
    yield* put(appearanceChanged({ mode: homeMode }));
    return createChangeResult(t('reply.homeMode', { name: t(`homeMode.name.${homeMode}`) }), {
      homeMode: previousMode,
    });
  }
  if (!setting) return yield* openSettings({});
  if (setting === 'announceMessages' && isOn) yield* requirePermission('notificationAccess');
  yield* put(settingsChanged({ [setting]: isOn }));
  return createChangeResult(t(`reply.${setting}.${isOn ? 'on' : 'off'}`), { setting, isOn: previous[setting] });
}

export const handlers: CommandHandlers = { 'settings.open': openSettings, 'settings.set': changeSetting };
