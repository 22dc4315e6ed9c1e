// The hazard ahead, with its distance as it counts down.

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { HazardIcon } from '../../components/hazards/HazardIcon';
import { Row } from '../../components/layout/Row';
import { useIsNarrowPhone } from '../../components/layout/useIsNarrowPhone';
import { AppText } from '../../components/text/AppText';
import { formatDistance } from '../../domain/formatting';
import { useSetting } from '../../hooks/useSetting';
import type { DriveWarning } from '../../stores/hazardAlerts';
import { DriveCard } from './DriveCard';

// Larger text would cover the road ahead.
const MAX_FONT_SCALE = 1.2;

export function WarningCard({ warning }: { warning: DriveWarning }) {
  const { type, title, distanceMeters } = warning;
  const [units] = useSetting('units');
  const isNarrow = useIsNarrowPhone();
  const distance =
    distanceMeters > 0 ? formatDistance(distanceMeters, units) : 'Here';
  // Once: a screen reader must not read every change of the distance.
  const [announcement] = useState(`${title}, ${distance}`);
  useAnnouncement(announcement);

  return (
    <DriveCard accessible>
      <Row gap="m">
        <HazardIcon type={type} size={isNarrow ? 36 : 44} />
        <Row gap="xs" justify="space-between" wraps style={styles.text}>
          <AppText
            variant={isNarrow ? 'row' : 'title'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText
            variant="title"
            color={
              type === 'crash' || type === 'hotspot' ? 'danger' : 'warning'
            }
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.distance}
          >
            {distance}
          </AppText>
        </Row>
      </Row>
    </DriveCard>
  );
}

const styles = StyleSheet.create({
  // Beside SOS, the distance wraps below the title.
  text: { flex: 1, rowGap: 0 },
  distance: { flexShrink: 0, paddingRight: 4 },
});
