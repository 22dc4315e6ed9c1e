import type { GuidingCarState } from '../services/device/carDisplay';
import { createNativeCarDisplay } from './carDisplay';
import NativeCarDisplay from './specs/NativeCarDisplay';

jest.mock('./specs/NativeCarDisplay', () => ({
  showState: jest.fn(),
  showRoute: jest.fn(),
  startEvents: jest.fn(),
  onAction: jest.fn(),
}));

const nativeModule = jest.mocked(NativeCarDisplay);

const STATE: GuidingCarState = {
  status: 'guiding',
  destinationName: 'Larvotto',
  maneuver: {
    kind: 'roundabout',
    instruction: 'Take the second exit',
    distance: { value: 250, unit: 'meters' },
    roundaboutExitNumber: 2,
  },
  drivingSide: 'right',
  remainingDistance: { value: 2.4, unit: 'kilometers' },
  remainingSeconds: 360,
  routeCoordinates: [
    { lat: 43.73, lng: 7.42 },
    { lat: 43.74, lng: 7.43 },
  ],
  position: { lat: 43.73, lng: 7.42 },
  headingDegrees: 45,
  hazardWarning: null,
  canCheckIn: true,
  extensionMinutes: 15,
};

beforeEach(() => jest.clearAllMocks());

test('sends the state without its route', () => {
  createNativeCarDisplay().showState(STATE);

  expect(JSON.parse(nativeModule.showState.mock.calls[0][0])).toEqual({
    ...STATE,
    routeCoordinates: undefined,
  });
});

test('sends a route only when it changes', () => {
  const display = createNativeCarDisplay();
  const newRoute = [{ lat: 43.75, lng: 7.44 }];

  display.showState(STATE);
  display.showState({ ...STATE, remainingSeconds: 359 });
  display.showState({ ...STATE, routeCoordinates: newRoute });

  expect(
    nativeModule.showRoute.mock.calls.map(([json]) => JSON.parse(json))
  ).toEqual([STATE.routeCoordinates, newRoute]);
});

test('forwards a button press', () => {
  const listener = jest.fn();
  createNativeCarDisplay().subscribeToActions(listener);

  nativeModule.onAction.mock.calls[0][0]('checkIn');

  expect(listener).toHaveBeenCalledWith('checkIn');
});
