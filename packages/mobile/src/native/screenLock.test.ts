import { nativeScreenLock } from './screenLock';

const mockNativeCalls = [];

jest.mock('@sayem314/react-native-keep-awake/NativeKCKeepAwake', () => ({
  activate: () => mockNativeCalls.push('activate'),
  deactivate: () => mockNativeCalls.push('deactivate'),
}));

test.each([
  [true, 'activate'],
  [false, 'deactivate'],
])(
  'shouldKeepAwake=%s calls the native %s',
  (shouldKeepAwake, expectedCall) => {
    nativeScreenLock.setKeepAwake(shouldKeepAwake);

    expect(mockNativeCalls.at(-1)).toBe(expectedCall);
  }
);
