// A watch's location. It is a store, not state, so that a new point re-renders
// only the components that show it.

import { useEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useServices } from '../../../context/ServicesContext';
import {
  EMPTY_TRACK,
  mergeTrack,
  STALE_LOCATION_AGE_MS,
  type Track,
} from '../../../domain/watch';
import { useHasTimePassed } from '../../../hooks/useHasTimePassed';
import type { LocationPointsEvent, Watch } from '../../../services/api/watches';

export interface TrackProps {
  watch: Watch;
  trackStore: StoreApi<Track>;
}

/** Merges the points of each response with those from the socket. */
export function useTrackStore({ eventId, lastPoint, trail }: Watch) {
  const { realtime } = useServices();
  const [trackStore] = useState(() =>
    createStore(() => mergeTrack(EMPTY_TRACK, { lastPoint, trail }))
  );

  useEffect(() => {
    trackStore.setState(track => mergeTrack(track, { lastPoint, trail }));
  }, [trackStore, lastPoint, trail]);

  useEffect(
    () =>
      realtime.subscribeToEvent<LocationPointsEvent>(
        'locationPoints',
        event => {
          if (event.eventId !== eventId) return;
          trackStore.setState(track =>
            mergeTrack(track, { trail: event.points })
          );
        }
      ),
    [realtime, trackStore, eventId]
  );

  return trackStore;
}

/** The newest point, and whether it is more than 2 minutes old. */
export function useLastPoint({ watch, trackStore }: TrackProps) {
  const lastPoint = useStore(trackStore, track => track.lastPoint);
  const isStale = useHasTimePassed(
    lastPoint &&
      Date.parse(lastPoint.at) + STALE_LOCATION_AGE_MS - watch.clockOffsetMs
  );
  return { lastPoint, isStale };
}
