import { act, screen } from '@testing-library/react-native';
import { ROUTE_END } from '../../../../dev/fakes/server/placeRoutes';
import { renderAtStart } from '../../../../dev/testing/directions';
import { pressButton } from '../../../../dev/testing/renderApp';

async function longPressMap() {
  const app = await renderAtStart();
  await act(async () => app.device.map.props.onLongPress(ROUTE_END));
  return app;
}

test('a long press marks its point until the menu closes', async () => {
  const { device } = await longPressMap();
  const findPin = () =>
    device.map.props.markers.find(({ id }) => id === 'long-press');
  expect(findPin().coordinates).toEqual(ROUTE_END);

  await pressButton('Cancel');

  expect(findPin()).toBeUndefined();
});

test('Directions for a long-pressed point opens its routes', async () => {
  await longPressMap();

  await pressButton('Directions');

  expect(
    screen.getByRole('button', { name: 'To: Point on the map' })
  ).toBeOnTheScreen();
});
