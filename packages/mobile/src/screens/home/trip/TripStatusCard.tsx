// The state of the active trip. It turns solid red when an answer is needed.

import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { TRIP_APPEARANCES } from '../../../components/safety/tripAppearances';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { usePalette } from '../../../context/PaletteContext';
import type { TripMessage } from '../../../domain/tripMessages';
import { radii, spacing } from '../../../theme/metrics';

// Check in is below the card, and both have to fit a sheet.
const MAX_FONT_SCALE = 1.4;

export function TripStatusCard({ kind, title, body }: TripMessage) {
  const palette = usePalette();
  const { icon, tone } = TRIP_APPEARANCES[kind];
  useAnnouncement(title);
  if (tone !== 'emergency') {
    return <Notice icon={icon} tone={tone} title={title} message={body} />;
  }
  return (
    <Column
      role="alert"
      gap="xs"
      style={[styles.card, { backgroundColor: palette.sos }]}
    >
      <Row>
        <Icon
          icon={icon}
          size={24}
          color="onSolid"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        />
        <AppText
          variant={kind === 'overdue' ? 'headline' : 'title'}
          color="onSolid"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
      </Row>
      <AppText
        variant="compact"
        color="onSolid"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {body}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.l, borderRadius: radii.l },
});
