import type { StepCounterService, StepSample } from '../../../src/services/tools/stepCounter';
import { assertGranted } from '../assertGranted';
import type { BaseFakes } from '../base';
import { convertToAsync, createEmitter, type FakeState } from '../device';

/** A `silent` sensor reports nothing before the next step. */
export const SENSOR_STATES = ['working', 'silent', 'missing', 'failing'] as const;
type SensorState = (typeof SENSOR_STATES)[number];

const INITIAL_UPTIME_MS = 3_600_000;

export interface FakeStepCounter extends StepCounterService {
  sensorState: FakeState<SensorState>;
  addSteps: (stepCount: number) => void;
  /** Resets the counter, as a reboot does. */
  rebootSensor: () => void;
  /** Records a sample, as the periodic background job does. */
  recordSample: () => void;
}

export function createFakeStepCounter({ device, clock, permissions }: BaseFakes): FakeStepCounter {
  const sensorState = device.createDurableState<SensorState>('stepSensorState', 'working');
  const backgroundSamples = device.createDurableState<StepSample[]>('stepSamples', []);
  const createBootSample = (bootCount: number): StepSample => ({
    totalSteps: 0,
    bootCount,
    timestamp: clock.getNow(),
    uptimeMs: 0,
    lastStepUptimeMs: 0,
  });
  const latestSample = device.createDurableState('stepCounter', {
    ...createBootSample(1),
    uptimeMs: INITIAL_UPTIME_MS,
  });
  const samples = createEmitter<StepSample>();
  let isCounting = false;

  function assertReadable(): void {
    assertGranted(permissions, 'activityRecognition');
    if (['missing', 'failing'].includes(sensorState.get())) throw new Error(`step sensor is ${sensorState.get()}`);
  }

  function takeSample(addedStepCount = 0): StepSample {
    const previous = latestSample.get();
    const timestamp = clock.getNow();
    // Uptime advances even when the clock is frozen or set back.
    const uptimeMs = previous.uptimeMs + Math.max(1, timestamp - previous.timestamp);
    latestSample.set({
      totalSteps: previous.totalSteps + addedStepCount,
      bootCount: previous.bootCount,
      timestamp,
      uptimeMs,
      lastStepUptimeMs: addedStepCount > 0 ? uptimeMs : previous.lastStepUptimeMs,
    });
    return latestSample.get();
  }

  return {
    sensorState,
    addSteps(stepCount) {
      // A real sensor reports the first step of a walk on its own.
      for (const sample of [takeSample(), takeSample(stepCount)]) if (isCounting) samples.emit(sample);
    },
    rebootSensor: () => latestSample.set(createBootSample(latestSample.get().bootCount + 1)),
    recordSample: () => backgroundSamples.set([...backgroundSamples.get(), takeSample()]),
    checkSensor: convertToAsync(() => sensorState.get() !== 'missing'),
    startCounting: convertToAsync(() => {
      assertReadable();
      isCounting = true;
    }),
    readSamples: convertToAsync(() => {
      assertReadable();
      return sensorState.get() === 'silent' ? backgroundSamples.get() : [...backgroundSamples.get(), takeSample()];
    }),
    onSample: samples.subscribe,
  };
}
