import { setUpNativePlatform } from '../../dev/testing/nativePlatform';

function setUp() {
  const manager = {
    getGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn().mockResolvedValue({
      service: 'app.waykeep.session',
      storage: 'keychain',
    }),
  };
  setUpNativePlatform('ios', { RNKeychainManager: manager });
  const { nativeKeychain } = jest.requireActual('./keychain');
  return { manager, nativeKeychain };
}

test('reads the stored token', async () => {
  const { manager, nativeKeychain } = setUp();
  manager.getGenericPasswordForOptions.mockResolvedValue({
    username: 'token',
    password: 'session-token',
  });

  expect(await nativeKeychain.readToken()).toBe('session-token');
});

test('an empty keychain, reported as false, has no token', async () => {
  const { manager, nativeKeychain } = setUp();
  manager.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await nativeKeychain.readToken()).toBeNull();
});

test('a read while the phone is locked rejects instead of signing out', async () => {
  const { manager, nativeKeychain } = setUp();
  const error = {
    code: 'E_AUTH_INTERACTION_NOT_ALLOWED',
    message: 'User interaction is not allowed.',
  };
  manager.getGenericPasswordForOptions.mockRejectedValue(error);

  await expect(nativeKeychain.readToken()).rejects.toBe(error);
});

test('stores the token so that it is readable behind the lock screen', async () => {
  const { manager, nativeKeychain } = setUp();

  await nativeKeychain.writeToken('session-token');

  expect(manager.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'token',
    'session-token'
  );
});

test('a failed write, reported as false, rejects', async () => {
  const { manager, nativeKeychain } = setUp();
  manager.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(nativeKeychain.writeToken('session-token')).rejects.toThrow(
    'Keychain write failed'
  );
});
