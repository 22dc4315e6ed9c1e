import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildDriver,
  buildReview,
} from '../../../dev/fakes/server/driverRoutes';
import { FakeHttpError, toPage } from '../../../dev/fakes/server/FakeRouter';
import { FakeServer } from '../../../dev/fakes/server/FakeServer';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

const PHOTO_PATH = '/me/driver-profile/photo';

async function openList(records = {}) {
  const server = new FakeServer();
  Object.assign(server.drivers, { drivers: [buildDriver()], ...records });
  const launch = await renderApp({ server });
  await pressButton('Drivers');
  return launch;
}

async function openDriver(records?) {
  const launch = await openList(records);
  await pressButton(/^Marco Bellini/);
  return launch;
}

async function openOwnProfile(overrides?) {
  const launch = await openList({ ownProfile: buildDriver(overrides) });
  launch.device.photoPicker.nextPhoto = {
    uri: 'file:///photo.jpg',
    formPart: { uri: 'file:///photo.jpg', name: 'a.jpg', type: 'image/jpeg' },
  };
  await pressButton('My profile');
  return launch;
}

describe('the list', () => {
  test('areas that load after the user has left open no dialog', async () => {
    const { server } = await openList();
    server.addRoute('GET', '/drivers/areas', async () => {
      await new Promise(resolve => setTimeout(resolve, 2000));
      return toPage([]);
    });
    await pressButton('All areas');
    await pressButton(/^Marco Bellini/);

    await advanceTime(2000);

    expect(screen.queryByText('Choose an area')).toBeNull();
  });

  test('the search text and both filters go into one request', async () => {
    const { server } = await openList();

    await fillField('Search by name or area', ' marco ');
    await pressControl('radio', 'Van');
    await pressButton('All areas');
    await pressButton(/^Monte-Carlo/);
    await advanceTime(300);

    expect(server.getRequests('GET', '/drivers').at(-1).query).toEqual({
      query: 'marco',
      vehicleType: 'van',
      area: 'Monte-Carlo',
    });
  });

  test('the end of the list loads the next page', async () => {
    const server = new FakeServer();
    const secondDriver = buildDriver({
      id: 'driver-2',
      displayName: 'Mei Lin',
    });
    server.addRoute('GET', '/drivers', ({ query }) => ({
      items: [query.cursor ? secondDriver : buildDriver()],
      nextCursor: query.cursor ? null : 'page-2',
      totalCount: 2,
    }));
    await renderApp({ server });
    await pressButton('Drivers');

    fireEvent(await screen.findByText('Marco Bellini'), 'endReached');

    expect(await screen.findByText('Mei Lin')).toBeOnTheScreen();
  });

  test('an upvote shows before the server answers', async () => {
    const { server } = await openList();
    server.addRoute('PUT', '/drivers/:id/upvote', () => new Promise(() => {}));

    await pressControl('checkbox', /10 upvotes/);

    expect(screen.getByRole('checkbox', { name: /11 upvotes/ })).toBeChecked();
  });

  test('a second tap removes the upvote', async () => {
    const { server } = await openList();
    await pressControl('checkbox', /10 upvotes/);

    await pressControl('checkbox', /11 upvotes/);

    expect(server.drivers.drivers[0].upvoted).toBe(false);
  });

  test('a failed upvote is reverted, with the reason', async () => {
    const { device } = await openList();
    act(() => device.connectivity.isOnline.set(false));

    await pressControl('checkbox', /10 upvotes/);

    expect(await screen.findByText(/Can’t reach Waykeep/)).toBeOnTheScreen();
    expect(
      await screen.findByRole('checkbox', { name: /10 upvotes/ })
    ).not.toBeChecked();
  });
});

