import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);

function renderPicker(minimumDate?: Date) {
  const onConfirm = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <IosDateTimePicker
        title="Departure"
        mode="datetime"
        value={new Date('2027-03-14T10:00Z')}
        minimumDate={minimumDate}
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />
    </SafeAreaInsetsContext>
  );
  return onConfirm;
}

test('Done confirms the date on the wheels', () => {
  const onConfirm = renderPicker();
  const date = new Date('2027-03-15T18:30Z');
  fireEvent(
    screen.UNSAFE_getByType(SystemDateTimePicker),
    'valueChange',
    {},
    date
  );

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[date]]);
});

test('untouched wheels confirm the minimum that they show', () => {
  const minimumDate = new Date('2027-03-14T11:00Z');
  const onConfirm = renderPicker(minimumDate);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(minimumDate);
});
