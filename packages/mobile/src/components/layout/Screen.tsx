// A screen whose content scrolls, with optional pull to refresh.

import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { useRefreshControl } from '../feedback/useRefreshControl';
import { Divider } from './Divider';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useIsScrolled } from './useIsScrolled';

interface ScreenProps extends ScreenFrameProps {
  /** Reveals content that is appended while it is set. */
  scrollsToEnd?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function Screen({
  scrollsToEnd,
  onRefresh,
  children,
  ...frameProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const { isScrolled, scrollProps } = useIsScrolled();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const paddingBottom = spacing.l + (frameProps.footer ? 0 : insets.bottom);

  function handleSizeChange() {
    if (scrollsToEnd)
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  return (
    <ScreenFrame {...frameProps}>
      <Divider isVisible={isScrolled} />
      <ScrollView
        {...scrollProps}
        ref={scrollRef}
        tabIndex={0}
        onLayout={handleSizeChange}
        onContentSizeChange={handleSizeChange}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.s,
  },
});
