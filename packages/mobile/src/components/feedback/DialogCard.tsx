// A question at the bottom of a dimmed screen. Its buttons never scroll out of
// view, and SOS stays within reach.

import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/PaletteContext';
import type { OpenDialog } from '../../stores/feedback';
import { HEADER_HEIGHT, radii, spacing } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { SosButton } from '../controls/SosButton';
import { Column } from '../layout/Column';
import { Divider } from '../layout/Divider';
import { useBackButton } from '../layout/useBackButton';
import { AppText } from '../text/AppText';
import { DialogOptionList } from './DialogOptionList';
import { useAnnouncement } from './useAnnouncement';

const SCRIM_ENTRANCE = FadeIn.duration(200);
const CARD_ENTRANCE = SlideInDown.duration(200);

export function DialogCard({
  title,
  message,
  options,
  layout = 'buttons',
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
      style={[styles.container, { paddingTop: insets.top }]}
    >
      <Animated.View entering={SCRIM_ENTRANCE} style={StyleSheet.absoluteFill}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={handleCancel}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        />
      </Animated.View>
      <View style={styles.header}>
        <SosButton variant="pill" />
      </View>
      <Animated.View
        entering={CARD_ENTRANCE}
        style={[
          styles.card,
          {
            backgroundColor: palette.background,
            borderColor: palette.border,
            paddingBottom: Math.max(insets.bottom, spacing.s),
          },
        ]}
      >
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          <Column gap="s">
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message ? (
              <AppText color="textSecondary">{message}</AppText>
            ) : null}
          </Column>
          {layout === 'list' && (
            <DialogOptionList options={options} onSelect={onClose} />
          )}
        </ScrollView>
        {layout === 'list' && <Divider />}
        <Column gap="s" style={styles.buttons}>
          {layout === 'buttons' &&
            options.map(({ label, value, variant = 'neutral' }) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                onPress={() => onClose(value)}
              />
            ))}
          <Button label={cancelLabel} variant="plain" onPress={handleCancel} />
        </Column>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, justifyContent: 'space-between' },
  // Puts SOS exactly over that of a screen's header.
  header: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    height: HEADER_HEIGHT,
    marginRight: spacing.gutter,
  },
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  scroller: { flexGrow: 0 },
  content: {
    gap: spacing.l,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.m,
  },
  buttons: { paddingHorizontal: spacing.gutter, paddingTop: spacing.s },
});
