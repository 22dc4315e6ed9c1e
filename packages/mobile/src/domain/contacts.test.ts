import { buildContact } from '../../dev/fakes/server/contactRoutes';
import { getUnreachableReason } from './contacts';

test('a ready contact has no unreachable reason', () => {
  expect(getUnreachableReason(buildContact())).toBeNull();
});

test.each([
  ['optedOut', 'optedOut', 'They asked not to get your messages.'],
  ['off', 'noAddress', 'Turn on SMS or e-mail.'],
  ['notConfigured', 'off', 'SMS isn’t available. Turn on e-mail.'],
  ['noAddress', 'notConfigured', 'Waykeep can’t send e-mail right now.'],
  [
    'countryNotAllowed',
    'noAddress',
    'SMS can’t go to their country. Add an e-mail address.',
  ],
] as const)('sms=%s and email=%s give "%s"', (sms, email, expectedReason) => {
  const contact = buildContact({
    isReady: false,
    channels: { push: 'available', sms, email },
  });

  expect(getUnreachableReason(contact)).toBe(expectedReason);
});
