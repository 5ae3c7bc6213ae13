import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';
import { HOME_MODES } from '../../domain/layout/schemas';
import { appearanceChanged, selectHomeItems } from '../../store/layout/slice';

const getPageIndicator = () => screen.getByTestId('page-indicator');

async function renderHome() {
  const { phone, store } = await renderApp();
  return {
    store,
    findItem: label => selectHomeItems(store.getState()).find(item => item.label === label),
    pressBack: () => act(async () => phone.windows.pressBack()),
  };
}

async function performAction(element, label) {
  const { name } = element.props.accessibilityActions.find(action => action.label === label);
  await act(async () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } }));
}

test('each gesture has an accessibility action', async () => {
  const { pressBack } = await renderHome();
  expect(screen.queryAllByTestId(/^(drawer|tools-page|home-page-1)$/, { includeHiddenElements: true })).toEqual([]);

  for (const [label, testId] of [
    ['All apps', 'drawer'],
    ['Open Tools', 'tools-page'],
    ['Next page', 'home-page-1'],
    ['Edit home screen', 'edit-toolbar'],
  ]) {
    await performAction(getPageIndicator(), label);
    expect(screen.getByTestId(testId)).toBeOnTheScreen();
    expect(screen.queryByTestId('home-page-0')).toBeNull();
    await pressBack();
    expect(screen.queryByTestId(testId)).toBeNull();
  }

  await performAction(getPageIndicator(), 'Lock the screen');
  expect(screen.getByTestId('toast')).toHaveTextContent(/accessibility/i);
});

test('an icon is moved without dragging', async () => {
  const { findItem } = await renderHome();
  await performAction(screen.getByLabelText('Maps'), 'Move down');
  expect(findItem('Maps')).toMatchObject({ page: 0, x: 1, y: 2 });

  await performAction(screen.getByLabelText('Maps'), 'Options');
  for (const text of ['Move to', 'New page']) await act(async () => fireEvent.press(screen.getByText(text)));
  expect(findItem('Maps')).toMatchObject({ page: 2, x: 0, y: 0 });
  expect(getPageIndicator()).toHaveAccessibleName('Home screen, page 3 of 3');
});

test('each mode offers talking, typing and the drawer', async () => {
  const { store } = await renderHome();
  for (const mode of HOME_MODES) {
    await act(async () => store.dispatch(appearanceChanged({ mode })));
    expect(screen.getAllByLabelText(/^(Talk to Nimbo|Type to Nimbo|Type a message|All apps)$/)).toHaveLength(3);
  }
});
