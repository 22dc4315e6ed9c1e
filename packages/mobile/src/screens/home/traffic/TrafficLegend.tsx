// What the traffic colours mean, or that there is no traffic data.

import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../../components/feedback/Banner';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useMapScene } from '../../../components/map/mapScene';
import { AppText } from '../../../components/text/AppText';
import { useMapPalette, usePalette } from '../../../context/PaletteContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSetting } from '../../../hooks/useSetting';
import { FLOATING_SHADOW, radii, spacing } from '../../../theme/metrics';
import { TrafficLightIcon } from './TrafficLightIcon';

const LEVELS = [
  { label: 'Low', color: 'trafficLow' },
  { label: 'Moderate', color: 'trafficModerate' },
  { label: 'Heavy', color: 'trafficHeavy' },
  { label: 'Severe', color: 'trafficSevere' },
] as const;

const MAX_FONT_SCALE = 1.4;

export function TrafficLegend() {
  const { floatingSurface: backgroundColor, border: borderColor } =
    usePalette();
  const colors = useMapPalette();
  const [isTrafficOn] = useSetting('isTrafficOn');
  const isOnline = useIsOnline();
  const isAvailable = useStore(
    useMapScene().store,
    state => state.isTrafficAvailable
  );

  if (!isTrafficOn) return null;
  if (!isOnline || isAvailable === false) {
    return <Banner icon={TrafficLightIcon} title="Traffic unavailable" />;
  }
  return (
    <Row
      accessible
      role="img"
      aria-label="Traffic: green is low, yellow moderate, orange heavy and red severe"
      gap="xs"
      wraps
      style={[styles.legend, { backgroundColor, borderColor }]}
    >
      {LEVELS.map(({ label, color }) => (
        <Column key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <AppText
            variant="caption"
            weight="medium"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {
    maxWidth: '100%',
    marginBottom: spacing.s,
    padding: spacing.s + 2,
    paddingBottom: spacing.s,
    borderWidth: 1,
    borderRadius: radii.l,
    boxShadow: FLOATING_SHADOW,
  },
  swatch: { height: 4, borderRadius: radii.round },
  label: { paddingHorizontal: 2 },
});
