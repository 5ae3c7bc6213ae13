import type { ReactNode } from 'react';
import { useFakeState } from '../../web/useFakeState';
import { PanelSection, SelectControl, ToggleControl, type SectionProps } from '../controls';

export function ScheduleSection({ phone: { alerts, clock, deviceControls } }: SectionProps): ReactNode {
  const nextAlertAt = Math.min(...useFakeState(alerts.pendingAlerts).map(alert => alert.displayAt));
  const battery = useFakeState(deviceControls.battery);
  return (
    <PanelSection title="Alarms, battery and flashlight">
      <button disabled={nextAlertAt === Infinity} onClick={() => clock.setNow(nextAlertAt)}>
        Skip to the next alert
      </button>
      <ToggleControl
        label="Ring full screen, as when locked"
        value={useFakeState(alerts.opensFullScreen)}
        onChange={alerts.opensFullScreen.set}
      />
      <SelectControl
        label="Battery level"
        value={String(battery.level)}
        options={['100', '82', '50', '12']}
        onChange={level => deviceControls.battery.set({ ...battery, level: Number(level) })}
      />
      <ToggleControl
        label="Charging"
        value={battery.isCharging}
        onChange={isCharging => deviceControls.battery.set({ ...battery, isCharging })}
      />
      <SelectControl
        label="Flashlight"
        value={useFakeState(deviceControls.flashlight)}
        options={['off', 'on', 'missing']}
        onChange={deviceControls.flashlight.set}
      />
    </PanelSection>
  );
}
