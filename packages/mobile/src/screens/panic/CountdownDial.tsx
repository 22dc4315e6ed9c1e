// The seconds until the SOS is sent. Each one is felt and announced.

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../components/feedback/ProgressRing';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { AppText } from '../../components/text/AppText';
import { useDevice } from '../../context/DeviceContext';
import { usePalette } from '../../context/PaletteContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { radii } from '../../theme/metrics';

interface CountdownDialProps {
  endsAtMs: number;
  size: number;
}

const MIN_SIZE_WITH_UNIT = 200;

export function CountdownDial({ endsAtMs, size }: CountdownDialProps) {
  const palette = usePalette();
  const { vibration } = useDevice();
  const remainingMs = endsAtMs - useCurrentTime(200);
  const [durationMs] = useState(remainingMs);
  const seconds = Math.max(1, Math.ceil(remainingMs / 1000));
  useAnnouncement(String(seconds));
  useEffect(() => vibration.vibrate('tick'), [vibration, seconds]);

  const getDiscStyle = (scale: number, opacity: number) => [
    styles.disc,
    { width: size * scale, height: size * scale, opacity },
    { backgroundColor: palette.sosDeep },
  ];
  return (
    <View role="timer" style={[styles.dial, { width: size, height: size }]}>
      <View style={getDiscStyle(1, 0.25)} />
      <View style={getDiscStyle(0.86, 0.4)} />
      <View style={getDiscStyle(0.72, 1)} />
      <ProgressRing
        size={size * 0.72}
        strokeWidth={size * 0.04}
        durationMs={durationMs}
        color="onSolid"
        trackColor="onSolidTrack"
      />
      <AppText
        color="onSolid"
        weight="bold"
        isTabular
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.4 }}
      >
        {seconds}
      </AppText>
      {size >= MIN_SIZE_WITH_UNIT && (
        <AppText color="onSolid" weight="medium" allowFontScaling={false}>
          {seconds === 1 ? 'second' : 'seconds'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', borderRadius: radii.round },
});
