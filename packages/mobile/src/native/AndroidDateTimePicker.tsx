// Android's system dialogs. It has no combined one, so a time follows the date.

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../services/device/pickers';

export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  // The time dialog ignores `minimumDate`.
  const confirmValue = useEffectEvent((date: Date) =>
    onConfirm(minimumDate && date < minimumDate ? minimumDate : date)
  );
  const cancelPicker = useEffectEvent(() => onCancel());

  const openDialogs = useEffectEvent(() => {
    const openTimeDialog = (date: Date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        onValueChange: (_, dateWithTime) => confirmValue(dateWithTime),
        onDismiss: () => cancelPicker(),
        onError: () => cancelPicker(),
      });

    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      onValueChange: (_, date) =>
        mode === 'datetime' ? openTimeDialog(date) : confirmValue(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
  });

  // Opens once: the library's own component resets its dialog on every render.
  useEffect(() => {
    openDialogs();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
