import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { datePicker } from '../datePicker';

function renderPicker() {
  const onPick = jest.fn();
  render(<datePicker.Picker date="2027-03-09" onPick={onPick} onDismiss={jest.fn()} />);
  return { onPick, nativePicker: screen.UNSAFE_getByType(DateTimePicker) };
}

it('gives the native picker local noon', () => {
  expect(renderPicker().nativePicker.props.value).toEqual(new Date(2027, 2, 9, 12));
});

it.each([0, 18, 23])('reads a pick at %i:30 local time as that day', (hours) => {
  const { onPick, nativePicker } = renderPicker();
  fireEvent(nativePicker, 'valueChange', {}, new Date(2027, 2, 10, hours, 30));
  expect(onPick).toHaveBeenCalledWith('2027-03-10');
});
