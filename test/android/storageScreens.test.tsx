import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { createFakePhone } from '../../dev/fakes';
import { App } from '../../src/app/App';
import { SafeAreaProvider } from '../support/SafeAreaProvider';
import { TEST_NOW } from '../support/testApp';

// A screen's modules are transformed when it first opens.
configure({ asyncUtilTimeout: 30_000 });

function CameraView({ onReady }) {
  useEffect(() => onReady({ hasFlash: true, canFlip: true, minZoom: 0.6, maxZoom: 8 }), [onReady]);
  return null;
}

test.each([
  ['Files', 'Images', '9 items'],
  ['Files', 'Downloads', 'Invoice-1204.pdf'],
  ['Cleaner', 'Scan storage', 'Duplicates'],
  ['Camera', 'Document', 'Fit the whole page in view'],
])('%s renders with Android’s components after a press on %s', async (name, pressedText, expectedText) => {
  const services = { ...createFakePhone({ frozenAt: TEST_NOW }), CameraView, SafeAreaProvider };
  services.permissions.grantPermissions(['camera', 'files']);
  render(<App services={services} windowId={services.windows.openWindow({ name })} initialRoute={{ name }} />);
  const target = await screen.findByText(pressedText);
  await act(async () => fireEvent.press(target));
  for (const frame of screen.queryAllByTestId('fitted-frame')) {
    fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 560 } } });
  }
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
