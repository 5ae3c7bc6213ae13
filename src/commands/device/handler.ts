import { call, type SagaGenerator } from 'typed-redux-saga';
import { getServices } from '../../store/effects';
import { getTranslator } from '../../store/settings/localization';
import { stopRingingItems } from '../scheduledItems/ringing';
import type { CommandHandlers, CommandResult } from '../types';
import type { FlashlightSetSlots, MediaControlSlots } from './slots';
import { setVolume } from './volume';

function* controlMedia({ action }: MediaControlSlots): SagaGenerator<CommandResult> {
  const { deviceControls } = yield* getServices();
  const t = yield* getTranslator('deviceControls');
  const stopResult = action === 'stop' || action === 'pause' ? yield* stopRingingItems() : null;
  yield* call(deviceControls.pressMediaKey, action);
  return stopResult ?? { kind: 'done', text: t(`media.sent.${action}`), body: { type: 'mediaKeys', props: {} } };
}

function* setFlashlight(slots: FlashlightSetSlots): SagaGenerator<CommandResult> {
  const { deviceControls, logger } = yield* getServices();
  const t = yield* getTranslator('deviceControls');
  const state = yield* call(deviceControls.getFlashlight);
  if (state === 'missing') return { kind: 'error', text: t('flashlight.missing') };
  const isOn = slots.isOn ?? state === 'off';
  try {
    yield* call(deviceControls.setFlashlight, isOn);
  } catch (error) {
    logger.logError('switch the flashlight', error);
    return { kind: 'error', text: t('flashlight.busy') };
  }
  const command = { intent: 'flashlight.set', slots: { isOn: !isOn } };
  return {
    kind: 'done',
    text: t(isOn ? 'flashlight.on' : 'flashlight.off'),
    actions: [{ label: t(isOn ? 'flashlight.turnOff' : 'flashlight.turnOn'), command }],
  };
}

function* queryBattery(): SagaGenerator<CommandResult> {
  const { deviceControls } = yield* getServices();
  const t = yield* getTranslator('deviceControls');
  const { level, isCharging } = yield* call(deviceControls.getBattery);
  const gauge = isCharging ? 'charging' : 'battery';
  return {
    kind: 'answer',
    text: t(`${gauge}.level`, { level }),
    body: { type: 'deviceLevel', props: { gauge, label: t(`${gauge}.label`), level }, replacesText: true },
  };
}

export const handlers: CommandHandlers = {
  'volume.set': setVolume,
  'media.control': controlMedia,
  'flashlight.set': setFlashlight,
  'battery.query': queryBattery,
};