describe('a driver', () => {
  test('the editor starts from the earlier review', async () => {
    await openDriver({ drivers: [buildDriver({ myReview: buildReview() })] });

    await pressButton(/^Your rating/);

    expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
    expect(screen.getByDisplayValue('Calm and on time.')).toBeOnTheScreen();
  });

  test('a slow save closes its own screen, not the one opened above it', async () => {
    const { server, services } = await openDriver();
    server.addRoute(
      'PUT',
      '/drivers/:id/review',
      () => new Promise(resolve => setTimeout(resolve, 5000))
    );
    await pressControl('radio', '5 stars');
    await pressButton('Save rating');
    act(() => services.screenRequests.showScreen({ screen: 'ContactsSetup' }));

    await advanceTime(5000);

    expect(screen.getByText('Your rating is saved.')).toBeOnTheScreen();
    expect(
      screen.queryByText('Rate driver', { includeHiddenElements: true })
    ).toBeNull();
    expect(screen.queryByText('Plan a trip with this driver')).toBeNull();
  });

  test('the user’s own profile offers no rating and no report', async () => {
    await openDriver({ drivers: [buildDriver({ userId: 'user-1' })] });

    expect(await screen.findByText('Edit my profile')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: '5 stars' })).toBeNull();
    expect(screen.queryByText('Report this driver')).toBeNull();
  });

  test('a review without an author can be reported', async () => {
    const { server } = await openDriver({
      reviews: [buildReview({ authorId: null, authorName: null })],
    });

    await pressButton('Report the review by Anonymous');
    await pressButton('Spam or advertising');

    expect(server.getRequests('POST', '/reports')[0].body).toMatchObject({
      targetType: 'review',
      targetId: 'review-1',
    });
  });

  test('a driver who is hidden while open is no longer shown', async () => {
    const { server } = await openDriver();

    server.drivers.drivers = [];
    act(() => server.publishResourceChange('drivers'));

    expect(await screen.findByText(/isn’t listed/)).toBeOnTheScreen();
    expect(screen.queryByText('Plan a trip with this driver')).toBeNull();
  });

  test('Plan a trip opens the trip sheet with the driver', async () => {
    const { services } = await openDriver();

    await pressButton('Plan a trip with this driver');

    const { entries } = services.homeSheet.store.getState();
    expect(entries.at(-1).content).toEqual({
      kind: 'planTrip',
      driverId: 'driver-1',
    });
  });
});

describe('my profile', () => {
  test('missing fields are marked, and nothing is sent', async () => {
    const { server } = await openList();
    await pressButton('I’m a driver');

    await pressButton('Create profile');

    expect(screen.getByText('Enter where you drive.')).toBeOnTheScreen();
    expect(server.getRequests('PUT', '/me/driver-profile')).toEqual([]);
  });

  test('a failed upload can be retried without choosing the photo again', async () => {
    const { server } = await openOwnProfile();
    const restoreRoute = server.failRoute(
      'PUT',
      PHOTO_PATH,
      new FakeHttpError(503, 'server_error')
    );
    await pressButton('Add a photo');
    await pressButton('Save profile');
    restoreRoute();

    await pressButton('Save profile');

    expect(server.drivers.ownProfile.photoUrl).not.toBeNull();
  });

  test('an upload may take a minute', async () => {
    const { server } = await openOwnProfile();
    server.addRoute(
      'PUT',
      PHOTO_PATH,
      () => new Promise(resolve => setTimeout(resolve, 60_000))
    );
    await pressButton('Add a photo');

    await pressButton('Save profile');
    await advanceTime(60_000);

    expect(screen.getByText('Your driver profile is saved.')).toBeOnTheScreen();
  });

  test('a removed photo is deleted on saving', async () => {
    const { server } = await openOwnProfile({ photoUrl: '/api/photo' });

    await pressButton('Remove photo');
    await pressButton('Save profile');

    expect(server.drivers.ownProfile.photoUrl).toBeNull();
  });

  test('a hidden profile says so, and cannot be deleted', async () => {
    await openOwnProfile({ hidden: true });

    expect(screen.getByText('Your profile is hidden')).toBeOnTheScreen();
    expect(screen.queryByText('Delete driver profile')).toBeNull();
  });

  test('deletion closes the editor, even with unsaved edits', async () => {
    await openOwnProfile();
    await fillField('Area', 'Larvotto');

    await pressButton('Delete driver profile');
    await pressButton('Delete profile');

    expect(await screen.findByText('I’m a driver')).toBeOnTheScreen();
  });
});
