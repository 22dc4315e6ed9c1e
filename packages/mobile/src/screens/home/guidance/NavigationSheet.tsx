// Turn-by-turn navigation. The guidance store opens and closes it.

import { use } from 'react';
import { SheetActiveContext } from '../../../components/map/mapScene';
import { MapSlot } from '../../../components/map/MapSlot';
import { useCameraFollowing } from '../../../components/map/useCameraFollowing';
import { useTopSheetContent } from '../../../hooks/useTopSheet';
import type { SheetContent } from '../../../stores/homeSheet';
import { DestinationPin } from '../route/DestinationPin';
import { ArrivalPanel } from './ArrivalPanel';
import { GuidancePanel } from './GuidancePanel';
import { ManeuverBanner } from './ManeuverBanner';
import { NavigationButtons } from './NavigationButtons';
import { NavigationCamera } from './NavigationCamera';
import { NavigationPositionPin } from './NavigationPositionPin';
import { NavigationRouteLine } from './NavigationRouteLine';
import { PositionBanner } from './PositionBanner';
import { useGuidance } from './useGuidance';

// The next turn stays visible above the content that opens during a drive.
const KINDS_WITH_BANNER: SheetContent['kind'][] = [
  'navigation',
  'amenities',
  'reportHazard',
  'hazard',
  'hotspot',
  'activeTrip',
  'shareMovement',
];

export function NavigationSheet() {
  const isActive = use(SheetActiveContext);
  const { isFollowing, resumeFollowing } = useCameraFollowing();
  const session = useGuidance(state => state.session);
  const completedSession = useGuidance(state => state.completedSession);
  const routeIndex = useGuidance(state => state.routeIndex);
  const topKind = useTopSheetContent().kind;
  const destination = (session ?? completedSession)?.destination;
  if (!destination || !routeIndex) return null;

  return (
    <>
      <NavigationRouteLine
        routeIndex={routeIndex}
        isDimmed={topKind === 'routePreview'}
      />
      <DestinationPin id="navigation-destination" coordinates={destination} />
      <NavigationPositionPin
        isHeadingUp={session !== null && isActive && isFollowing}
      />
      {session ? (
        <>
          <SheetActiveContext value={KINDS_WITH_BANNER.includes(topKind)}>
            <MapSlot name="header">
              <ManeuverBanner session={session} />
            </MapSlot>
            <MapSlot name="banner">
              <PositionBanner />
            </MapSlot>
          </SheetActiveContext>
          <NavigationButtons
            onRecentre={isFollowing ? undefined : resumeFollowing}
          />
          {isFollowing && <NavigationCamera />}
          <GuidancePanel session={session} />
        </>
      ) : (
        <ArrivalPanel destination={destination} />
      )}
    </>
  );
}
