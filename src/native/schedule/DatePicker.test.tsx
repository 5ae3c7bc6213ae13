import { render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

const OPENED_AT = new Date(2026, 2, 10, 9, 30).getTime();
const SELECTED_AT = new Date(2026, 2, 12, 18, 45).getTime();

const dialog = { open: jest.fn(), dismiss: jest.fn() };
for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  NativeModules[name] = dialog;
// The library resolves its native modules at import.
const { DatePicker } = jest.requireActual('./DatePicker');

test.each(['date', 'time'])('keeps the selection of an open %s dialog when value changes', async mode => {
  // react-native-modal-datetime-picker passes the deprecated `onChange` prop.
  jest.spyOn(console, 'warn').mockImplementation();
  dialog.open.mockReset().mockResolvedValue({ action: `${mode}SetAction`, timestamp: SELECTED_AT, utcOffset: 0 });
  const props = { mode, onConfirm: jest.fn(), onClose: jest.fn() };
  render(<DatePicker {...props} value={OPENED_AT} />);
  screen.rerender(<DatePicker {...props} value={OPENED_AT + 1} />);
  expect(dialog.open).toHaveBeenCalledTimes(1);

  await waitFor(() => expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_AT));
  expect(props.onClose).toHaveBeenCalledTimes(1);
});
