// A label beside a date or a time, which opens the platform's picker.

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { usePalette } from '../../context/PaletteContext';
import type { DateTimePickerProps } from '../../services/device/pickers';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { AppText } from '../text/AppText';
import { Touchable } from './Touchable';

interface DateTimeFieldProps extends Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'minimumDate'
> {
  label: string;
  /** The value as users read it. */
  text: string;
  /** Shows `text` as a prompt; `value` is then only where the picker opens. */
  isPlaceholder?: boolean;
  onChange: (value: Date) => void;
}

export function DateTimeField({
  label,
  text,
  isPlaceholder,
  onChange,
  ...pickerProps
}: DateTimeFieldProps) {
  const { DateTimePicker } = useDevice();
  const palette = usePalette();
  // A copy, so that a value which follows the clock does not reset the open picker.
  const [openPickerProps, setOpenPickerProps] = useState<
    typeof pickerProps | null
  >(null);
  const backgroundColor = isPlaceholder ? palette.accentSoft : palette.fill;

  function handleConfirm(value: Date) {
    setOpenPickerProps(null);
    onChange(value);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setOpenPickerProps(pickerProps)}
        style={styles.field}
      >
        <AppText variant="detail" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <View style={[styles.value, { backgroundColor }]}>
          <AppText
            variant="row"
            color={isPlaceholder ? 'accent' : 'text'}
            align="center"
            isTabular
          >
            {text}
          </AppText>
        </View>
      </Touchable>
      {openPickerProps && (
        <DateTimePicker
          {...openPickerProps}
          title={label}
          onConfirm={handleConfirm}
          onCancel={() => setOpenPickerProps(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.s,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { flexShrink: 0 },
  value: {
    flexShrink: 1,
    minWidth: 64,
    paddingHorizontal: spacing.s + 2,
    paddingVertical: 5,
    borderRadius: radii.s,
  },
});
