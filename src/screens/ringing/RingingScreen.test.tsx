import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFakePhone } from '../../../dev/fakes';
import { App } from '../../app/App';

function InsetsProvider({ children }) {
  return <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>{children}</SafeAreaInsetsContext>;
}

test('Stop ends the sound even when the items cannot be read', async () => {
  const phone = createFakePhone({ frozenAt: Date.UTC(2027, 2, 10) });
  phone.storage.failure.set('read');
  phone.alerts.displayedAlerts.set([{ id: 'ringing', itemId: 'unreadable', type: 'ring' }]);
  const initialRoute = { name: 'Ringing' };
  const services = { ...phone, SafeAreaProvider: InsetsProvider };
  render(<App services={services} windowId={phone.windows.openWindow(initialRoute)} initialRoute={initialRoute} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Stop' }, { timeout: 60_000 }));
  await waitFor(() => expect(phone.alerts.displayedAlerts.get()).toEqual([]));
  expect(phone.windows.activityStack.get()).toEqual([]);
});
