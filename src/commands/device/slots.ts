/** With no `action`, the request asks for the current volume. */
export interface VolumeSetSlots {
  action?: 'set' | 'up' | 'down' | 'mute' | 'unmute';
  /** The target of `set` (ask for it if absent), or the step of `up` and `down`, in percent. */
  level?: number;
  /** "Volume 5": a small `level` is on a scale of 10. */
  isUnitless?: boolean;
  /** Absent for the media stream. */
  stream?: 'ring' | 'alarm';
}

export interface MediaControlSlots {
  action: 'play' | 'pause' | 'stop' | 'next' | 'previous';
}

/** Slots of `flashlight.set`. Without `isOn`, the flashlight toggles. `battery.query` has no slots. */
export interface FlashlightSetSlots {
  isOn?: boolean;
}
