import {
  setUpNativePlatform,
  type PlatformName,
} from '../../dev/testing/nativePlatform';

function setUp(platform: PlatformName) {
  const motor = {
    vibrate: jest.fn(),
    vibrateByPattern: jest.fn(),
    cancel: jest.fn(),
  };
  setUpNativePlatform(platform, { Vibration: motor });
  jest.unmock('react-native/Libraries/Vibration/Vibration');
  const { nativeVibration } = jest.requireActual('./vibration');
  return { motor, nativeVibration };
}

test('Android receives a pattern that does not repeat', () => {
  const { motor, nativeVibration } = setUp('android');

  nativeVibration.vibrate('warning');

  expect(motor.vibrateByPattern).toHaveBeenCalledWith([0, 300, 150, 300], -1);
});

test.each([
  ['tick', 1],
  ['warning', 2],
  ['alarm', 3],
] as const)('on iOS, %s vibrates %d times', (pattern, expectedCount) => {
  const { motor, nativeVibration } = setUp('ios');

  nativeVibration.vibrate(pattern);
  jest.runAllTimers();

  expect(motor.vibrate).toHaveBeenCalledTimes(expectedCount);
});

test('on iOS, an alarm during a warning loses no vibration', () => {
  const { motor, nativeVibration } = setUp('ios');
  nativeVibration.vibrate('warning');

  nativeVibration.vibrate('alarm');
  jest.runAllTimers();

  expect(motor.vibrate).toHaveBeenCalledTimes(2 + 3);
});
