import { act, screen } from '@testing-library/react-native';
import { buildContact } from '../../../../dev/fakes/server/contactRoutes';
import { FakeHttpError } from '../../../../dev/fakes/server/FakeRouter';
import { FakeServer } from '../../../../dev/fakes/server/FakeServer';
import { buildRecipient } from '../../../../dev/fakes/server/panicRoutes';
import { buildShare } from '../../../../dev/fakes/server/shareRoutes';
import {
  advanceTime,
  pressButton,
  renderApp,
  user,
} from '../../../../dev/testing/renderApp';
import * as sheetPanel from '../../../components/map/SheetPanel';

const PLACE_D_ARMES = { lat: 43.73245, lng: 7.41962 };
const LINK_URL = 'https://waykeep.example/v/sofia';

async function openShareSetup(contacts = [buildContact()]) {
  const server = new FakeServer();
  server.contacts.items = contacts;
  const launch = await renderApp({ server });
  await pressButton(/^Share movement/);
  return launch;
}

async function openActiveShare() {
  const server = new FakeServer();
  const recipients = [buildRecipient({ linkUrl: LINK_URL, isWatching: true })];
  server.shares.saveShare(buildShare({ recipients }));
  const launch = await renderApp({ server });
  act(() => launch.device.locationProvider.emitFix(PLACE_D_ARMES));
  await advanceTime(5000);
  await pressButton('Sharing live');
  return launch;
}

test('a share has the chosen contacts and duration', async () => {
  const daniel = buildContact({ id: 'contact-2', name: 'Daniel Okafor' });
  const { server } = await openShareSetup([buildContact(), daniel]);
  await user.press(screen.getByRole('checkbox', { name: /Daniel/ }));
  await user.press(screen.getByRole('radio', { name: '15 min' }));

  await pressButton('Start sharing');

  expect(server.getRequests('POST', '/share-sessions')[0].body).toEqual({
    viewerContactIds: ['contact-1'],
    durationMinutes: 15,
  });
});

test('the form’s heading states the chosen duration', async () => {
  await openShareSetup();

  await user.press(screen.getByRole('radio', { name: 'Until I stop' }));

  expect(
    screen.getByText('Your live position, until you stop')
  ).toBeOnTheScreen();
});

test('a contact with sharing switched off cannot be chosen', async () => {
  await openShareSetup([buildContact({ onShare: false })]);

  expect(screen.getByRole('button', { name: 'Start sharing' })).toBeDisabled();
});

test('offline, the form says that the share did not start', async () => {
  const { device } = await openShareSetup();
  act(() => device.connectivity.isOnline.set(false));

  await pressButton('Start sharing');

  expect(await screen.findByText(/Can’t reach Waykeep/)).toBeOnTheScreen();
});

test('the sheet counts who is watching', async () => {
  await openActiveShare();

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});

test('Try again loads the recipients after a failure', async () => {
  const server = new FakeServer();
  server.shares.saveShare(buildShare({ recipients: [buildRecipient()] }));
  const restoreRoute = server.failRoute(
    'GET',
    '/share-sessions/:id',
    new FakeHttpError(500, 'internal_error')
  );
  await renderApp({ server });
  await pressButton(/^Sharing/);
  await advanceTime(2000);
  restoreRoute();

  await pressButton('Try again');

  expect(await screen.findByText('Sofia Rossi')).toBeOnTheScreen();
});

test('Copy link copies that contact’s own link', async () => {
  const { device } = await openActiveShare();

  await pressButton('Copy link for Sofia Rossi');

  expect(device.clipboard.copiedTexts.get()).toEqual([LINK_URL]);
});

test('the share stays indicated while Amenities is open', async () => {
  await openActiveShare();

  await pressButton('Amenities');

  expect(screen.getByText('Sharing live')).toBeOnTheScreen();
});

test('offline, the share is not called live', async () => {
  const { device } = await openActiveShare();

  act(() => device.connectivity.isOnline.set(false));

  expect(screen.getByText('Not updating')).toBeOnTheScreen();
});

test('Stop ends the share and its indication', async () => {
  const { server } = await openActiveShare();

  await pressButton('Stop sharing');

  expect(server.shares.records[0].status).toBe('ended');
  expect(screen.queryByText(/^Sharing live/)).toBeNull();
});

test('a new fix extends the trail without re-rendering the sheet', async () => {
  const renderSheet = jest.spyOn(sheetPanel, 'SheetPanel');
  const { device } = await openActiveShare();
  const renderCount = renderSheet.mock.calls.length;

  act(() => device.locationProvider.emitFix({ lat: 43.733, lng: 7.42 }));
  await advanceTime();

  expect(device.map.getOverlayFeatures('share-trail')).toHaveLength(1);
  expect(renderCount).toBeGreaterThan(0);
  expect(renderSheet).toHaveBeenCalledTimes(renderCount);
});
