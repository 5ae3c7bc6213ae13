import type { DeviceDetails, DeviceInfoService } from '../../../src/services/tools/deviceInfo';
import type { BaseFakes } from '../base';
import { convertToAsync } from '../device';
import { createFakeBenchmark, type FakeBenchmark } from './benchmark';
import { createFakeStepCounter, type FakeStepCounter } from './stepCounter';

export interface ToolFakes {
  benchmark: FakeBenchmark;
  deviceInfo: DeviceInfoService;
  stepCounter: FakeStepCounter;
}

const SAMPLE_DETAILS: DeviceDetails = {
  manufacturer: 'Sample',
  model: 'Phone 8',
  androidVersion: '16',
  chipset: 'Sample S2',
  architecture: 'arm64-v8a',
  coreCount: 8,
  totalMemoryBytes: 8e9,
};

export function createToolFakes(base: BaseFakes): ToolFakes {
  return {
    benchmark: createFakeBenchmark(base),
    deviceInfo: {
      getDetails: convertToAsync(() => SAMPLE_DETAILS),
      getMemoryUsage: convertToAsync(() => ({ totalBytes: SAMPLE_DETAILS.totalMemoryBytes, availableBytes: 3.4e9 })),
    },
    stepCounter: createFakeStepCounter(base),
  };
}
