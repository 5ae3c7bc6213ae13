import type { ReactElement } from 'react';
import { CAMERA_FAULTS } from '../../fakes/storage';
import { useFakeState } from '../../web/useFakeState';
import { PanelSection, SelectControl, ToggleControl, type SectionProps } from '../controls';

const SLOW_LATENCY_MS = 250;

export function StorageSection({ phone: { cameraFault, fileSystem } }: SectionProps): ReactElement {
  return (
    <PanelSection title="Storage and camera">
      <ToggleControl
        label="Disk full"
        value={useFakeState(fileSystem.isDiskFull)}
        onChange={fileSystem.isDiskFull.set}
      />
      <ToggleControl
        label="Slow storage"
        value={useFakeState(fileSystem.latencyMs) > 0}
        onChange={isSlow => fileSystem.latencyMs.set(isSlow ? SLOW_LATENCY_MS : 0)}
      />
      <SelectControl
        label="Camera fault"
        options={CAMERA_FAULTS}
        value={useFakeState(cameraFault)}
        onChange={cameraFault.set}
      />
      <button onClick={fileSystem.insertMemoryCard}>Insert an SD card</button>
    </PanelSection>
  );
}
