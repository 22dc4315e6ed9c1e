import { act, screen } from '@testing-library/react-native';
import { dependencies } from '../../../package.json';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { FakeHttpError } from '../../../dev/fakes/server/FakeRouter';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  user,
} from '../../../dev/testing/renderApp';
import libraries from '../../assets/libraries.json';

async function openSettings(options?) {
  const launch = await renderApp(options);
  await openTab('Settings');
  return launch;
}

test('the alert distance goes down to 100 m and no further', async () => {
  await openSettings();

  await pressButton('Decrease alert distance');
  await pressButton('Decrease alert distance');

  expect(screen.getByText('100 m')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Decrease alert distance' })
  ).toBeDisabled();
});

test('the alert distance follows the units', async () => {
  await openSettings();

  await user.press(screen.getByRole('radio', { name: 'Miles' }));

  expect(screen.getByText('980 ft')).toBeOnTheScreen();
});

test('a changed setting is stored on the phone', async () => {
  const { device } = await openSettings();

  await user.press(screen.getByRole('switch', { name: 'Vibration' }));

  expect(await device.storage.getItem('settings')).toContain(
    '"isVibrationOn":false'
  );
});

test('a blocked permission leads to the system settings', async () => {
  const device = createFakeDevice();
  device.permissions.setStatus('backgroundLocation', 'blocked');
  await openSettings({ device });

  await pressButton(/Background location/);
  await pressButton('Open settings');

  expect(device.externalApps.openedUrls.get()).toEqual(['app-settings:']);
});

test('a missing permission says why it is needed', async () => {
  const device = createFakeDevice();
  device.permissions.setStatus('location', 'blocked');

  await openSettings({ device });

  expect(screen.getByText(/sharing need your location/)).toBeOnTheScreen();
});

test('the moderation queue is offered to moderators only', async () => {
  await openSettings();

  expect(screen.queryByText('Moderation queue')).toBeNull();
});

describe('profile', () => {
  async function editName(name) {
    await pressButton(/Camille Laurent/);
    await fillField('Your name', name);
  }

  test('a saved name appears in Settings', async () => {
    await openSettings();
    await editName('Camille Roux');

    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: /Camille Roux/ })
    ).toBeOnTheScreen();
  });

  test('a refused phone number is explained, and the input stays', async () => {
    const { server } = await openSettings();
    server.failRoute(
      'PATCH',
      '/me',
      new FakeHttpError(422, 'invalid_phone_number', 'phone')
    );
    await editName('Camille Roux');

    await pressButton('Save');

    expect(screen.getByText(/Enter the full number/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Camille Roux')).toBeOnTheScreen();
  });

  test('leaving with unsaved input asks first', async () => {
    await openSettings();
    await editName('Camille Roux');

    await pressButton('Back to Settings');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('account', () => {
  test('signing out revokes the token and removes it from the keychain', async () => {
    const { server, device } = await openSettings();

    await pressButton('Sign out');
    await pressButton('Sign out of this phone');

    expect(server.getRequests('DELETE', '/auth/sessions/current')).toHaveLength(
      1
    );
    expect(await device.keychain.readToken()).toBeNull();
  });

  async function deleteAccount() {
    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete for good');
  }

  test('deletion returns to the sign-in screen', async () => {
    await openSettings();

    await deleteAccount();

    expect(await screen.findByText('Get there safely.')).toBeOnTheScreen();
  });

  test('a deletion that fails keeps the sign-in', async () => {
    const { server, services } = await openSettings();
    server.failRoute('DELETE', '/me', new FakeHttpError(503, 'unavailable'));

    await deleteAccount();

    expect(services.session.getUser()).not.toBeNull();
  });
});

test('the Licences screen lists every dependency', () => {
  expect(libraries.map(library => library.name)).toEqual(
    Object.keys(dependencies)
  );
});

test('a sign-out while Privacy is open returns to sign-in', async () => {
  const { services } = await openSettings();
  await pressButton('Privacy');

  await act(() => services.session.endSession());

  expect(
    await screen.findByRole('button', { name: 'Send code' })
  ).toBeOnTheScreen();
});
