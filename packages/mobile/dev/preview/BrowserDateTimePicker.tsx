// The browser's date input, in place of the platform's picker.

import { format, isValid, parseISO } from 'date-fns';
import { use, useState } from 'react';
import { createPortal } from 'react-dom';
import { Button } from '../../src/components/controls/Button';
import { AppText } from '../../src/components/text/AppText';
import {
  ColorSchemeContext,
  usePalette,
} from '../../src/context/PaletteContext';
import type { DateTimePickerProps } from '../../src/services/device/pickers';

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const palette = usePalette();
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm";
  const [text, setText] = useState(format(value, pattern));
  const date = parseISO(text);
  return createPortal(
    <div
      className="picker"
      style={{
        background: palette.scrim,
        colorScheme: use(ColorSchemeContext),
      }}
    >
      <div
        role="dialog"
        aria-label={title}
        style={{ background: palette.background }}
      >
        <AppText variant="title">{title}</AppText>
        <input
          aria-label={`${title} picker`}
          type={mode === 'date' ? 'date' : 'datetime-local'}
          value={text}
          min={minimumDate && format(minimumDate, pattern)}
          onChange={event => setText(event.target.value)}
          style={{ background: palette.fill, color: palette.text }}
        />
        <Button
          label="Done"
          isDisabled={!isValid(date)}
          onPress={() => onConfirm(date)}
        />
        <Button label="Cancel" variant="plain" onPress={onCancel} />
      </div>
    </div>,
    document.getElementById('phone')!
  );
}
