// A screen whose content scrolls, with optional pull to refresh.

import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { useRefreshControl } from '../feedback/useRefreshControl';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ScreenProps extends ScreenFrameProps {
  onRefresh?: () => Promise<unknown>;
}

export function Screen({ onRefresh, children, ...frameProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = spacing.l + (frameProps.footer ? 0 : insets.bottom);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        tabIndex={0}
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
    paddingTop: spacing.m,
  },
});
