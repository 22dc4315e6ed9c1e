// How long an SOS has lasted. It goes on a red background.

import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../context/PaletteContext';
import { formatElapsedTime } from '../../domain/panic';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { radii, spacing } from '../../theme/metrics';

export function ElapsedTime({ startedAtMs }: { startedAtMs: number }) {
  const palette = usePalette();
  const nowMs = useCurrentTime(1000);
  return (
    <Row style={[styles.pill, { backgroundColor: palette.sosDeep }]}>
      <View style={[styles.dot, { backgroundColor: palette.onSolid }]} />
      <AppText
        variant="compact"
        weight="semiBold"
        color="onSolid"
        isTabular
        maxFontSizeMultiplier={1.3}
      >
        {formatElapsedTime(nowMs - startedAtMs)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.m,
    paddingVertical: 6,
    borderRadius: radii.round,
  },
  dot: { width: 8, height: 8, borderRadius: radii.round },
});
