import { lightFormat } from 'date-fns/lightFormat';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect, useReducer, type ReactElement } from 'react';
import { App } from '../../src/app/App';
import type { Services } from '../../src/services';
import type { FakePhone } from '../fakes';
import type { ExternalScreen } from '../fakes/core/windows';
import { AlertBanners } from '../views/schedule';
import { useFakeState } from './useFakeState';

function SystemBars({ phone }: { phone: FakePhone }): ReactElement {
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  const hasLightContent = useFakeState(phone.windows.statusBarStyle) === 'light-content';
  const color = hasLightContent || phone.windows.getActiveWindowId() === null ? '#fff' : '#000';
  const NetworkIcon = useFakeState(phone.network.isOnline) ? Wifi : Plane;
  const now = phone.clock.getNow();
  useEffect(() => phone.clock.scheduleTimeout(renderAgain, 60_000 - (now % 60_000)));
  return (
    <div aria-hidden style={{ color }}>
      <div className="system-bar status-bar">
        <time>{lightFormat(now, phone.system.getLocale().uses24HourClock ? 'H:mm' : 'h:mm')}</time>
        <NetworkIcon color={color} size={15} />
        <BatteryFull color={color} size={18} />
      </div>
      <div className="system-bar gesture-bar" />
    </div>
  );
}

function ExternalActivity({
  phone,
  screen: { title, text, iconUri, permission },
}: {
  phone: FakePhone;
  screen: ExternalScreen;
}): ReactElement {
  const statuses = useFakeState(phone.permissions.statuses);
  return (
    <div className="activity external-screen" data-testid="external-screen">
      {iconUri && <img src={iconUri} alt="" width={72} />}
      <h1>{title}</h1>
      <p>{text ?? 'On a phone, another app is in front of Nimbo here.'}</p>
      {permission && (
        <label>
          <input
            type="checkbox"
            checked={statuses[permission] === 'granted'}
            onChange={({ target }) =>
              phone.permissions.statuses.set({ ...statuses, [permission]: target.checked ? 'granted' : 'denied' })
            }
          />{' '}
          Allow {permission}
        </label>
      )}
      <button onClick={phone.windows.pressBack}>Go back</button>
    </div>
  );
}

/** Draws the launcher, the activities above it and the system bars. */
export function PhoneFrame({ phone }: { phone: FakePhone & Services }): ReactElement {
  const activities = useFakeState(phone.windows.activityStack);
  return (
    <>
      <div className="activity" inert={activities.length > 0}>
        <App services={phone} />
      </div>
      {activities.map((activity, index) =>
        'windowId' in activity ? (
          <div key={activity.windowId} className="activity">
            <App services={phone} {...activity} />
          </div>
        ) : (
          <ExternalActivity key={index} phone={phone} screen={activity} />
        ),
      )}
      <AlertBanners phone={phone} />
      <SystemBars phone={phone} />
    </>
  );
}
