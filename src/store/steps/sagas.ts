import type { Action } from '@reduxjs/toolkit';
import { call, put, select, takeLatest, type SagaGenerator } from 'typed-redux-saga';
import { activeWindowChanged, selectActiveWindowId } from '../device/slice';
import { getServices, watchEvents } from '../effects';
import { checkPermission } from '../permissions/sagas';
import { permissionChecked, selectIsPermissionGranted } from '../permissions/slice';
import { loadPersisted } from '../persistence/sagas';
import { selectIsBatterySaverOn, settingsChanged } from '../settings/slice';
import type { StoreModule } from '../types';
import { stepSamplesRead, stepsBinding, stepSensorChecked, stepsSlice, type StepSensorStatus } from './slice';

function* readSensor(): SagaGenerator<StepSensorStatus> {
  const { logger, stepCounter } = yield* getServices();
  try {
    if (!(yield* call(stepCounter.checkSensor))) return 'noSensor';
    if (!(yield* select(selectIsPermissionGranted, 'activityRecognition'))) return 'noPermission';
    yield* loadPersisted(stepsBinding);
    yield* call(stepCounter.startCounting);
    yield* put(stepSamplesRead(yield* call(stepCounter.readSamples)));
    return 'counting';
  } catch (error) {
    logger.logError('read the step counter', error);
    return 'failed';
  }
}

/** Brings the daily totals up to date. */
export function* refreshSteps(): SagaGenerator<StepSensorStatus> {
  const status = yield* readSensor();
  yield* put(stepSensorChecked(status));
  return status;
}

function* trackSteps(): SagaGenerator<void> {
  if ((yield* select(selectActiveWindowId)) === null) return;
  if ((yield* refreshSteps()) !== 'counting' || (yield* select(selectIsBatterySaverOn))) return;
  const { stepCounter } = yield* getServices();
  yield* watchEvents(stepCounter.onSample, sample => put(stepSamplesRead([sample])));
}

/** A permission that has been checked once is checked again on each resume, which therefore restarts the tracking. */
function affectsTracking(action: Action): boolean {
  return (
    (permissionChecked.match(action) && action.payload.permission === 'activityRecognition') ||
    (activeWindowChanged.match(action) && action.payload === null) ||
    (settingsChanged.match(action) && 'batterySaver' in action.payload)
  );
}

export const stepsModule: StoreModule = {
  slice: stepsSlice,
  persistence: [stepsBinding],
  *saga() {
    yield* takeLatest(affectsTracking, trackSteps);
    yield* checkPermission('activityRecognition');
  },
};
