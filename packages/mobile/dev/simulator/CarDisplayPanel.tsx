// A car's screen, drawn only from the state that the app sends to the car.

import { ManeuverIcon } from '../../src/screens/home/route/ManeuverIcon';
import { formatTravelTime } from '../../src/domain/formatting';
import { createRuler } from '../../src/domain/geometry';
import type {
  CarDistance,
  GuidingCarState,
} from '../../src/services/device/carDisplay';
import type { FakeCarDisplay } from '../fakes/FakeCarDisplay';
import { ObservableValue } from '../fakes/ObservableValue';
import './carDisplay.css';
import type { Simulator } from './createSimulator';
import { ToggleControl } from './ToggleControl';
import { useObservable } from './useObservable';

const UNIT_LABELS = { meters: 'm', kilometers: 'km', feet: 'ft', miles: 'mi' };

// The app sends its state whether or not a car is connected.
const connectionFlag = new ObservableValue(false);

function formatCarDistance({ value, unit }: CarDistance): string {
  return `${value} ${UNIT_LABELS[unit]}`;
}

export function CarDisplayPanel({ simulator }: { simulator: Simulator }) {
  const { carDisplay } = simulator.device;
  const isConnected = useObservable(connectionFlag);
  return (
    <section>
      <h2>Car display</h2>
      <ToggleControl label="Car connected" flag={connectionFlag} />
      {isConnected && <CarScreen carDisplay={carDisplay} />}
    </section>
  );
}

function CarScreen({ carDisplay }: { carDisplay: FakeCarDisplay }) {
  const state = useObservable(carDisplay.state);
  if (!state) return null;
  return (
    <div className="car-screen">
      {state.status === 'idle' ? (
        <div className="car-idle">{state.message}</div>
      ) : (
        <>
          <CarRoute state={state} />
          <div className="car-maneuver">
            <ManeuverIcon
              maneuver={state.maneuver.kind}
              roundaboutExitNumber={state.maneuver.roundaboutExitNumber}
              drivingSide={state.drivingSide}
              size={36}
              color="onSolid"
            />
            <div>
              <b>{formatCarDistance(state.maneuver.distance)}</b>
              {state.maneuver.instruction}
            </div>
          </div>
          <div className="car-footer">
            <span>
              {formatTravelTime(state.remainingSeconds)} ·{' '}
              {formatCarDistance(state.remainingDistance)}
            </span>
            {state.canCheckIn && (
              <button onClick={() => carDisplay.actions.emit('checkIn')}>
                Check in
              </button>
            )}
            {state.extensionMinutes !== null && (
              <button onClick={() => carDisplay.actions.emit('extend')}>
                +{state.extensionMinutes} min
              </button>
            )}
          </div>
        </>
      )}
      {state.hazardWarning && (
        <div className="car-warning">
          {state.hazardWarning.title} · {state.hazardWarning.detail}
        </div>
      )}
    </div>
  );
}

/** One unit is a meter, with the car at the origin and its heading up. */
function CarRoute({ state }: { state: GuidingCarState }) {
  const { position, routeCoordinates, headingDegrees } = state;
  const [lngPerMeter, latPerMeter] = createRuler(position.lat).offset(
    [0, 0],
    1,
    1
  );
  const points = routeCoordinates.map(
    ({ lat, lng }) =>
      `${(lng - position.lng) / lngPerMeter},${(position.lat - lat) / latPerMeter}`
  );
  return (
    <svg viewBox="-600 -310 800 450" aria-hidden>
      <polyline
        points={points.join(' ')}
        transform={`rotate(${-headingDegrees})`}
      />
      <path d="M0-20 16 18 0 10-16 18Z" />
    </svg>
  );
}
