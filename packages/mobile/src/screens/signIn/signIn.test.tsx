import { act, screen } from '@testing-library/react-native';
import {
  FAKE_SIGN_IN_CODE,
  FAKE_TOKEN,
} from '../../../dev/fakes/server/accountRoutes';
import { FakeHttpError } from '../../../dev/fakes/server/FakeRouter';
import { FakeServer } from '../../../dev/fakes/server/FakeServer';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';

async function requestCode() {
  await fillField('E-mail', 'camille@example.com');
  await pressButton('Send code');
}

test('the e-mailed code opens the home screen', async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();

  await fillField('Code', FAKE_SIGN_IN_CODE);

  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
});

test('the token is stored in the keychain', async () => {
  const { device } = await renderApp({ isSignedIn: false });
  await requestCode();

  await fillField('Code', FAKE_SIGN_IN_CODE);

  expect(await device.keychain.readToken()).toBe(FAKE_TOKEN);
});

test('a malformed address is refused beside its field', async () => {
  await renderApp({ isSignedIn: false });

  await fillField('E-mail', 'camille@');
  await pressButton('Send code');

  expect(screen.getByText(/Enter an address like/)).toBeOnTheScreen();
});

test('a wrong code says so', async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();

  await fillField('Code', '000000');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

test('an unreachable API offers a retry that succeeds', async () => {
  const { device } = await renderApp({ isSignedIn: false });
  act(() => device.connectivity.isOnline.set(false));
  await requestCode();
  act(() => device.connectivity.isOnline.set(true));

  await pressButton('Try again');

  expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
});

test('an API that is silent for 10 seconds offers a retry', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.addRoute('POST', '/auth/codes', () => new Promise(() => {}));
  await requestCode();

  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('a 401 returns to the sign-in screen', async () => {
  const { server } = await renderApp();
  server.failRoute('GET', '/me', new FakeHttpError(401, 'unauthorized'));

  act(() => server.publishResourceChange('me'));

  expect(await screen.findByText('You’ve been signed out')).toBeOnTheScreen();
});

test('a first run saves the name', async () => {
  const server = new FakeServer();
  server.accounts.user.displayName = '';
  await renderApp({ server });

  await fillField('Your name', 'Ana Lopez');
  await pressButton('Continue');

  expect(server.accounts.user.displayName).toBe('Ana Lopez');
});

test('a first run previews the alert with the typed name', async () => {
  const server = new FakeServer();
  server.accounts.user.displayName = '';
  await renderApp({ server });

  await fillField('Your name', 'Ana Lopez');

  expect(screen.getByText('Ana Lopez needs help')).toBeOnTheScreen();
});
