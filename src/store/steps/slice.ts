import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { DEFAULT_STEP_GOAL, distributeSteps, getDateKey, isNewerSample } from '../../domain/steps';
import type { StepSample } from '../../services/tools/stepCounter';
import { persistValue } from '../persistence/bindings';

const stepRecordSchema = z.object({
  goal: z.number().positive(),
  stepsByDate: z.record(z.iso.date(), z.number()),
  /** Stored with the totals that include it, so that no step is counted twice after a restart. */
  lastSample: z
    .object({
      totalSteps: z.number(),
      bootCount: z.number(),
      timestamp: z.number(),
      uptimeMs: z.number(),
      lastStepUptimeMs: z.number(),
    })
    .nullable(),
});
type StepRecord = z.infer<typeof stepRecordSchema>;

export type StepSensorStatus = 'unknown' | 'counting' | 'noSensor' | 'noPermission' | 'failed';

const initialState: { record: StepRecord; sensorStatus: StepSensorStatus } = {
  record: { goal: DEFAULT_STEP_GOAL, stepsByDate: {}, lastSample: null },
  sensorStatus: 'unknown',
};

export const stepsSlice = createSlice({
  name: 'steps',
  initialState,
  reducers: {
    /** The first sample is the baseline, and a sample that has already been counted is ignored. */
    stepSamplesRead({ record }, { payload: samples }: PayloadAction<StepSample[]>) {
      for (const sample of samples) {
        const { lastSample, stepsByDate } = record;
        if (lastSample && !isNewerSample(sample, lastSample)) continue;
        for (const [dateKey, steps] of distributeSteps(lastSample ?? sample, sample)) {
          stepsByDate[dateKey] = (stepsByDate[dateKey] ?? 0) + steps;
        }
        record.lastSample = sample;
      }
    },
    stepGoalChanged({ record }, { payload }: PayloadAction<number>) {
      record.goal = payload;
    },
    stepSensorChecked(state, { payload }: PayloadAction<StepSensorStatus>) {
      state.sensorStatus = payload;
    },
    stepRecordRestored(state, { payload }: PayloadAction<StepRecord>) {
      state.record = payload;
    },
  },
  selectors: {
    selectStepRecord: state => state.record,
    selectStepGoal: state => state.record.goal,
    selectStepsByDate: state => state.record.stepsByDate,
    selectStepsOnDay: (state, timestamp: number) => state.record.stepsByDate[getDateKey(timestamp)] ?? 0,
    selectStepSensorStatus: state => state.sensorStatus,
  },
});

export const { stepSamplesRead, stepGoalChanged, stepSensorChecked, stepRecordRestored } = stepsSlice.actions;
export const { selectStepGoal, selectStepsByDate, selectStepsOnDay, selectStepSensorStatus } = stepsSlice.selectors;

export const stepsBinding = persistValue({
  name: 'steps',
  schema: stepRecordSchema,
  select: stepsSlice.selectors.selectStepRecord,
  restore: stepRecordRestored,
});
