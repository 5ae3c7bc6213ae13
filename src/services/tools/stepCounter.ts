import type { Subscribe } from '../subscription';

export interface StepSample {
  /** Steps since the phone was booted. */
  totalSteps: number;
  bootCount: number;
  /** The time of the reading, in epoch milliseconds and in milliseconds since the boot. */
  timestamp: number;
  uptimeMs: number;
  /** The time of the latest step. Some sensors report the time of the reading instead. */
  lastStepUptimeMs: number;
}

/** Every member but `checkSensor` needs the sensor and the `activityRecognition` permission. */
export interface StepCounterService {
  /** Resolves to whether the phone has a step counter. */
  checkSensor: () => Promise<boolean>;
  /** Keeps the sensor active and schedules background samples, which Android may withhold. It is idempotent. */
  startCounting: () => Promise<void>;
  /** Resolves to the recent background samples and, if the sensor reports one, a current sample, oldest first. */
  readSamples: () => Promise<StepSample[]>;
  /** Emits every few seconds while the user walks, after `startCounting`. */
  onSample: Subscribe<StepSample>;
}
