// The user's position in the form that an emergency operator asks for.

import Copy from 'lucide-react-native/icons/copy';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { IconButton } from '../../components/controls/IconButton';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Divider } from '../../components/layout/Divider';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { AppText } from '../../components/text/AppText';
import {
  formatAge,
  formatCoordinates,
  formatDistance,
} from '../../domain/formatting';
import { getDistanceMeters } from '../../domain/geometry';
import type { PanicAlert } from '../../domain/panic';
import { STALE_LOCATION_AGE_MS } from '../../domain/watch';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useLocationFix } from '../../hooks/useLocationFix';
import { usePermission } from '../../hooks/usePermission';
import { useSetting } from '../../hooks/useSetting';

// The address belongs to the last uploaded point; farther away it would mislead.
const MAX_ADDRESS_DISTANCE_METERS = 100;

export function LocationReadout({ alert }: { alert: PanicAlert | null }) {
  const nowMs = useCurrentTime(1000);
  const fix = useLocationFix();
  const [units] = useSetting('units');
  const { copyText } = useExternalActions();
  const { isGranted, ensurePermission } = usePermission('location');

  const permissionNotice = !isGranted && (
    <Notice
      icon={MapPinOff}
      tone="warning"
      title="Location is off"
      message="Turn it on so that help can find you."
      action={{ label: 'Turn on location', onPress: ensurePermission }}
    />
  );
  if (!fix) {
    return (
      permissionNotice || (
        <Notice
          icon={LocateOff}
          title="Finding your location"
          message="It’s sent as soon as your phone has it. Tell the operator what you can see around you."
        />
      )
    );
  }

  const address =
    alert?.lastPoint &&
    getDistanceMeters(alert.lastPoint, fix) <= MAX_ADDRESS_DISTANCE_METERS
      ? alert.locationDescription
      : null;
  const coordinates = formatCoordinates(fix);
  const isStale = nowMs - fix.timestampMs > STALE_LOCATION_AGE_MS;
  const age = `${formatAge(fix.timestampMs, nowMs)} ago`;
  const fullText = address ? `${address.name} (${coordinates})` : coordinates;

  return (
    <>
      <Section
        title={isStale ? 'Last known location' : 'Read this to the operator'}
      >
        <Card>
          {address && (
            <>
              <Column gap="xs">
                <AppText variant="title">{address.name}</AppText>
                {address.landmark &&
                !address.name.includes(address.landmark) ? (
                  <AppText>Near {address.landmark}</AppText>
                ) : null}
              </Column>
              <Divider />
            </>
          )}
          <Row>
            <Column isFlexible>
              <AppText variant="row" isTabular>
                {coordinates}
              </AppText>
              <AppText
                variant="detail"
                color={isStale ? 'warning' : 'textSecondary'}
                isTabular
              >
                {fix.accuracyMeters === null
                  ? `Updated ${age}`
                  : `Within ${formatDistance(fix.accuracyMeters, units)} · updated ${age}`}
              </AppText>
            </Column>
            <IconButton
              icon={Copy}
              label="Copy location"
              variant="secondary"
              size={40}
              onPress={() => copyText(fullText, 'Location copied')}
            />
          </Row>
        </Card>
      </Section>
      {permissionNotice}
    </>
  );
}
