import { act, screen } from '@testing-library/react-native';
import {
  getOffsetPoint as at,
  ROUTE_END,
  ROUTE_START,
} from '../../../../dev/fakes/server/placeRoutes';
import { renderAtStart } from '../../../../dev/testing/directions';
import { fillField, pressButton } from '../../../../dev/testing/renderApp';

const CORNER = at(0, 600);

async function searchFor(text) {
  await pressButton('Where to?');
  await fillField('Where to?', text);
}

test('a result opens its routes from the user’s position', async () => {
  const { server } = await renderAtStart();

  await searchFor('larvotto');
  await pressButton(/Larvotto Beach/);

  expect(
    await screen.findByRole('radio', { name: /via Rue Grimaldi/ })
  ).toBeChecked();
  expect(server.getRequests('POST', '/routes')[0].body).toMatchObject({
    origin: ROUTE_START,
    destination: ROUTE_END,
  });
});

test('a chosen place is offered again without a connection', async () => {
  const { device } = await renderAtStart();
  await searchFor('larvotto');
  await pressButton(/Larvotto Beach/);
  await pressButton('Close');

  act(() => device.connectivity.isOnline.set(false));
  await pressButton('Where to?');

  expect(
    screen.getByRole('button', { name: /Larvotto Beach/ })
  ).toBeOnTheScreen();
});

test('no match says what was searched', async () => {
  const { server } = await renderAtStart();
  server.places.places = [];

  await searchFor('  atlantis ');

  expect(
    await screen.findByText(/Nothing in Monaco matches “atlantis”/)
  ).toBeOnTheScreen();
});

test('a point chosen on the map is named after its street', async () => {
  const { device, server } = await renderAtStart();
  await pressButton('Where to?');
  await pressButton('Choose on the map');

  act(() => device.map.panTo(CORNER));
  await screen.findByText('Rue Grimaldi, La Condamine');
  await pressButton('Use this point');

  expect(
    screen.getByRole('button', { name: 'To: Rue Grimaldi, La Condamine' })
  ).toBeOnTheScreen();
  expect(server.getRequests('POST', '/routes')[0].body.destination).toEqual(
    CORNER
  );
});

test('a point can be chosen without a connection', async () => {
  const { device } = await renderAtStart();
  act(() => device.connectivity.isOnline.set(false));
  await pressButton('Where to?');
  await pressButton('Choose on the map');

  await pressButton('Use this point');

  expect(
    screen.getByRole('button', { name: 'To: Point on the map' })
  ).toBeOnTheScreen();
});

test('a failed search offers the map instead', async () => {
  const { device } = await renderAtStart();
  act(() => device.connectivity.isOnline.set(false));

  await searchFor('larvotto');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Choose on the map' })
  ).toBeOnTheScreen();
});
