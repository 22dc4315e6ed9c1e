import { screen } from '@testing-library/react-native';
import { buildAmenity } from '../../../../dev/fakes/server/placeRoutes';
import {
  chooseOption,
  renderAtStart,
} from '../../../../dev/testing/directions';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { formatClockTime } from '../../../domain/formatting';

test('a chip lists its category with the arrival time', async () => {
  const { server } = await renderAtStart();
  server.places.amenities.push(
    buildAmenity({
      id: 2,
      name: 'Pharmacie du Port',
      category: 'pharmacy',
      durationSeconds: 600,
    })
  );
  await pressButton('Amenities');

  await chooseOption('radio', 'Pharmacy');

  expect(screen.getByText('Pharmacie du Port')).toBeOnTheScreen();
  expect(
    screen.getByText(`Arrive ${formatClockTime('2027-03-15T12:10:00Z')}`)
  ).toBeOnTheScreen();
});

test('the mode applies to the list and to the route preview', async () => {
  const { server } = await renderAtStart();
  await pressButton('Amenities');

  await chooseOption('radio', 'Walk');
  await pressButton('Directions to Port Fuel');

  expect(server.getRequests('GET', '/amenities').at(-1).query.mode).toBe(
    'walk'
  );
  expect(await screen.findByRole('tab', { name: /Walk/ })).toBeSelected();
});

test('an empty category says so', async () => {
  await renderAtStart();
  await pressButton('Amenities');

  await chooseOption('radio', 'Beach');

  expect(screen.getByText('No beaches nearby')).toBeOnTheScreen();
});

test('without a fix it waits for the position', async () => {
  await renderApp();

  await pressButton('Amenities');

  expect(screen.getByText('Finding your position')).toBeOnTheScreen();
});

test('the amenities replace the hazards on the map', async () => {
  const { device } = await renderAtStart();
  const getOverlayIds = () => device.map.props.overlays.map(({ id }) => id);
  expect(getOverlayIds()).toContain('hazards');

  await pressButton('Amenities');
  await screen.findByText('Port Fuel');

  expect(getOverlayIds()).not.toContain('hazards');
});
