import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFakePhone } from '../../dev/fakes';
import { addToolsSamples } from '../../dev/samples/setup/tools';
import { App } from '../../src/app/App';
import { getRuntime } from '../../src/app/runtime';
import { TEST_NOW } from '../support/testApp';

function SafeAreaProvider({ children }) {
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width: 390, height: 844 }}>
      <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 24, left: 0 }}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

async function openTool(toolId) {
  const services = { ...createFakePhone({ frozenAt: TEST_NOW }), SafeAreaProvider };
  const route = { name: 'Tools' };
  const windowId = services.windows.openWindow(route);
  services.permissions.grantPermissions(['activityRecognition']);
  await getRuntime(services).startup;
  await getRuntime(services).runSaga(addToolsSamples, services).toPromise();
  render(<App services={services} windowId={windowId} initialRoute={route} />);
  const tile = await screen.findByTestId(`tool-${toolId}`);
  await act(async () => fireEvent.press(tile));
}

test.each([
  ['steps', 'Daily goal', 'Save'],
  ['calculator', 'π', '3.141592654'],
  ['notes', 'Pancakes', /^Edited /],
  ['lists', 'Shopping', 'Clear completed'],
  ['converter', 'Inches', '39.370079 in'],
  ['benchmark', 'Start test', 'Keep this screen open'],
])('the %s tool renders with Android’s components', async (toolId, pressedText, expectedText) => {
  await openTool(toolId);
  const target = await screen.findByText(pressedText);
  await act(async () => fireEvent.press(target));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
