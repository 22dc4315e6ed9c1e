// A picker for Jest: entering an ISO date or time in its field confirms it.

import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/device/pickers';

export function FakeDateTimePicker({ title, onConfirm }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={`${title} picker`}
      onChangeText={text => onConfirm(new Date(text))}
    />
  );
}
