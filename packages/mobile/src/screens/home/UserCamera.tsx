// Follows the user, or shows the server's region while there is no fix.

import { FollowingCamera } from '../../components/map/FollowingCamera';
import { getBoundsCenter } from '../../domain/geometry';
import { REGION_ZOOM, STREET_ZOOM } from '../../hooks/useInitialCamera';
import { useLocationFix } from '../../hooks/useLocationFix';
import { useRegion } from '../../hooks/useRegion';

export function UserCamera() {
  const fix = useLocationFix();
  const region = useRegion();
  if (fix) return <FollowingCamera center={fix} zoom={STREET_ZOOM} />;
  return (
    region && (
      <FollowingCamera
        center={getBoundsCenter(region)}
        zoom={REGION_ZOOM}
        transitionMs={0}
      />
    )
  );
}
