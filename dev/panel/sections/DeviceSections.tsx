import type { ReactElement } from 'react';
import { PERMISSIONS } from '../../fakes/core/permissions';
import type { SetupName } from '../../samples/setup';
import { useFakeState } from '../../web/useFakeState';
import { PanelSection, SelectControl, ToggleControl, type SectionProps } from '../controls';

const CLOCK_STEP_MINUTES = { '+1 min': 1, '+11 min': 11, '+1 hour': 60, '+1 day': 1_440 };
const MAX_VISIBLE_CALL_COUNT = 30;

function resetPhone(setup: SetupName): void {
  location.search = `?setup=${setup}`;
}

export function PhoneSection({ phone: { clock, network, windows } }: SectionProps): ReactElement {
  return (
    <PanelSection title="Phone" isOpen>
      <button onClick={windows.pressHome}>Home button</button>
      <button onClick={windows.pressBack}>Back button</button>
      <ToggleControl
        label="Airplane mode"
        value={!useFakeState(network.isOnline)}
        onChange={isOn => network.isOnline.set(!isOn)}
      />
      {Object.entries(CLOCK_STEP_MINUTES).map(([label, minutes]) => (
        <button key={label} onClick={() => clock.advanceBy(minutes * 60_000)}>
          {label}
        </button>
      ))}
      <p>These two erase the phone:</p>
      <button onClick={() => resetPhone('sample')}>Load a sample set-up</button>
      <button onClick={() => resetPhone('new')}>Reset to a new phone</button>
    </PanelSection>
  );
}

export function PermissionsSection({ phone: { permissions } }: SectionProps): ReactElement {
  const statuses = useFakeState(permissions.statuses);
  return (
    <PanelSection title="Permissions and accessibility">
      <p>A requestable permission is granted when Nimbo asks for it.</p>
      {PERMISSIONS.map(permission => (
        <SelectControl
          key={permission}
          label={permission}
          options={['granted', 'denied', 'requestable']}
          value={statuses[permission]}
          onChange={status => permissions.setStatus(permission, status)}
        />
      ))}
    </PanelSection>
  );
}

export function CallLogSection({ phone: { device } }: SectionProps): ReactElement {
  const calls = useFakeState(device.calls).slice(-MAX_VISIBLE_CALL_COUNT).reverse();
  return (
    <PanelSection title="Device calls">
      <pre>
        {calls.map(({ name, detail }) => `${name} ${JSON.stringify(detail ?? '').slice(0, 200)}`).join('\n') ||
          'None yet.'}
      </pre>
    </PanelSection>
  );
}
