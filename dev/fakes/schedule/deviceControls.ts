import type {
  Battery,
  DeviceControl,
  DeviceControlService,
  FlashlightState,
  Playback,
  VolumeStream,
} from '../../../src/services/schedule/deviceControls';
import type { BaseFakes } from '../base';
import { convertToAsync, createEmitter, createState, type FakeState } from '../device';

const STEP_COUNTS: Record<VolumeStream, number> = { media: 20, ring: 7, alarm: 7 };
const SAMPLE_TRACKS = [
  { title: 'Clair de lune', artist: 'Claude Debussy' },
  { title: 'Asturias', artist: 'Isaac Albéniz' },
  { title: 'Gymnopédie No. 1', artist: 'Erik Satie' },
] as const;

export interface FakeDeviceControls extends DeviceControlService {
  battery: FakeState<Battery>;
  flashlight: FakeState<FlashlightState>;
  playback: FakeState<Playback>;
}

export function createFakeDeviceControls({ device, permissions }: BaseFakes): FakeDeviceControls {
  const changes = createEmitter<DeviceControl>();

  function createControlState<Value>(control: DeviceControl, initialValue: Value): FakeState<Value> {
    const state = createState(initialValue);
    state.subscribe(() => changes.emit(control));
    return state;
  }

  const battery = createControlState<Battery>('battery', { level: 82, isCharging: false });
  const flashlight = createControlState<FlashlightState>('flashlight', 'off');
  const playback = createControlState<Playback>('playback', { isPlaying: false, ...SAMPLE_TRACKS[0] });
  const stepIndexes: Record<VolumeStream, number> = { media: 10, ring: 5, alarm: 6 };
  const mutedStreams = new Set<VolumeStream>();

  return {
    battery,
    flashlight,
    playback,
    getVolume: convertToAsync(stream => ({
      level: mutedStreams.has(stream) ? 0 : Math.round((stepIndexes[stream] / STEP_COUNTS[stream]) * 100),
      stepCount: STEP_COUNTS[stream],
    })),
    setVolume: convertToAsync((stream, level) => {
      device.logCall('deviceControls.setVolume', { stream, level });
      // Android's alarm stream has no step 0.
      stepIndexes[stream] = Math.max(Math.round((level / 100) * STEP_COUNTS[stream]), stream === 'alarm' ? 1 : 0);
      mutedStreams.delete(stream);
      changes.emit('volume');
    }),
    setMuted: convertToAsync((stream, isMuted) => {
      device.logCall('deviceControls.setMuted', { stream, isMuted });
      if (isMuted) mutedStreams.add(stream);
      else mutedStreams.delete(stream);
      changes.emit('volume');
    }),
    getPlayback: convertToAsync(() =>
      permissions.statuses.get().notificationAccess === 'granted'
        ? playback.get()
        : { ...playback.get(), title: '', artist: '' },
    ),
    pressMediaKey: convertToAsync(key => {
      device.logCall('deviceControls.pressMediaKey', key);
      const trackIndex = SAMPLE_TRACKS.findIndex(({ title }) => title === playback.get().title);
      if (key === 'next' || key === 'previous') {
        const track = SAMPLE_TRACKS.at((trackIndex + (key === 'next' ? 1 : -1)) % SAMPLE_TRACKS.length);
        playback.set({ ...playback.get(), ...track });
      } else {
        playback.set({ ...playback.get(), isPlaying: key === 'play' });
      }
    }),
    getFlashlight: convertToAsync(flashlight.get),
    setFlashlight: convertToAsync(isOn => {
      if (flashlight.get() === 'missing') throw new Error('no camera has a flash unit');
      device.logCall('deviceControls.setFlashlight', isOn);
      flashlight.set(isOn ? 'on' : 'off');
    }),
    getBattery: convertToAsync(battery.get),
    onChange: changes.subscribe,
  };
}
