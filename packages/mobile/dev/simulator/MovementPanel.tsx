// Moves the simulated phone along real roads, and emits jolts.

import { useState } from 'react';
import { useStore } from 'zustand';
import { slicePath } from '../../src/domain/routeIndex';
import { getErrorMessage } from '../../src/services/api/errorMessages';
import { fetchRoutes, type TripMode } from '../../src/services/api/routes';
import type { Simulator } from './createSimulator';
import { PRESET_JOURNEYS, type PresetJourney } from './presetJourneys';
import { useObservable } from './useObservable';

const DRIVING_SPEEDS_KMH = [10, 30, 50, 70, 100];
const WALKING_SPEED_KMH = 5;
const JOLT_G = 2.2;
const BUMP_G = 1.6;

export function MovementPanel({ simulator }: { simulator: Simulator }) {
  const { device, movement, services } = simulator;
  const [drivingSpeedKmh, setDrivingSpeedKmh] = useState(30);
  const [errorMessage, setErrorMessage] = useState('');
  const isMoving = useObservable(movement.isMoving);
  const isNavigating = useStore(
    services.guidance.store,
    state => state.session !== null
  );

  function followPath(path: number[][], mode: TripMode) {
    setErrorMessage('');
    movement.followPath(
      path,
      mode === 'walk' ? WALKING_SPEED_KMH : drivingSpeedKmh
    );
  }

  function handlePreset({ origin, destination, mode }: PresetJourney) {
    fetchRoutes(services.http, { origin, destination, mode }).then(
      ([route]) => followPath(route.geometry, mode),
      error => setErrorMessage(getErrorMessage(error))
    );
  }

  function handleFollowNavigation() {
    const { session, routeIndex, progress } =
      services.guidance.store.getState();
    if (!session || !routeIndex || !progress) return;
    followPath(slicePath(routeIndex, progress.travelledMeters), session.mode);
  }

  function handleSpeedChange(speedKmh: number) {
    setDrivingSpeedKmh(speedKmh);
    movement.setSpeed(speedKmh);
  }

  return (
    <section>
      <h2>Movement</h2>
      {PRESET_JOURNEYS.map(journey => (
        <button key={journey.label} onClick={() => handlePreset(journey)}>
          {journey.label}
        </button>
      ))}
      <button disabled={!isNavigating} onClick={handleFollowNavigation}>
        Follow the navigation route
      </button>
      <button disabled={!isMoving} onClick={() => movement.stop()}>
        Stop
      </button>
      <label>
        Driving speed
        <select
          value={drivingSpeedKmh}
          onChange={event => handleSpeedChange(Number(event.target.value))}
        >
          {DRIVING_SPEEDS_KMH.map(speedKmh => (
            <option key={speedKmh} value={speedKmh}>
              {speedKmh} km/h
            </option>
          ))}
        </select>
      </label>
      <button
        disabled={!isMoving}
        onClick={() => device.accelerometer.emitJolt(JOLT_G)}
      >
        {JOLT_G} g jolt
      </button>
      <button
        disabled={!isMoving}
        onClick={() => device.accelerometer.emitJolt(BUMP_G)}
      >
        {BUMP_G} g bump
      </button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
