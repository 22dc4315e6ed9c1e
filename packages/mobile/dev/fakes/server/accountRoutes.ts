import type { User, UserChanges } from '../../../src/services/api/accounts';
import type { Schemas } from '../../../src/services/api/types';
import { FakeHttpError, type FakeRouter } from './FakeRouter';

export const FAKE_SIGN_IN_CODE = '246810';
export const FAKE_TOKEN = 'fake-token';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'camille@example.com',
    displayName: 'Camille Laurent',
    phone: null,
    timeZone: 'Europe/Monaco',
    isModerator: false,
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

const REGION: Schemas['RegionResponse'] = {
  id: 'region-1',
  name: 'Monaco',
  countryCode: 'MC',
  emergencyNumber: '112',
  drivingSide: 'right',
  west: 7.4,
  south: 43.72,
  east: 7.44,
  north: 43.76,
};

export function addAccountRoutes(router: FakeRouter) {
  const records = { user: buildUser(), region: { ...REGION } };

  router.addRoute('POST', '/auth/codes', () => null);
  router.addRoute<Schemas['SignInRequest'], Schemas['SignInResponse']>(
    'POST',
    '/auth/sessions',
    ({ body }) => {
      if (body.code !== FAKE_SIGN_IN_CODE)
        throw new FakeHttpError(422, 'code_incorrect', 'code');
      return { token: FAKE_TOKEN, user: records.user };
    }
  );
  router.addRoute('DELETE', '/auth/sessions/:scope', () => null);
  router.addRoute('GET', '/me', () => records.user);
  router.addRoute<UserChanges, User>('PATCH', '/me', ({ body }) =>
    Object.assign(records.user, body)
  );
  router.addRoute('DELETE', '/me', () => null);
  router.addRoute('GET', '/region', () => records.region);

  return records;
}
