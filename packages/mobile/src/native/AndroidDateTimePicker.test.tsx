import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import type { DateTimePickerProps } from '../services/device/pickers';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const open = jest.mocked(DateTimePickerAndroid.open);

function renderPicker(overrides: Partial<DateTimePickerProps> = {}) {
  open.mockClear();
  const props = {
    title: 'Departure',
    mode: 'datetime' as const,
    value: new Date('2027-03-14T10:00Z'),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  return { props, ...render(<AndroidDateTimePicker {...props} />) };
}

function confirmDialog(isoTime: string) {
  const date = new Date(isoTime);
  open.mock.lastCall?.[0].onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date
  );
}

test('asks for the time on the chosen date', () => {
  renderPicker();

  confirmDialog('2027-03-15T10:00Z');

  expect(open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mode: 'time',
      value: new Date('2027-03-15T10:00Z'),
    })
  );
});

test('confirms after the time dialog', () => {
  const { props } = renderPicker();

  confirmDialog('2027-03-15T10:00Z');
  confirmDialog('2027-03-15T18:30Z');

  expect(jest.mocked(props.onConfirm).mock.calls).toEqual([
    [new Date('2027-03-15T18:30Z')],
  ]);
});

test('raises a time before the minimum to the minimum', () => {
  const minimumDate = new Date('2027-03-14T09:00Z');
  const { props } = renderPicker({ minimumDate });

  confirmDialog('2027-03-14T10:00Z');
  confirmDialog('2027-03-14T08:00Z');

  expect(props.onConfirm).toHaveBeenCalledWith(minimumDate);
});

test('dismissing the time dialog cancels', () => {
  const { props } = renderPicker();
  confirmDialog('2027-03-15T10:00Z');

  open.mock.lastCall?.[0].onDismiss?.();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('a render with new props does not reopen the dialog', () => {
  const { props, rerender } = renderPicker();

  rerender(
    <AndroidDateTimePicker
      {...props}
      value={new Date()}
      onConfirm={jest.fn()}
    />
  );

  expect(open).toHaveBeenCalledTimes(1);
});
