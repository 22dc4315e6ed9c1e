// The reported text as users saw it, and the hazard or driver that it belongs to.

import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/controls/ListRow';
import { HazardIcon } from '../../components/hazards/HazardIcon';
import { Column } from '../../components/layout/Column';
import { AppText } from '../../components/text/AppText';
import { Avatar } from '../../components/text/Avatar';
import { usePalette } from '../../context/PaletteContext';
import { formatVehicleName } from '../../domain/driver';
import { formatCoordinates, formatCount } from '../../domain/formatting';
import { HAZARD_NAMES } from '../../domain/hazardText';
import { useDriverPhotoUrl } from '../../hooks/useDriver';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import type { ModerationCase } from '../../services/api/moderation';
import { radii, spacing } from '../../theme/metrics';

interface Quotation {
  heading?: string;
  text: string | null;
}

function getQuotation({
  note,
  review,
  tour,
}: ModerationCase): Quotation | null {
  if (note) return { text: note.text };
  if (review) {
    return { heading: formatCount(review.stars, 'star'), text: review.comment };
  }
  return (
    tour && {
      heading: [tour.title, tour.priceText, tour.area].join(' · '),
      text: tour.description,
    }
  );
}

export function ReportedItem({
  moderationCase,
}: {
  moderationCase: ModerationCase;
}) {
  const backgroundColor = usePalette().fill;
  const showOnMap = useShowOnMap();
  const { hazard, driver } = moderationCase;
  const photoUrl = useDriverPhotoUrl(driver);
  const quotation = getQuotation(moderationCase);

  return (
    <Column style={styles.item}>
      {quotation && (
        <Column gap="xs" style={[styles.quotation, { backgroundColor }]}>
          {quotation.heading ? (
            <AppText variant="compact" weight="semiBold">
              {quotation.heading}
            </AppText>
          ) : null}
          {quotation.text ? <AppText>{quotation.text}</AppText> : null}
        </Column>
      )}
      {hazard && (
        <ListRow
          isFlush
          title={HAZARD_NAMES[hazard.type]}
          subtitle={`${hazard.street ?? formatCoordinates(hazard)} · ${formatCount(hazard.confirmations, 'confirmation')}`}
          leading={<HazardIcon type={hazard.type} size={40} hasTile />}
          accessibilityHint="Shows the hazard on the map"
          onPress={() => showOnMap({ kind: 'hazard', hazardId: hazard.id })}
        />
      )}
      {driver && (
        <ListRow
          isFlush
          title={driver.displayName}
          subtitle={[driver.area, formatVehicleName(driver), driver.plate]
            .filter(Boolean)
            .join(' · ')}
          leading={
            <Avatar
              name={driver.displayName}
              photoUrl={photoUrl}
              size={moderationCase.targetType === 'driver' ? 72 : 40}
            />
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The row's own padding takes the place of the card's gap.
  item: { marginBottom: -spacing.m },
  quotation: { padding: spacing.m, borderRadius: radii.m },
});
