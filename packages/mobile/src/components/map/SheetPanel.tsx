// The content of the map's sheet: a fixed header, a scrolling body and a fixed
// footer. It renders nothing while other content covers it.

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { usePalette } from '../../context/PaletteContext';
import { spacing } from '../../theme/metrics';
import { IconButton } from '../controls/IconButton';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { useBackButton } from '../layout/useBackButton';
import { AppText } from '../text/AppText';
import { SOS_CLEARANCE } from './chromeLayout';
import { SheetActiveContext, useMapScene } from './mapScene';
import {
  getSheetDetents,
  SHEET_HANDLE_HEIGHT,
  useSheetTopInset,
  type SheetSize,
} from './sheetDetents';

interface SheetPanelProps extends PropsWithChildren {
  size?: SheetSize;
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Shown before the close button. */
  trailing?: ReactNode;
  /** Adds a close button, and handles Android's Back. */
  onClose?: () => void;
  /** Fixed content below the title. */
  header?: ReactNode;
  /** Visible only at the sheet's highest detent. */
  footer?: ReactNode;
  /** The tab bar then covers the bottom safe area. */
  isAboveTabBar?: boolean;
}

const COLLAPSED_HEIGHT = 84;
// The header does not scroll, so larger text would leave the body no room.
const MAX_HEADER_FONT_SCALE = 1.4;

export function SheetPanel(props: SheetPanelProps) {
  return use(SheetActiveContext) ? <ActiveSheetPanel {...props} /> : null;
}

function ActiveSheetPanel({
  size = 'content',
  title,
  subtitle,
  leading,
  trailing,
  onClose,
  header,
  footer,
  isAboveTabBar,
  children,
}: SheetPanelProps) {
  const { store } = useMapScene();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const minTopInset = useSheetTopInset();
  const topInset = useStore(store, state =>
    Math.max(minTopInset, state.headerHeight + SOS_CLEARANCE)
  );
  const layoutHeight = useStore(store, state => state.layoutHeight);
  const [headerHeight, setHeaderHeight] = useState<number>();
  const [bodyHeight, setBodyHeight] = useState<number>();
  const [footerHeight, setFooterHeight] = useState<number>();
  const [scrollerHeight, setScrollerHeight] = useState(Infinity);
  useBackButton(useIsFocused() ? onClose : undefined);

  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const followsContent = size === 'content' || size === 'collapsible';
  const isMeasured =
    headerHeight !== undefined &&
    bodyHeight !== undefined &&
    footerHeight !== undefined;
  const contentHeight =
    followsContent && isMeasured
      ? SHEET_HANDLE_HEIGHT + headerHeight + bodyHeight + footerHeight
      : 0;

  const isBodyCutByFooter =
    Boolean(footer) && Math.floor(bodyHeight ?? 0) > Math.ceil(scrollerHeight);

  useEffect(() => {
    if (followsContent && contentHeight === 0) return;
    const collapsedHeight = COLLAPSED_HEIGHT + bottomInset;
    const sheetDetents = getSheetDetents(size, {
      layoutHeight,
      topInset,
      collapsedHeight,
      contentHeight,
    });
    store.setState({
      sheetDetents,
      sheetHeight: sheetDetents.heights[sheetDetents.initialIndex],
    });
  }, [
    store,
    size,
    followsContent,
    layoutHeight,
    topInset,
    bottomInset,
    contentHeight,
  ]);

  return (
    <>
      <View
        style={styles.header}
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        {title ? (
          <Row gap="m">
            {leading}
            <Row justify="space-between" wraps style={styles.titleRow}>
              <Column style={styles.title}>
                <AppText
                  role="heading"
                  variant="title"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                >
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText
                    variant="detail"
                    color="textSecondary"
                    maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                  >
                    {subtitle}
                  </AppText>
                ) : null}
              </Column>
              {trailing}
            </Row>
            {onClose && (
              <View style={styles.closeButton}>
                <IconButton
                  icon={X}
                  label="Close"
                  size={32}
                  onPress={onClose}
                />
              </View>
            )}
          </Row>
        ) : null}
        {header}
      </View>
      <BottomSheetScrollView
        onLayout={event => setScrollerHeight(event.nativeEvent.layout.height)}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
      >
        <View
          style={styles.body}
          onLayout={event => setBodyHeight(event.nativeEvent.layout.height)}
        >
          {children}
        </View>
      </BottomSheetScrollView>
      <View
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {isBodyCutByFooter && (
          <View
            style={[styles.footerLine, { backgroundColor: palette.border }]}
          />
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
        <View
          style={{ height: Math.max(bottomInset, footer ? spacing.m : 0) }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.s,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  titleRow: { flex: 1 },
  title: { maxWidth: '100%' },
  closeButton: { margin: -6 },
  body: {
    gap: spacing.m,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.s,
  },
  footer: {
    gap: spacing.s,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.s,
  },
  footerLine: { position: 'absolute', top: 0, width: '100%', height: 1 },
});
