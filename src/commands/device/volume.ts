import { call, type SagaGenerator } from 'typed-redux-saga';
import type { Volume, VolumeStream } from '../../services/schedule/deviceControls';
import { getServices } from '../../store/effects';
import { getTranslator } from '../../store/settings/localization';
import { createSystemSettingsAction } from '../cardActions';
import type { CommandResult } from '../types';
import type { VolumeSetSlots } from './slots';

const DEFAULT_CHANGE_PERCENT = 15;
const UNMUTED_LEVEL = 30;
/** The largest unitless amounts on a scale of 10. "Down to 10" and "up by 5" are in percent. */
const MAX_SCALED_LEVEL = 9;
const MAX_SCALED_CHANGE = 4;

/** A stream has few steps, so a small change or level is at least one of them. */
function getTargetLevel({ action, level: amount, isUnitless }: VolumeSetSlots, volume: Volume): number {
  const maxScaledAmount = action === 'set' ? MAX_SCALED_LEVEL : MAX_SCALED_CHANGE;
  const level = isUnitless && amount && amount <= maxScaledAmount ? amount * 10 : amount;
  const percent = Math.max(level ?? DEFAULT_CHANGE_PERCENT, 100 / volume.stepCount);
  if (action === 'up') return Math.min(volume.level + percent, 100);
  if (action === 'down') return Math.max(volume.level - percent, 0);
  return level ? percent : 0;
}

function* changeVolume(stream: VolumeStream, slots: VolumeSetSlots): SagaGenerator<void> {
  const { deviceControls } = yield* getServices();
  const { action } = slots;
  if (action === 'unmute') {
    yield* call(deviceControls.setMuted, stream, false);
    const { level } = yield* call(deviceControls.getVolume, stream);
    if (level === 0) yield* call(deviceControls.setVolume, stream, UNMUTED_LEVEL);
  } else if (action === 'mute' && stream !== 'alarm') {
    yield* call(deviceControls.setMuted, stream, true);
  } else {
    // A muted alarm stream would silence every later alarm, so it goes to its lowest step instead.
    const volume = yield* call(deviceControls.getVolume, stream);
    yield* call(deviceControls.setVolume, stream, getTargetLevel(slots, volume));
  }
}

export function* setVolume(slots: VolumeSetSlots): SagaGenerator<CommandResult> {
  const { deviceControls, logger } = yield* getServices();
  const t = yield* getTranslator('deviceControls');
  const { action, level } = slots;
  const stream: VolumeStream = slots.stream ?? 'media';
  if (action === 'set' && level === undefined)
    return {
      kind: 'question',
      text: t('volume.askLevel'),
      command: { intent: 'volume.set', slots: { ...slots } },
      slotName: 'level',
    };
  if (level !== undefined && !(level >= 0 && level <= 100)) return { kind: 'error', text: t('volume.outOfRange') };

  try {
    if (action) yield* changeVolume(stream, slots);
  } catch (error) {
    logger.logError('change the volume', error);
    return {
      kind: 'error',
      text: t('volume.refused'),
      actions: [createSystemSettingsAction(t('volume.openSettings'), 'sound')],
    };
  }
  const volume = yield* call(deviceControls.getVolume, stream);
  const label = t(`volume.${stream}`);
  return {
    kind: action ? 'done' : 'answer',
    text: t(volume.level === 0 ? 'volume.muted' : 'volume.level', { label, level: volume.level }),
    body: { type: 'deviceLevel', props: { gauge: 'volume', label, level: volume.level }, replacesText: true },
  };
}
