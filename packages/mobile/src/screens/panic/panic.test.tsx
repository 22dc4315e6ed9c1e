import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildContact } from '../../../dev/fakes/server/contactRoutes';
import { FakeHttpError } from '../../../dev/fakes/server/FakeRouter';
import { FakeServer } from '../../../dev/fakes/server/FakeServer';
import {
  buildDelivery,
  buildRecipient,
} from '../../../dev/fakes/server/panicRoutes';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import * as panicContacts from './PanicContacts';

const getSosButton = () => screen.getByRole('button', { name: 'SOS' });

async function renderWithContact({
  recipient = buildRecipient(),
  delivery = buildDelivery(),
  isOnline = true,
} = {}) {
  const server = new FakeServer();
  server.contacts.items.push(buildContact());
  server.panic.newAlertFields = {
    recipients: [recipient],
    deliveries: [delivery],
  };
  const launch = await renderApp({ server });
  act(() => launch.device.connectivity.isOnline.set(isOnline));
  return launch;
}

async function holdSos(durationMs = 2000) {
  const button = getSosButton();
  fireEvent(button, 'pressIn');
  await advanceTime(durationMs);
  fireEvent(button, 'pressOut');
  await advanceTime();
}

async function confirmSafe() {
  await pressButton('I’m safe');
  await pressButton('Yes, I’m safe');
}

test('holding SOS for 2 seconds sends at once', async () => {
  await renderWithContact();

  await holdSos();

  expect(screen.getByText('SOS is active')).toBeOnTheScreen();
});

test('the release of a full hold starts no countdown', async () => {
  const { services } = await renderWithContact();
  const button = getSosButton();

  await holdSos();
  fireEvent.press(button);

  expect(services.panic.store.getState().countdownEndsAtMs).toBeNull();
});

test('holding SOS vibrates while the ring fills', async () => {
  const { device } = await renderWithContact();

  fireEvent(getSosButton(), 'pressIn');
  await advanceTime(1200);

  expect(device.vibration.patterns.get()).toEqual(['tick', 'tick', 'tick']);
});

test('a hold that slips off the button starts the countdown', async () => {
  await renderWithContact();

  await holdSos(1500);

  expect(screen.getByText('Sending SOS')).toBeOnTheScreen();
});

