import {
  setUpNativePlatform,
  type PlatformName,
} from '../../dev/testing/nativePlatform';

function setUp(platform: PlatformName, isAvailable = () => Promise.resolve()) {
  const sensor = {
    isAvailable,
    setUpdateInterval: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
  };
  const { emitNativeEvent } = setUpNativePlatform(platform, {
    RNSensorsAccelerometer: sensor,
  });
  const { createNativeAccelerometer } = jest.requireActual('./accelerometer');
  const onSample = jest.fn();
  const stopWatching = createNativeAccelerometer().watchSamples(onSample);
  return { sensor, emitNativeEvent, onSample, stopWatching };
}

test.each([
  ['android', 9.81, 1],
  ['android', 21.6, 2.2],
  ['ios', -1, 1],
  ['ios', -2.2, 2.2],
] as const)('on %s, z = %d is %d g', async (platform, z, expectedG) => {
  const { emitNativeEvent, onSample } = setUp(platform);
  await jest.advanceTimersByTimeAsync(0);

  emitNativeEvent('RNSensorsAccelerometer', {
    x: 0,
    y: 0,
    z,
    timestamp: 1_800_000_000_000,
  });

  expect(onSample).toHaveBeenCalledWith(
    expect.objectContaining({
      zG: expect.closeTo(expectedG),
      timestampMs: 1_800_000_000_000,
    })
  );
});

test('sets an interval before Android starts the sensor', () => {
  const { sensor } = setUp('android');

  expect(sensor.setUpdateInterval).toHaveBeenCalledWith(15);
  expect(sensor.startUpdates).not.toHaveBeenCalled();
});

test('stops the sensor when a watch ends before the availability check', async () => {
  const { sensor, stopWatching } = setUp('android');

  stopWatching();
  await jest.runAllTimersAsync();

  expect(sensor.stopUpdates).toHaveBeenCalledTimes(1);
});

test('reports no error on a phone without the sensor', async () => {
  const { onSample } = setUp('android', () =>
    Promise.reject(new Error('No RNSensorsAccelerometer found'))
  );

  // RxJS rethrows an unhandled error from a timer.
  await expect(jest.runAllTimersAsync()).resolves.toBeUndefined();
  expect(onSample).not.toHaveBeenCalled();
});
