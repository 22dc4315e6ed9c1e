import { act, screen } from '@testing-library/react-native';
import { FakeHttpError } from '../../../dev/fakes/server/FakeRouter';
import { FakeServer } from '../../../dev/fakes/server/FakeServer';
import { buildModerationCase } from '../../../dev/fakes/server/moderationRoutes';
import {
  openTab,
  pressButton,
  renderApp,
  user,
} from '../../../dev/testing/renderApp';

async function renderQueue(cases = [buildModerationCase()]) {
  const server = new FakeServer();
  server.accounts.user.isModerator = true;
  server.moderation.cases = cases;
  await renderApp({ server });
  await openTab('Settings');
  await pressButton('Moderation queue');
  return server;
}

test('a case shows the note, its hazard and the counted reasons', async () => {
  await renderQueue();

  expect(await screen.findByText('Buy cheap tyres here')).toBeOnTheScreen();
  expect(screen.getByText('Rue Grimaldi · 14 confirmations')).toBeOnTheScreen();
  expect(screen.getByText('Spam or advertising (2)')).toBeOnTheScreen();
});

test('a reported review shows its stars and its driver', async () => {
  await renderQueue([
    buildModerationCase({
      targetType: 'review',
      hazard: null,
      note: null,
      review: {
        id: 'review-1',
        stars: 1,
        comment: null,
        createdAt: '2027-03-15T10:00:00Z',
      },
      driver: {
        id: 'driver-1',
        displayName: 'Marco Bellini',
        vehicleType: 'van',
        area: 'Monte-Carlo',
        plate: null,
        make: null,
        colour: null,
        photoUrl: null,
      },
    }),
  ]);

  expect(await screen.findByText('1 star')).toBeOnTheScreen();
  expect(screen.getByText('Marco Bellini')).toBeOnTheScreen();
});

test('a restored item moves to the record, with who decided', async () => {
  await renderQueue();

  await pressButton('Restore');
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();

  await user.press(screen.getByRole('radio', { name: 'Decided' }));
  expect(await screen.findByText(/Decided by Nadia Karim/)).toBeOnTheScreen();
});

test('Remove takes effect only after a confirmation', async () => {
  const server = await renderQueue();

  await pressButton('Remove');
  expect(server.moderation.cases[0].decision).toBeNull();

  await pressButton('Remove for good');
  expect(server.moderation.cases[0].decision).toBe('remove');
});

test('a case that another moderator decided first says so', async () => {
  const server = await renderQueue();
  server.failRoute(
    'PUT',
    '/moderation/cases/:id/decision',
    new FakeHttpError(409, 'already_decided')
  );

  await pressButton('Restore');

  expect(screen.getByText(/Another moderator/)).toBeOnTheScreen();
});

test('a new report appears without a refresh', async () => {
  const server = await renderQueue([]);

  server.moderation.cases.push(buildModerationCase());
  act(() => server.publishResourceChange('moderation'));

  expect(await screen.findByText('Buy cheap tyres here')).toBeOnTheScreen();
});
