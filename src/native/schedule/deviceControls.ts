import type { DeviceControlService } from '../../services/schedule/deviceControls';
import { adaptEventEmitter } from '../adaptEventEmitter';
import { NativeDeviceControls } from '../specs/NativeDeviceControls';

export const deviceControls: DeviceControlService = {
  getVolume: stream => NativeDeviceControls.getVolume(stream),
  setVolume: (stream, level) => NativeDeviceControls.setVolume(stream, level),
  setMuted: (stream, isMuted) => NativeDeviceControls.setMuted(stream, isMuted),
  getPlayback: () => NativeDeviceControls.getPlayback(),
  pressMediaKey: key => NativeDeviceControls.pressMediaKey(key),
  getFlashlight: () => NativeDeviceControls.getFlashlight(),
  setFlashlight: isOn => NativeDeviceControls.setFlashlight(isOn),
  getBattery: () => NativeDeviceControls.getBattery(),
  onChange: adaptEventEmitter(NativeDeviceControls.onControlChange) as DeviceControlService['onChange'],
};
