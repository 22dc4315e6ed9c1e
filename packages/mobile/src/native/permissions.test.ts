import { Platform } from 'react-native';
import * as library from 'react-native-permissions';
import { createNativePermissions } from './permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const ALWAYS = 'ios.permission.LOCATION_ALWAYS';

function setUpAndroid(apiLevel = 35) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function mockStatuses(
  method: 'checkMultiple' | 'requestMultiple',
  statuses: Record<string, string>
) {
  const mock = (library[method] as jest.Mock).mockClear();
  return mock.mockImplementation(async (names: string[]) =>
    Object.fromEntries(names.map(name => [name, statuses[name]]))
  );
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('on iOS, %s is %s', async (libraryStatus, expected) => {
  mockStatuses('checkMultiple', { [WHEN_IN_USE]: libraryStatus });

  expect(await createNativePermissions().checkPermission('location')).toBe(
    expected
  );
});

test('iOS is asked for When In Use before Always', async () => {
  const request = mockStatuses('requestMultiple', {
    [WHEN_IN_USE]: 'granted',
    [ALWAYS]: 'granted',
  });

  await createNativePermissions().requestPermission('backgroundLocation');

  expect(request.mock.calls).toEqual([[[WHEN_IN_USE]], [[ALWAYS]]]);
});

test('background location is not requested after location is refused', async () => {
  setUpAndroid();
  const request = mockStatuses('requestMultiple', {
    [FINE]: 'denied',
    [COARSE]: 'denied',
  });

  expect(
    await createNativePermissions().requestPermission('backgroundLocation')
  ).toBe('requestable');
  expect(request).not.toHaveBeenCalledWith([BACKGROUND]);
});

test('approximate location on Android counts as granted', async () => {
  setUpAndroid();
  mockStatuses('requestMultiple', { [FINE]: 'denied', [COARSE]: 'granted' });

  expect(await createNativePermissions().requestPermission('location')).toBe(
    'granted'
  );
});

test('before Android 10, location includes background location', async () => {
  setUpAndroid(28);
  mockStatuses('checkMultiple', {
    [FINE]: 'granted',
    [COARSE]: 'granted',
    [BACKGROUND]: 'unavailable',
  });

  expect(
    await createNativePermissions().checkPermission('backgroundLocation')
  ).toBe('granted');
});

test.each([
  ['denied', 'blocked'],
  ['granted', 'granted'],
])(
  'after a blocked request on Android, a check that says %s is %s',
  async (libraryStatus, expected) => {
    setUpAndroid();
    const permissions = createNativePermissions();
    mockStatuses('requestMultiple', { [FINE]: 'blocked', [COARSE]: 'blocked' });
    await permissions.requestPermission('location');

    mockStatuses('checkMultiple', {
      [FINE]: libraryStatus,
      [COARSE]: libraryStatus,
    });

    expect(await permissions.checkPermission('location')).toBe(expected);
  }
);

test('provisional notifications on iOS count as granted', async () => {
  jest
    .mocked(library.checkNotifications)
    .mockResolvedValue({ status: 'limited', settings: {} });

  expect(await createNativePermissions().checkPermission('notifications')).toBe(
    'granted'
  );
});
