import { act, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { FlatList } from 'react-native';
import { FakeHttpError } from '../../../dev/fakes/server/FakeRouter';
import { FakeServer } from '../../../dev/fakes/server/FakeServer';
import {
  buildPanicAlert,
  buildRecipient,
} from '../../../dev/fakes/server/panicRoutes';
import { buildShare } from '../../../dev/fakes/server/shareRoutes';
import { buildTrip } from '../../../dev/fakes/server/tripRoutes';
import { buildWatch } from '../../../dev/fakes/server/watchRoutes';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  user,
} from '../../../dev/testing/renderApp';

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
});

async function openActivity() {
  const launch = await renderApp({ server });
  await openTab('Activity');
  await advanceTime(1);
  return launch;
}

async function selectHistory(name: string) {
  await user.press(screen.getByRole('radio', { name }));
  await advanceTime(1);
}

const getListProps = () => screen.UNSAFE_getByType(FlatList).props;
const getTopSheet = services =>
  services.homeSheet.store.getState().entries.at(-1).content;

test('a new account is seen by nobody', async () => {
  await openActivity();

  expect(screen.getByText('Nobody right now')).toBeOnTheScreen();
});

test('an empty history leads to Plan trip', async () => {
  const { services } = await openActivity();

  await pressButton('Plan a trip');

  expect(getTopSheet(services)).toEqual({ kind: 'planTrip' });
});

test('a failed check does not claim that nobody can see the user', async () => {
  server.failRoute('GET', '/activity', new FakeHttpError(503, 'server_error'));
  await openActivity();

  await advanceTime(2000);

  expect(screen.getByText('Can’t check right now')).toBeOnTheScreen();
  expect(screen.queryByText('Nobody right now')).toBeNull();
});

test('a viewer is listed with the events that show the location', async () => {
  server.activity.viewers = [
    {
      contactId: 'contact-1',
      name: 'Sofia',
      kinds: ['panic', 'share'],
      isWatching: true,
    },
  ];

  await openActivity();

  expect(screen.getByText('Through your SOS and share')).toBeOnTheScreen();
  expect(screen.getByText('Watching')).toBeOnTheScreen();
});

test('an incoming share opens Watching', async () => {
  server.watches.records.push(buildWatch());
  await openActivity();

  await pressButton('Sharing until they stop');

  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

test('the active share opens its sheet', async () => {
  server.shares.saveShare(buildShare());
  const { services } = await openActivity();

  await pressButton(/^Sharing your movement/);

  expect(getTopSheet(services)).toEqual({ kind: 'shareMovement' });
});

test('an SOS that is still queued is shown as not sent', async () => {
  const { services, device } = await openActivity();
  act(() => device.connectivity.isOnline.set(false));
  act(() => services.panic.raiseAlert());
  await advanceTime();

  act(() => services.screenRequests.showScreen({ screen: 'Home' }));
  await openTab('Activity');

  expect(screen.getByRole('button', { name: 'Your SOS' })).toHaveTextContent(
    /Not sent yet/
  );
});

test('a planned trip is listed once, and opens its details', async () => {
  server.trips.saveTrip(
    buildTrip({ departAt: addMinutes(Date.now(), 90).toISOString() })
  );
  await openActivity();

  await pressButton(/^Larvotto Beach/);

  expect(await screen.findByText(/^Due at/)).toBeOnTheScreen();
});

test('a past SOS opens the list of who was told', async () => {
  const endedAt = new Date().toISOString();
  server.panic.alerts.push(
    buildPanicAlert({
      isOpen: false,
      endedAt,
      resolvedAt: endedAt,
      recipients: [buildRecipient()],
    })
  );
  await openActivity();
  await selectHistory('SOS');

  await pressButton(/^SOS at/);

  expect(await screen.findByText('Sofia Rossi')).toBeOnTheScreen();
});

test('the end of the history loads the next page', async () => {
  const pastTrip = buildTrip({ status: 'checkedIn' });
  const olderTrip = {
    ...pastTrip,
    id: 'trip-2',
    destination: { ...pastTrip.destination, name: 'Menton' },
  };
  server.addRoute('GET', '/trips', ({ query }) => {
    if (query.status) return { items: [], nextCursor: null };
    return query.cursor
      ? { items: [olderTrip], nextCursor: null }
      : { items: [pastTrip], nextCursor: 'page-2' };
  });
  await openActivity();

  act(() => getListProps().onEndReached());

  expect(await screen.findByText('Menton')).toBeOnTheScreen();
});

test('pull to refresh also reloads the sections above the history', async () => {
  await openActivity();
  server.watches.records.push(buildWatch());

  act(() => getListProps().refreshControl.props.onRefresh());

  expect(await screen.findByText('People who chose you')).toBeOnTheScreen();
});
