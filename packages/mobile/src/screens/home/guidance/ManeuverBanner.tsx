// The next maneuver and the one after it, or why guidance is waiting.

import type { LucideIcon } from 'lucide-react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { useIsNarrowPhone } from '../../../components/layout/useIsNarrowPhone';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { usePalette } from '../../../context/PaletteContext';
import { formatDistance } from '../../../domain/formatting';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRegion } from '../../../hooks/useRegion';
import { useSetting } from '../../../hooks/useSetting';
import type { RouteStep } from '../../../services/api/routes';
import {
  getDrivingSide,
  type GuidanceSession,
} from '../../../stores/guidanceSession';
import { FLOATING_SHADOW, radii, spacing } from '../../../theme/metrics';
import { ManeuverIcon } from '../route/ManeuverIcon';
import { useGuidance } from './useGuidance';

// The banner's text is large already, and must leave the map visible.
const MAX_FONT_SCALE = 1.2;

function getStepLabel(
  step: RouteStep,
  { destination }: GuidanceSession
): string {
  if (step.maneuver === 'arrive') return destination.name;
  return step.streetName ?? step.instruction;
}

export function ManeuverBanner({ session }: { session: GuidanceSession }) {
  const isOnline = useIsOnline();
  const isOffRoute = useGuidance(state => state.progress?.isOffRoute);
  const isRerouting = useGuidance(state => state.isRerouting);

  if (isRerouting) {
    return (
      <StatusCard
        icon={RefreshCw}
        title="Rerouting…"
        message="Finding a new route from here"
      />
    );
  }
  if (isOffRoute) {
    const message = isOnline
      ? 'Head for the blue line'
      : 'Head for the blue line. A new route needs a connection.';
    return (
      <StatusCard icon={RouteOff} title="Off the route" message={message} />
    );
  }
  return <NextManeuver session={session} />;
}

function NextManeuver({ session }: { session: GuidanceSession }) {
  const palette = usePalette();
  const [units] = useSetting('units');
  const drivingSide = getDrivingSide(useRegion());
  const isNarrow = useIsNarrowPhone();
  const isLargeText = useIsLargeText();
  const progress = useGuidance(state => state.progress);
  const step = progress && session.route.steps.at(progress.nextStepIndex);
  if (!step) return null;
  const followingStep = session.route.steps.at(progress.nextStepIndex + 1);
  const distance = formatDistance(progress.metersToManeuver, units);

  return (
    <View style={[styles.card, { backgroundColor: palette.banner }]}>
      <Row
        accessible
        role="group"
        aria-label={`In ${distance}: ${step.spokenInstruction}`}
        gap="l"
        style={styles.main}
      >
        <ManeuverIcon
          {...step}
          drivingSide={drivingSide}
          size={isNarrow ? 44 : 56}
          color="onSolid"
        />
        <Column isFlexible>
          <AppText
            variant="display"
            color="onSolid"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {distance}
          </AppText>
          <AppText
            variant={isNarrow ? 'title' : 'headline'}
            weight="medium"
            color="onSolid"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {getStepLabel(step, session)}
          </AppText>
        </Column>
      </Row>
      {/* A small phone or large text needs this height for the road ahead. */}
      {followingStep && !isNarrow && !isLargeText && (
        <Row
          accessible
          role="group"
          aria-label={`Then: ${followingStep.spokenInstruction}`}
          style={[styles.following, { borderColor: palette.onSolidTrack }]}
        >
          <AppText
            variant="row"
            color="onSolid"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.then}
          >
            Then
          </AppText>
          <ManeuverIcon
            {...followingStep}
            drivingSide={drivingSide}
            size={20}
            color="onSolid"
          />
          <AppText
            variant="row"
            weight="medium"
            color="onSolid"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {getStepLabel(followingStep, session)}
          </AppText>
        </Row>
      )}
    </View>
  );
}

interface StatusCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Takes the maneuver's position while there is no maneuver to show. */
function StatusCard({ icon, title, message }: StatusCardProps) {
  const backgroundColor = usePalette().banner;
  useAnnouncement(title);
  return (
    <Row
      role="status"
      gap="l"
      style={[styles.card, styles.main, { backgroundColor }]}
    >
      <Icon icon={icon} size={40} color="onSolid" maxFontSizeMultiplier={1} />
      <Column isFlexible>
        <AppText
          variant="headline"
          color="onSolid"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          color="onSolid"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.s,
    borderRadius: radii.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  main: {
    minHeight: 88,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
  },
  following: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.s,
    borderTopWidth: 1,
  },
  then: { flexShrink: 0 },
});
