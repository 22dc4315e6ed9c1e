// The system's date wheels, on a card above the screen.

import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { use, useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/controls/Button';
import { Column } from '../components/layout/Column';
import { Row } from '../components/layout/Row';
import { AppText } from '../components/text/AppText';
import { ColorSchemeContext, usePalette } from '../context/PaletteContext';
import type { DateTimePickerProps } from '../services/device/pickers';
import { radii, spacing } from '../theme/metrics';

export function IosDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // The wheels show `minimumDate` for an earlier value, without reporting a change.
  const [selectedDate, setSelectedDate] = useState(
    minimumDate && value < minimumDate ? minimumDate : value
  );

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View
        onAccessibilityEscape={onCancel}
        style={[
          styles.container,
          { paddingBottom: Math.max(insets.bottom, spacing.l) },
        ]}
      >
        <Pressable
          accessible={false}
          onPress={onCancel}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        />
        <Column
          gap="s"
          style={[styles.card, { backgroundColor: palette.background }]}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <SystemDateTimePicker
            mode={mode}
            display="spinner"
            value={selectedDate}
            minimumDate={minimumDate}
            themeVariant={use(ColorSchemeContext)}
            onValueChange={(_, date) => setSelectedDate(date)}
            style={styles.wheels}
          />
          <Row>
            <Button
              label="Cancel"
              variant="neutral"
              isFlexible
              onPress={onCancel}
            />
            <Button
              label="Done"
              isFlexible
              onPress={() => onConfirm(selectedDate)}
            />
          </Row>
        </Column>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.m,
  },
  card: { borderRadius: radii.sheet, padding: spacing.gutter },
  wheels: { alignSelf: 'center' },
});
