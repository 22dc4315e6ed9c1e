// A full screen: safe areas, the header with SOS, status banners and a footer
// that stays above the keyboard. Use `Screen` unless the content scrolls itself.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/PaletteContext';
import { SafetyChromeContext } from '../../context/SafetyChromeContext';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { SosButton } from '../controls/SosButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { Row } from './Row';

export interface ScreenFrameProps extends PropsWithChildren {
  /** Without it, the large `title` shares the header row with SOS. */
  back?: { label?: string; onPress: () => void };
  title?: string;
  /** Shown opposite the title of a screen that has `back`. */
  titleAccessory?: ReactNode;
  /** Replaces `back` and `title`. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function ScreenFrame({
  back,
  title,
  titleAccessory,
  header,
  footer,
  children,
}: ScreenFrameProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const chrome = use(SafetyChromeContext);
  const isFocused = useIsFocused();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;

  const backButton = back && (
    <Touchable
      aria-label={back.label ? `Back to ${back.label}` : 'Back'}
      onPress={back.onPress}
      style={styles.back}
    >
      <Icon
        icon={ChevronLeft}
        size={26}
        color="accent"
        maxFontSizeMultiplier={1.5}
      />
      <AppText
        color="accent"
        weight="medium"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
      >
        {back.label ?? 'Back'}
      </AppText>
    </Touchable>
  );
  const heading = title ? (
    <AppText role="heading" variant="display">
      {title}
    </AppText>
  ) : (
    <View />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { backgroundColor: palette.background, paddingTop: insets.top },
      ]}
    >
      <View style={styles.header}>
        {header ?? backButton ?? heading}
        <SosButton variant="pill" />
      </View>
      {back && title ? (
        <Row justify="space-between" wraps style={styles.title}>
          {heading}
          {titleAccessory}
        </Row>
      ) : null}
      <View style={styles.banners}>{isFocused && chrome?.banners}</View>
      <View style={styles.screen}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { borderColor: palette.border }]}>
          {footer}
        </View>
      ) : null}
      {footer && !hasTabBar ? <View style={{ height: insets.bottom }} /> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.m,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: spacing.gutter,
  },
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: -spacing.s,
    paddingRight: spacing.s,
  },
  title: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  banners: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  footer: {
    gap: spacing.s,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.m,
    borderTopWidth: 1,
  },
});
