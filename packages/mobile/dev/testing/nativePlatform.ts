// Lets the tests of src/native/ run a library's real JavaScript against mocked
// native modules.

export type PlatformName = 'android' | 'ios';

/**
 * Resets the module registry, because libraries read the platform and their
 * native module on import. Load the module under test afterwards.
 */
export function setUpNativePlatform(
  platform: PlatformName,
  nativeModules: Record<string, object> = {}
) {
  jest.resetModules();
  const reactNative =
    jest.requireActual<typeof import('react-native')>('react-native');
  Object.assign(reactNative.Platform, { OS: platform });
  for (const [name, methods] of Object.entries(nativeModules)) {
    reactNative.NativeModules[name] = {
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      ...methods,
    };
  }
  return {
    reactNative,
    emitNativeEvent: (name: string, payload?: unknown) =>
      reactNative.DeviceEventEmitter.emit(name, payload),
  };
}
