import type { BenchmarkService } from './benchmark';
import type { DeviceInfoService } from './deviceInfo';
import type { StepCounterService } from './stepCounter';

export interface ToolServices {
  benchmark: BenchmarkService;
  deviceInfo: DeviceInfoService;
  stepCounter: StepCounterService;
}
