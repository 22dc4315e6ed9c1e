// Keeps the hazards around the user, along the route and of viewed map areas on
// the phone, so that pins and warnings work without signal.

import {
  getDistanceMeters,
  toCoordinates,
  type Bounds,
  type Coordinates,
} from '../domain/geometry';
import {
  EMPTY_HAZARD_CACHE,
  hazardCacheSchema,
  isInBounds,
  splitPath,
  updateHazardCache,
  type Coverage,
  type HazardCache,
} from '../domain/hazardCache';
import { hasErrorCode } from '../services/api/ApiError';
import { fieldLimits } from '../services/api/generated/fieldLimits';
import {
  fetchHazard,
  fetchHazardsAlongPath,
  fetchHazardsInBounds,
  fetchNearbyHazards,
  isHazardDetailWrite,
  isHazardWrite,
  type HazardDetail,
  type HazardNote,
} from '../services/api/hazards';
import { loadAccountStore } from './accountStore';
import type { CoreServices } from './coreServices';
import type { DriveStatusStore } from './driveStatus';
import type { Guidance } from './guidance';

export type HazardCacheService = Awaited<ReturnType<typeof loadHazardCache>>;

interface FetchedArea {
  center: Coordinates;
  radiusMeters: number;
  fetchedAtMs: number;
}

const DRIVE_MAX_AGE_MS = 60_000;
const IDLE_MAX_AGE_MS = 5 * 60_000;
const RETRY_DELAY_MS = 10_000;
// The cache is renewed this far before warnings would reach beyond its edge.
const EDGE_MARGIN_METERS = 2000;
// Half of the server's limit, since a section may exceed it by one segment.
const MAX_SECTION_LENGTH_METERS = 500_000;

export async function loadHazardCache(
  core: CoreServices,
  guidance: Guidance,
  statusStore: DriveStatusStore
) {
  const { http, location, offlineQueue, queryClient, session } = core;
  const store = await loadAccountStore(core, 'hazards', hazardCacheSchema);
  let nearbyArea: FetchedArea | null = null;
  let cachedRouteGeometry: number[][] | null = null;
  let nextRefreshAtMs = 0;

  function getCache(): HazardCache {
    return store.getState().value ?? EMPTY_HAZARD_CACHE;
  }

  function saveResponse(response: HazardCache, isCovered: Coverage): void {
    // A response can arrive after a sign-out.
    if (!session.getUser()) return;
    const value = updateHazardCache(getCache(), response, isCovered);
    if (value !== getCache()) store.setState({ value });
  }

  function removeHazard(hazardId: string): void {
    const { hazards, hotspots } = getCache();
    const otherHazards = hazards.filter(({ id }) => id !== hazardId);
    if (otherHazards.length === hazards.length) return;
    store.setState({ value: { hazards: otherHazards, hotspots } });
  }

  function saveHazard(hazard: HazardDetail): void {
    if (hazard.status !== 'active') removeHazard(hazard.id);
    else saveResponse({ hazards: [hazard], hotspots: [] }, () => false);
  }

  function addNote(note: HazardNote): void {
    queryClient.setQueryData<HazardDetail>(
      ['hazards', note.hazardId],
      hazard =>
        hazard && !hazard.notes.some(({ id }) => id === note.id)
          ? {
              ...hazard,
              notes: [note, ...hazard.notes],
              noteCount: hazard.noteCount + 1,
            }
          : hazard
    );
  }

  async function refreshHazard(hazardId: string): Promise<HazardDetail> {
    try {
      const hazard = await fetchHazard(http, hazardId);
      saveHazard(hazard);
      return hazard;
    } catch (error) {
      if (hasErrorCode(error, 'hazard_not_found')) removeHazard(hazardId);
      throw error;
    }
  }

  /** Resolves with the clusters that stand for the hazards of a dense area. */
  async function refreshBounds(bounds: Bounds) {
    const { clusters, ...response } = await fetchHazardsInBounds(http, bounds);
    const isComplete = clusters.length === 0;
    saveResponse(response, record => isComplete && isInBounds(record, bounds));
    return { bounds, clusters };
  }

  function isNearbyAreaCurrent(position: Coordinates): boolean {
    if (!nearbyArea) return false;
    const { center, radiusMeters, fetchedAtMs } = nearbyArea;
    const { isActive } = statusStore.getState();
    const maxOffsetMeters = Math.max(
      radiusMeters - EDGE_MARGIN_METERS,
      radiusMeters / 4
    );
    return (
      Date.now() - fetchedAtMs <
        (isActive ? DRIVE_MAX_AGE_MS : IDLE_MAX_AGE_MS) &&
      getDistanceMeters(center, position) <= maxOffsetMeters
    );
  }

  async function refreshNearbyArea(center: Coordinates): Promise<void> {
    if (isNearbyAreaCurrent(center)) return;
    const response = await fetchNearbyHazards(http, center);
    const { radiusMeters } = response;
    nearbyArea = { center, radiusMeters, fetchedAtMs: Date.now() };
    saveResponse(
      response,
      record => getDistanceMeters(center, record) <= radiusMeters
    );
  }

  /** Once per route: the nearby area renews each part as the user reaches it. */
  async function refreshRoute(): Promise<void> {
    const geometry = guidance.store.getState().session?.route.geometry;
    if (!geometry || geometry === cachedRouteGeometry) return;
    const sections = splitPath(
      geometry.map(toCoordinates),
      fieldLimits.RouteHazardsRequest.path.maxItems,
      MAX_SECTION_LENGTH_METERS
    );
    for (const section of sections) {
      saveResponse(await fetchHazardsAlongPath(http, section), () => false);
    }
    cachedRouteGeometry = geometry;
  }

  async function refreshSurroundings(position: Coordinates): Promise<void> {
    if (Date.now() < nextRefreshAtMs) return;
    nextRefreshAtMs = Infinity;
    try {
      await refreshNearbyArea(position);
      await refreshRoute();
      nextRefreshAtMs = 0;
    } catch {
      // Warnings continue from the cache until a later fix retries.
      nextRefreshAtMs = Date.now() + RETRY_DELAY_MS;
    }
  }

  location.fixes.subscribe(fix => void refreshSurroundings(fix));
  statusStore.subscribe(({ isActive }, previous) => {
    if (isActive && !previous.isActive) nearbyArea = null;
  });
  session.runWhileSignedIn(() => () => {
    nearbyArea = null;
    cachedRouteGeometry = null;
  });
  offlineQueue.sentWrites.subscribe(({ write, response }) => {
    if (!isHazardWrite(write)) return;
    if (isHazardDetailWrite(write)) {
      const hazard = response as HazardDetail;
      saveHazard(hazard);
      queryClient.setQueryData(['hazards', hazard.id], hazard);
    } else {
      addNote(response as HazardNote);
    }
    void queryClient.invalidateQueries({ queryKey: ['hazards'] });
  });

  return { store, getCache, refreshBounds, refreshHazard };
}
