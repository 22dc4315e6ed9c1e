// The frame and insets of a phone: one with a notch, or a small one without.

import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const NOTCH_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_NOTCHED_PHONE_HEIGHT = 740;

export function FakeSafeAreaProvider({ children }: PropsWithChildren) {
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 390, height: 844 });
  const insets =
    frame.height >= MIN_NOTCHED_PHONE_HEIGHT ? NOTCH_INSETS : STATUS_BAR_INSETS;
  return (
    <View
      style={styles.frame}
      onLayout={event => setFrame(event.nativeEvent.layout)}
    >
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
