import { getFirstName } from '../../../domain/formatting';
import type { Coordinates } from '../../../domain/geometry';
import type { WatchSummary } from '../../../domain/watch';
import { useShowOnMap } from '../../../hooks/useShowOnMap';

/** Returns a function that opens the route preview to the traveller's point. */
export function useShowDirections({ travellerName }: WatchSummary) {
  const showOnMap = useShowOnMap();
  const name = `${getFirstName(travellerName)}’s last location`;
  return ({ lat, lng }: Coordinates) =>
    showOnMap({ kind: 'routePreview', destination: { name, lat, lng } });
}
