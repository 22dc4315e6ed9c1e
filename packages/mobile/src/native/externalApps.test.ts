import { Linking, Platform } from 'react-native';
import { nativeExternalApps } from './externalApps';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'sms:+16585550142?body=Help%20%26%20call%3F'],
  ['ios', 'sms:+16585550142&body=Help%20%26%20call%3F'],
] as const)('composes an SMS on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await nativeExternalApps.composeSms('+16585550142', 'Help & call?');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('dials a formatted number', async () => {
  await nativeExternalApps.callPhoneNumber('+1 (658) 555-0142');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+16585550142');
});

test('rejects when no app can place the call', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('Unable to open URL: tel:112'));

  await expect(nativeExternalApps.callPhoneNumber('112')).rejects.toThrow(
    'Unable to open URL'
  );
});
