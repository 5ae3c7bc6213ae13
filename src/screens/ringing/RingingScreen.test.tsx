import { screen } from '@testing-library/react-native';
import { pressElement, renderApp } from '../../../test/support/renderApp';

test('Stop ends the sound even when the items cannot be read', async () => {
  const { phone } = await renderApp({
    route: { name: 'Ringing' },
    setup: 'new',
    preparePhone({ alerts, storage }) {
      storage.failure.set('read');
      alerts.displayedAlerts.set([{ id: 'ringing', itemId: 'unreadable', type: 'ring' }]);
    },
  });

  await pressElement(screen.getByRole('button', { name: 'Stop' }));
  expect(phone.alerts.displayedAlerts.get()).toEqual([]);
  expect(phone.windows.activityStack.get()).toEqual([]);
});
