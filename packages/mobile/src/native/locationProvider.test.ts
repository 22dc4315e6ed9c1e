import {
  setUpNativePlatform,
  type PlatformName,
} from '../../dev/testing/nativePlatform';

const COORDS = {
  latitude: 43.7384,
  longitude: 7.4246,
  altitude: 12,
  accuracy: 5,
  heading: 90,
  speed: 13.9,
};

function setUp(platform: PlatformName) {
  const nativeModule = { startObserving: jest.fn(), stopObserving: jest.fn() };
  const { emitNativeEvent } = setUpNativePlatform(platform, {
    RNFusedLocation: nativeModule,
  });
  const { nativeLocationProvider } = jest.requireActual('./locationProvider');
  const onFix = jest.fn();
  const onError = jest.fn();
  return {
    nativeModule,
    onFix,
    onError,
    stopWatching: nativeLocationProvider.watchLocation(onFix, onError),
    emitPosition: (coords = {}) =>
      emitNativeEvent('geolocationDidChange', {
        coords: { ...COORDS, ...coords },
        timestamp: 1_800_000_000_000.25,
      }),
    emitError: (code: number) =>
      emitNativeEvent('geolocationError', { code, message: '' }),
  };
}

test('converts a position to a fix', () => {
  const { emitPosition, onFix } = setUp('ios');

  emitPosition();

  expect(onFix).toHaveBeenCalledWith({
    lat: 43.7384,
    lng: 7.4246,
    timestampMs: 1_800_000_000_000,
    speedMetersPerSecond: 13.9,
    headingDegrees: 90,
    accuracyMeters: 5,
  });
});

test.each([
  ['ios', { speed: -1 }, { speedMetersPerSecond: null }],
  ['ios', { heading: -1 }, { headingDegrees: null }],
  ['ios', { heading: 0 }, { headingDegrees: 0 }],
  ['android', { heading: 0 }, { headingDegrees: null }],
  ['android', { speed: 0 }, { speedMetersPerSecond: 0 }],
  ['android', { accuracy: 0 }, { accuracyMeters: null }],
] as const)('on %s, %j becomes %j', (platform, coords, expected) => {
  const { emitPosition, onFix } = setUp(platform);

  emitPosition(coords);

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining(expected));
});

test('ignores a position that iOS marks as invalid', () => {
  const { emitPosition, onFix } = setUp('ios');

  emitPosition({ accuracy: -1 });

  expect(onFix).not.toHaveBeenCalled();
});

test('requests a fix every second, also at rest', () => {
  const { nativeModule } = setUp('android');

  expect(nativeModule.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({ distanceFilter: 0, interval: 1000 })
  );
});

test.each([
  [1, 'permissionDenied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
  [4, 'unavailable'],
  [5, 'unavailable'],
  [-1, 'unavailable'],
])('reports error code %d as %s', (code, expected) => {
  const { emitError, onError } = setUp('android');

  emitError(code);

  expect(onError).toHaveBeenCalledWith(expected);
});

test.each([
  ['android', 2],
  ['ios', 1],
] as const)(
  'on %s, an error leads to %d starts in all',
  (platform, startCount) => {
    const { emitError, nativeModule } = setUp(platform);

    emitError(2);
    jest.runOnlyPendingTimers();

    expect(nativeModule.startObserving).toHaveBeenCalledTimes(startCount);
  }
);

test('a stopped watch does not restart', () => {
  const { emitError, nativeModule, stopWatching } = setUp('android');
  emitError(2);

  stopWatching();
  jest.runOnlyPendingTimers();

  expect(nativeModule.startObserving).toHaveBeenCalledTimes(1);
  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
});
