import type { ToolServices } from '../../services/tools';
import type { DeviceDetails } from '../../services/tools/deviceInfo';
import type { StepCounterService } from '../../services/tools/stepCounter';
import { adaptEventEmitter } from '../adaptEventEmitter';
import { deferService } from '../deferService';
import type { Spec as HardwareSpec } from '../specs/NativeHardware';
import type { Spec as StepCounterSpec } from '../specs/NativeStepCounter';

function loadHardwareModule(): HardwareSpec {
  return require('../specs/NativeHardware').NativeHardware;
}

function createStepCounterService(): StepCounterService {
  const nativeModule = require('../specs/NativeStepCounter').NativeStepCounter as StepCounterSpec;
  return {
    checkSensor: () => nativeModule.checkSensor(),
    startCounting: () => nativeModule.startCounting(),
    readSamples: () => nativeModule.readSamples(),
    onSample: adaptEventEmitter(nativeModule.onSample),
  };
}

async function getDetails(): Promise<DeviceDetails> {
  const library = require('react-native-device-info') as typeof import('react-native-device-info');
  const [manufacturer, [architecture = ''], totalMemoryBytes, processor] = await Promise.all([
    library.getManufacturer(),
    library.supportedAbis(),
    library.getTotalMemory(),
    loadHardwareModule().getProcessor(),
  ]);
  return {
    manufacturer,
    model: library.getModel(),
    androidVersion: library.getSystemVersion(),
    architecture,
    totalMemoryBytes,
    ...processor,
  };
}

export function createToolServices(): ToolServices {
  return {
    benchmark: {
      measureWorkload: (workloadId, durationMs) => loadHardwareModule().measureWorkload(workloadId, durationMs),
    },
    deviceInfo: { getDetails, getMemoryUsage: () => loadHardwareModule().getMemoryUsage() },
    stepCounter: deferService(createStepCounterService),
  };
}
