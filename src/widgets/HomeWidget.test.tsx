import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { startRenderRuntime } from '../../test/support/renderApp';
import { flushPromises } from '../../test/support/testApp';
import { RuntimeContext } from '../components/hooks/useRuntime';
import { WIDGET_TYPES } from '../domain/widgets/catalog';
import { HomeWidget } from './HomeWidget';

async function renderWidgets(refs, preparePhone, { setup, ...widgetProps } = {}) {
  const { phone, runtime } = await startRenderRuntime({ preparePhone, setup });
  const items = refs.map(ref => ({ id: ref, ref, config: {} }));
  const createTree = (width, height) => (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        {items.map(item => (
          <HomeWidget key={item.id} item={item} width={width} height={height} isVisible {...widgetProps} />
        ))}
      </Provider>
    </RuntimeContext>
  );
  render(createTree(173, 214));
  await act(flushPromises);
  return { phone, resizeWidgets: (width, height) => act(async () => screen.rerender(createTree(width, height))) };
}

test('every widget renders and resizes as Android views', async () => {
  const { resizeWidgets } = await renderWidgets(WIDGET_TYPES);
  await resizeWidgets(102, 58);
  await resizeWidgets(380, 360);
  expect(screen.getAllByTestId(/^widget-/)).toHaveLength(34);
  expect(screen.queryAllByText('Couldn’t load')).toEqual([]);
  expect(screen.queryAllByTestId('pending-widget')).toEqual([]);
});

test('no preview in the picker is empty or asks for a permission on a new phone', async () => {
  await renderWidgets(WIDGET_TYPES, phone => phone.permissions.setStatus('files', 'denied'), {
    setup: 'new',
    isPreview: true,
    allowsExample: true,
  });
  expect(screen.getAllByText('Example')).toHaveLength(12);
  expect(screen.queryAllByText(/^(Allow$|No (?!rates))/)).toEqual([]);
});

test('a widget that throws, fails to load or is unknown leaves the others working', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { phone } = await renderWidgets(
    ['mediaControls', 'memory', 'constructor', 'battery'],
    ({ deviceControls, deviceInfo }) => {
      // React throws when it renders an object as text.
      deviceControls.playback.set({ isPlaying: true, title: {}, artist: '' });
      jest.spyOn(deviceInfo, 'getMemoryUsage').mockRejectedValueOnce(new Error('read failed'));
    },
  );
  expect(screen.getByText('82%')).toBeTruthy();
  expect(screen.getByText('Update Nimbo')).toBeTruthy();

  phone.deviceControls.playback.set({ isPlaying: true, title: 'Asturias', artist: '' });
  for (const ref of ['mediaControls', 'memory']) {
    await act(async () => fireEvent.press(within(screen.getByTestId(`widget-${ref}`)).getByText('Try again')));
  }
  expect(screen.getByText('4.6 GB')).toBeTruthy();
  expect(screen.getByText('Asturias')).toBeTruthy();
});
