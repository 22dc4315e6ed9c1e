// Runs turn-by-turn guidance: feeds it fixes, speaks, reroutes and keeps the
// phone awake. The navigation sheet and the car display read its store.

import { createStore } from 'zustand/vanilla';
import {
  advanceGuidance,
  createGuidanceState,
  isUsableForGuidance,
  type GuidanceState,
} from '../domain/guidance';
import {
  getReliableHeading,
  type GuidanceProgress,
} from '../domain/guidanceProgress';
import type { LocationFix } from '../domain/locationFix';
import { createRouteIndex, type RouteIndex } from '../domain/routeIndex';
import { fetchRoutes } from '../services/api/routes';
import { loadAccountStore } from './accountStore';
import type { CoreServices } from './coreServices';
import {
  guidanceSessionSchema,
  isResumable,
  type GuidanceSession,
} from './guidanceSession';
import type { Tracking } from './tracking';

export interface GuidanceStoreState {
  session: GuidanceSession | null;
  /** The session that ended in an arrival, until the user dismisses it. */
  completedSession: GuidanceSession | null;
  /** These two describe `session`, or else `completedSession`. */
  routeIndex: RouteIndex | null;
  progress: GuidanceProgress | null;
  isRerouting: boolean;
  isSignalLost: boolean;
}

export type GuidanceRequest = Pick<
  GuidanceSession,
  'destination' | 'mode' | 'route'
>;

export type Guidance = Awaited<ReturnType<typeof loadGuidance>>;

const SIGNAL_TIMEOUT_MS = 10_000;

const IDLE_STATE: GuidanceStoreState = {
  session: null,
  completedSession: null,
  routeIndex: null,
  progress: null,
  isRerouting: false,
  isSignalLost: false,
};

export async function loadGuidance(core: CoreServices, tracking: Tracking) {
  const { device, homeSheet, http, settingsStore, systemStatus, voiceQueue } =
    core;
  const savedSessionStore = await loadAccountStore(
    core,
    'guidance',
    guidanceSessionSchema
  );
  const store = createStore<GuidanceStoreState>(() => IDLE_STATE);
  let guidanceState: GuidanceState | undefined;
  let signalTimer: ReturnType<typeof setTimeout> | undefined;

  function restartSignalTimer(): void {
    if (store.getState().isSignalLost) store.setState({ isSignalLost: false });
    clearTimeout(signalTimer);
    signalTimer = setTimeout(
      () => store.setState({ isSignalLost: true }),
      SIGNAL_TIMEOUT_MS
    );
  }

  function followRoute(session: GuidanceSession, previous?: GuidanceState) {
    const routeIndex = createRouteIndex(session.route);
    guidanceState = createGuidanceState(routeIndex, previous);
    const { progress } = guidanceState;
    store.setState({ ...IDLE_STATE, session, routeIndex, progress });
    restartSignalTimer();
  }

  async function reroute(session: GuidanceSession, fix: LocationFix) {
    store.setState({ isRerouting: true });
    // After a failure, guidance continues on the stored route.
    const routes = await fetchRoutes(http, {
      origin: { lat: fix.lat, lng: fix.lng },
      destination: session.destination,
      mode: session.mode,
      headingDegrees: getReliableHeading(fix),
    }).catch(() => []);
    if (store.getState().session !== session) return;

    const route =
      routes.find(({ kind }) => kind === session.preferredKind) ?? routes.at(0);
    if (route && guidanceState?.progress.isOffRoute) {
      followRoute({ ...session, route, routedAtMs: Date.now() }, guidanceState);
    } else {
      store.setState({ isRerouting: false });
    }
  }

  function handleFix(fix: LocationFix): void {
    const { session, routeIndex, isRerouting } = store.getState();
    if (!session || !routeIndex || !guidanceState) return;
    const { units, isVoiceOn } = settingsStore.getState();
    const { state, announcement, shouldReroute } = advanceGuidance(
      guidanceState,
      {
        fix,
        index: routeIndex,
        destination: session.destination,
        isWalking: session.mode === 'walk',
        units,
        canReroute: systemStatus.store.getState().isOnline && !isRerouting,
      }
    );
    guidanceState = state;
    if (isUsableForGuidance(fix)) restartSignalTimer();
    store.setState({
      progress: state.progress,
      ...(state.progress.hasArrived && {
        session: null,
        completedSession: session,
      }),
    });
    if (announcement && isVoiceOn)
      voiceQueue.announce('maneuver', announcement);
    if (shouldReroute) void reroute(session, fix);
  }

  function startSession(session: GuidanceSession): void {
    followRoute(session);
    homeSheet.resetSheet();
  }

  function startGuidance({ destination, mode, route }: GuidanceRequest): void {
    const { name, lat, lng } = destination;
    startSession({
      destination: { name, lat, lng },
      mode,
      route,
      preferredKind: route.kind,
      routedAtMs: Date.now(),
    });
  }

  function stopGuidance(): void {
    if (store.getState().session) voiceQueue.clearAnnouncements();
    store.setState(IDLE_STATE);
    homeSheet.closeSheet('navigation');
  }

  store.subscribe(({ session }, previous) => {
    if (session === previous.session) return;
    savedSessionStore.setState({ value: session });
    device.screenLock.setKeepAwake(session !== null);
    tracking.setDemand('navigation', session !== null);
    if (!session) clearTimeout(signalTimer);
  });

  // The navigation sheet is the base of the stack for as long as guidance runs,
  // also when another feature resets the stack.
  homeSheet.store.subscribe(({ entries }) => {
    if (entries.length === 1 && store.getState().session) {
      homeSheet.openSheet({ kind: 'navigation' });
    }
  });

  settingsStore.subscribe(({ isVoiceOn }, previous) => {
    if (previous.isVoiceOn && !isVoiceOn) voiceQueue.clearAnnouncements();
  });

  core.location.fixes.subscribe(handleFix);

  core.session.runWhileSignedIn(() => {
    const session = savedSessionStore.getState().value;
    if (session && isResumable(session, Date.now())) startSession(session);
    else savedSessionStore.setState({ value: null });
    return stopGuidance;
  });

  return { store, startGuidance, stopGuidance };
}