test('the screen-reader action starts the countdown', async () => {
  await renderWithContact();

  fireEvent(getSosButton(), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(await screen.findByText('Sending SOS')).toBeOnTheScreen();
});

test('Cancel closes the countdown that a tap started', async () => {
  const { server } = await renderWithContact();
  await pressButton('SOS');

  await pressButton('Cancel');
  await advanceTime(6000);

  expect(screen.queryByText('Sending SOS')).toBeNull();
  expect(server.panic.alerts).toEqual([]);
});

test('the emergency call works without contacts', async () => {
  const { device } = await renderApp();
  await holdSos();

  await pressButton('Call 112');

  expect(screen.getByText('No contacts to alert')).toBeOnTheScreen();
  expect(device.externalApps.openedUrls.get()).toEqual(['tel:112']);
});

test('the coordinates can be read out', async () => {
  const { device } = await renderWithContact();
  await holdSos();

  act(() => device.locationProvider.emitFix({ lat: 43.73742, lng: 7.42459 }));

  expect(screen.getByText('43.73742 N, 7.42459 E')).toBeOnTheScreen();
});

test('without a recent fix, the header promises no location updates', async () => {
  const { device } = await renderWithContact();
  await holdSos();
  act(() => device.locationProvider.emitFix({ lat: 43.73742, lng: 7.42459 }));
  await advanceTime();
  expect(screen.getByText(/updates every 15 seconds/)).toBeOnTheScreen();

  await advanceTime(2 * 60_000);

  expect(screen.getByText(/can’t see where you are now/)).toBeOnTheScreen();
});

test('a new fix re-renders the location and not the contacts', async () => {
  const renderContacts = jest.spyOn(panicContacts, 'PanicContacts');
  const { device } = await renderWithContact();
  await holdSos();
  const renderCount = renderContacts.mock.calls.length;

  act(() => device.locationProvider.emitFix({ lat: 43.73742, lng: 7.42459 }));
  await advanceTime();

  expect(screen.getByText('43.73742 N, 7.42459 E')).toBeOnTheScreen();
  expect(renderCount).toBeGreaterThan(0);
  expect(renderContacts).toHaveBeenCalledTimes(renderCount);
});

test('the timer advances without re-rendering the contacts', async () => {
  const renderContacts = jest.spyOn(panicContacts, 'PanicContacts');
  await renderWithContact();
  await holdSos();
  const renderCount = renderContacts.mock.calls.length;

  await advanceTime(2000);

  expect(screen.getByText('0:02')).toBeOnTheScreen();
  expect(renderContacts).toHaveBeenCalledTimes(renderCount);
});

test('"I’m on it" appears when the contact answers', async () => {
  const recipient = buildRecipient();
  const { server } = await renderWithContact({ recipient });
  await holdSos();

  recipient.acknowledgedAt = new Date().toISOString();
  server.publishResourceChange('panic-alerts');

  expect(await screen.findByText('“I’m on it”')).toBeOnTheScreen();
});

test.each([
  [{ state: 'queued', attemptCount: 0 }, 'SMS queued'],
  [{ state: 'queued', attemptCount: 2 }, 'SMS retry 2 of 3'],
  [{ state: 'unavailable' }, 'SMS unavailable'],
] as const)('a delivery %j shows "%s"', async (fields, expectedLabel) => {
  await renderWithContact({ delivery: buildDelivery(fields) });

  await holdSos();

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('a failed delivery can be sent again', async () => {
  const delivery = buildDelivery({ state: 'failed' });
  const { server } = await renderWithContact({ delivery });
  await holdSos();

  await pressButton('Send again to Sofia Rossi');

  expect(
    server.getRequests('POST', `/deliveries/${delivery.id}/resend`)
  ).toHaveLength(1);
});

test('offline, deliveries show as queued and nothing as sent', async () => {
  await renderWithContact({ isOnline: false });

  await holdSos();

  expect(screen.getByText('SOS not sent yet')).toBeOnTheScreen();
  expect(screen.getByText('E-mail queued')).toBeOnTheScreen();
  expect(screen.queryByText(/(SMS|E-mail) sent/)).toBeNull();
});

test('offline, the SMS composer is offered at once, with the location', async () => {
  const { device } = await renderWithContact({ isOnline: false });
  act(() => device.locationProvider.emitFix({ lat: 43.73742, lng: 7.42459 }));
  await holdSos();

  await pressButton('Text Sofia Rossi');

  expect(device.externalApps.openedUrls.get()[0]).toMatch(
    /^sms:\+33639980101\?body=SOS.*43\.73742, 7\.42459/s
  );
});

test('a server that does not answer also offers the SMS composer', async () => {
  const { server } = await renderWithContact();
  server.addRoute('POST', '/panic-alerts', () => new Promise(() => {}));

  await holdSos();
  await advanceTime(4000);

  expect(screen.getByLabelText('Text Sofia Rossi')).toBeOnTheScreen();
});

test('a refused SOS says that it was not sent', async () => {
  const { server } = await renderWithContact();
  server.failRoute(
    'POST',
    '/panic-alerts',
    new FakeHttpError(403, 'forbidden')
  );

  await holdSos();

  expect(screen.getByText('SOS not sent')).toBeOnTheScreen();
});

test('a refused SOS covers the emergency call with no toast', async () => {
  const { server, services } = await renderWithContact();
  server.failRoute(
    'POST',
    '/panic-alerts',
    new FakeHttpError(403, 'forbidden')
  );

  await holdSos();

  expect(services.feedback.store.getState().toasts).toEqual([]);
});

test('a queued SOS that is refused opens the SOS screen again', async () => {
  const { device, server } = await renderWithContact();
  await act(async () => device.connectivity.isOnline.set(false));
  await holdSos();
  await pressButton('Back');
  server.failRoute(
    'POST',
    '/panic-alerts',
    new FakeHttpError(403, 'forbidden')
  );

  await act(async () => device.connectivity.isOnline.set(true));

  expect(await screen.findByText('Send SOS again')).toBeOnTheScreen();
});

test('the banner leads back to an active SOS', async () => {
  await renderWithContact();
  await holdSos();
  await pressButton('Back');

  await pressButton('SOS is active');

  expect(screen.getByText('Call 112')).toBeOnTheScreen();
});

test('"I’m safe" ends the alert', async () => {
  const { server } = await renderWithContact();
  await holdSos();

  await confirmSafe();

  expect(screen.getByText('Glad you’re safe')).toBeOnTheScreen();
  expect(server.panic.alerts[0].status).toBe('resolved');
});

test('an offline "I’m safe" shows as not sent', async () => {
  const { device } = await renderWithContact();
  await holdSos();
  act(() => device.connectivity.isOnline.set(false));

  await confirmSafe();

  expect(screen.getByText('“I’m safe” isn’t sent yet')).toBeOnTheScreen();
  expect(screen.queryByText('SMS sent')).toBeNull();
});

test('a request for another screen leaves the countdown open', async () => {
  const { services } = await renderWithContact();
  await pressButton('SOS');

  act(() => services.screenRequests.showScreen({ screen: 'Home' }));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});

test('Cancel leads to the map if the first run ended during the countdown', async () => {
  const server = new FakeServer();
  server.accounts.user.displayName = '';
  const { services } = await renderApp({ server });
  await pressButton('SOS');
  act(() =>
    services.session.setUser({ ...server.accounts.user, displayName: 'Amara' })
  );

  await pressButton('Cancel');

  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
});
