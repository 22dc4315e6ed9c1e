// A question above a dimmed screen, with one button per answer.

import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/PaletteContext';
import type { OpenDialog } from '../../stores/feedback';
import { radii, spacing } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { Column } from '../layout/Column';
import { useBackButton } from '../layout/useBackButton';
import { AppText } from '../text/AppText';
import { useAnnouncement } from './useAnnouncement';

export function DialogCard({
  title,
  message,
  options,
  cancelLabel = 'Cancel',
  onClose,
}: OpenDialog) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const handleCancel = () => onClose(null);
  useBackButton(handleCancel);
  useAnnouncement(title);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={handleCancel}
      style={[
        styles.container,
        {
          paddingTop: insets.top,
          paddingBottom: Math.max(insets.bottom, spacing.l),
        },
      ]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={handleCancel}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
      />
      <ScrollView
        style={[styles.card, { backgroundColor: palette.background }]}
        contentContainerStyle={styles.content}
      >
        <Column gap="s">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
        </Column>
        <Column gap="s">
          {options.map(({ label, value, variant = 'neutral' }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => onClose(value)}
            />
          ))}
          <Button label={cancelLabel} variant="plain" onPress={handleCancel} />
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.m,
  },
  card: { flexGrow: 0, borderRadius: radii.sheet },
  content: {
    gap: spacing.gutter,
    padding: spacing.gutter,
    paddingBottom: spacing.m,
  },
});
