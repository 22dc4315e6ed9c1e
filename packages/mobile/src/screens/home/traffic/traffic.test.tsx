import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

describe('traffic', () => {
  async function showTraffic(isAvailable: boolean) {
    const launch = await renderApp();
    await pressButton('Show traffic');
    act(() =>
      launch.device.map.props?.onTrafficAvailabilityChange(isAvailable)
    );
    return launch;
  }

  test('turns on the layer and its legend', async () => {
    const { device } = await showTraffic(true);

    expect(device.map.props?.showsTraffic).toBe(true);
    expect(screen.getByText('Severe')).toBeOnTheScreen();
  });

  test('is unavailable if the map has no data', async () => {
    await showTraffic(false);

    expect(screen.getByText('Traffic unavailable')).toBeOnTheScreen();
  });

  test('is unavailable offline', async () => {
    const { device } = await showTraffic(true);

    act(() => device.connectivity.isOnline.set(false));
    await advanceTime(2000);

    expect(screen.getByText('Traffic unavailable')).toBeOnTheScreen();
  });
});
