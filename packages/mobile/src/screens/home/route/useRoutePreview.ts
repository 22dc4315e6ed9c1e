import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { getDistanceMeters, type Coordinates } from '../../../domain/geometry';
import {
  fetchRoutes,
  type Route,
  type RouteKind,
  type TripMode,
} from '../../../services/api/routes';

interface RouteEndpoints {
  origin: Coordinates | null;
  destination: Coordinates | null;
}

interface RoutePreviewOptions extends RouteEndpoints {
  mode: TripMode;
  initialKind?: RouteKind;
}

export type RoutePreview = ReturnType<typeof useRoutePreview>;

const NO_ROUTES: Route[] = [];
const MAX_ORIGIN_SHIFT_METERS = 400;

function isWithin(
  a: Coordinates | null,
  b: Coordinates | null | undefined,
  meters: number
): boolean {
  return a && b ? getDistanceMeters(a, b) <= meters : false;
}

function useRoutes(endpoints: RouteEndpoints, mode: TripMode) {
  const { http } = useServices();
  const [origin, destination] = [endpoints.origin, endpoints.destination].map(
    point => point && { lat: point.lat, lng: point.lng }
  );
  return useQuery({
    queryKey: ['routes', mode, origin, destination] as const,
    queryFn:
      origin && destination
        ? () => fetchRoutes(http, { origin, destination, mode })
        : skipToken,
    // A moving user's routes stay on screen while those from the new position load.
    placeholderData: (previousRoutes, previousQuery) => {
      const [, , previousOrigin, previousDestination] =
        previousQuery?.queryKey ?? [];
      const isSameJourney =
        isWithin(origin, previousOrigin, MAX_ORIGIN_SHIFT_METERS) &&
        isWithin(destination, previousDestination, 0);
      return isSameJourney ? previousRoutes : undefined;
    },
  });
}

/** The routes between two points in `mode`, and the duration in every mode. */
export function useRoutePreview({
  mode,
  initialKind = 'fastest',
  ...endpoints
}: RoutePreviewOptions) {
  const [selectedKind, selectRoute] = useState(initialKind);
  const queries = {
    drive: useRoutes(endpoints, 'drive'),
    bus: useRoutes(endpoints, 'bus'),
    walk: useRoutes(endpoints, 'walk'),
  };

  function getSelectedRoute(tripMode: TripMode): Route | undefined {
    const routes = queries[tripMode].data;
    return routes?.find(route => route.kind === selectedKind) ?? routes?.[0];
  }

  const { data, error, isFetching } = queries[mode];
  return {
    mode,
    routes: data ?? NO_ROUTES,
    selectedRoute: getSelectedRoute(mode),
    selectRoute,
    durationsByMode: {
      drive: getSelectedRoute('drive')?.durationSeconds,
      bus: getSelectedRoute('bus')?.durationSeconds,
      walk: getSelectedRoute('walk')?.durationSeconds,
    },
    isLoading: !data && isFetching,
    error: data ? null : error,
    retry: () => Object.values(queries).forEach(query => void query.refetch()),
  };
}
