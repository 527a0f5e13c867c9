import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker(props) {
  render(<DatePicker title="Date" value="2027-10-03" {...props} />, { wrapper: PaperProvider });
  return screen.UNSAFE_getByType('DateTimePicker');
}

it('opens at the given date in the time zone of the phone', () => {
  expect(renderPicker().props.value).toEqual(new Date(2027, 9, 3, 12));
});

it('returns the picked calendar date', () => {
  const onPick = jest.fn();

  fireEvent(renderPicker({ onPick }), 'valueChange', {}, new Date(2027, 0, 26, 0, 5));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onPick.mock.calls).toEqual([['2027-01-26']]);
});

it('opens at minimumDate when the value is earlier', () => {
  expect(renderPicker({ minimumDate: '2027-11-01' }).props.value).toEqual(
    new Date(2027, 10, 1, 12),
  );
});

it('opens at maximumDate when there is no value and today is later', () => {
  const picker = renderPicker({ value: '', maximumDate: '2020-01-31' });

  expect(picker.props.value).toEqual(new Date(2020, 0, 31, 12));
});
