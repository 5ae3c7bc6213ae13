import type { ReactElement } from 'react';
import { SENSOR_STATES } from '../../fakes/tools/stepCounter';
import { useFakeState } from '../../web/useFakeState';
import { PanelSection, SelectControl, type SectionProps } from '../controls';

export function ToolsSection({ phone: { stepCounter, windows } }: SectionProps): ReactElement {
  return (
    <PanelSection title="Steps">
      <SelectControl
        label="Sensor"
        options={SENSOR_STATES}
        value={useFakeState(stepCounter.sensorState)}
        onChange={sensorState => {
          // The app checks the sensor when it is resumed.
          windows.openExternalScreen({ title: 'Settings' });
          stepCounter.sensorState.set(sensorState);
          windows.pressBack();
        }}
      />
      <button onClick={() => stepCounter.addSteps(500)}>Walk 500 steps</button>
      <button onClick={stepCounter.rebootSensor}>Reset the counter, as a reboot does</button>
    </PanelSection>
  );
}
