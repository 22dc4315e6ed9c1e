import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { FakeDevice } from '../../../dev/fakes/createFakeDevice';
import { FakeServer } from '../../../dev/fakes/server/FakeServer';
import { buildHazard } from '../../../dev/fakes/server/hazardRoutes';
import { driveNorth, hitPothole, stopAt } from '../../../dev/testing/driving';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import { DRIVE_TIMEOUT_MS } from '../../stores/driveStatus';

const PROMPT_TEXT = 'Nothing is shared until you confirm.';

async function drivePastPoints(northMetersList: number[]) {
  const server = new FakeServer();
  server.hazards.hazards.push(buildHazard());
  const launch = await renderApp({ server });
  await act(() => stopAt(launch.device, 0));
  for (const northMeters of northMetersList) {
    await act(() => driveNorth(launch.device, northMeters));
  }
  return launch;
}

async function finishDrive(device: FakeDevice) {
  jest.setSystemTime(Date.now() + DRIVE_TIMEOUT_MS);
  await act(() => stopAt(device, 500));
  await act(() => stopAt(device, 500));
}

async function renderAfterJolts(peaksG: number[]) {
  const launch = await renderApp();
  for (const [index, peakG] of peaksG.entries()) {
    await act(() => hitPothole(launch.device, index * 100, peakG));
  }
  return launch;
}

describe('the hazard card', () => {
  test('counts down the distance', async () => {
    await drivePastPoints([0, 100]);

    expect(screen.getByText('Pothole ahead')).toBeOnTheScreen();
    expect(screen.getByText('150 m')).toBeOnTheScreen();
  });

  test('is announced to screen readers once', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    announce.mockClear();

    await drivePastPoints([0, 100]);

    expect(announce.mock.calls).toEqual([['Pothole ahead, 250 m']]);
  });

  test('takes a one-tap answer after the hazard is passed', async () => {
    const { server } = await drivePastPoints([0, 270]);

    await pressButton('Gone');

    expect(server.hazards.hazards[0].myVote).toBe('gone');
    expect(screen.queryByText('Pothole still there?')).toBeNull();
  });
});

describe('the Pothole prompt', () => {
  test('reports only the confirmed point', async () => {
    const { device, server } = await renderAfterJolts([2.2, 2.4]);
    await finishDrive(device);

    await pressButton('Confirm point 1');
    await pressButton('Discard point 2');

    expect(server.getRequests('POST', '/hazards')).toMatchObject([
      { body: { type: 'pothole', source: 'auto' } },
    ]);
  });

  test('Discard all removes the points only once confirmed', async () => {
    const { device } = await renderAfterJolts([2.2, 2.4]);
    await finishDrive(device);

    await pressButton('Discard all');
    expect(screen.queryByText('Discarded')).toBeNull();

    await pressButton('Yes, discard them');
    expect(screen.getAllByText('Discarded')).toHaveLength(2);
  });

  test('shows an offline confirmation as unsent until it is sent', async () => {
    const { device } = await renderAfterJolts([2.2]);
    await finishDrive(device);
    act(() => device.connectivity.isOnline.set(false));

    await pressButton('Confirm point 1');
    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();

    act(() => device.connectivity.isOnline.set(true));
    expect(await screen.findByText('Reported')).toBeOnTheScreen();
  });

  test('leaves unanswered points on the home sheet, and stays closed', async () => {
    const { device } = await renderAfterJolts([2.2]);
    await finishDrive(device);

    await pressButton('Close');
    await act(() => stopAt(device, 500));

    expect(screen.getByText('1 hard jolt to review')).toBeOnTheScreen();
  });

  test('lists smaller bumps, which only the home sheet’s row opens', async () => {
    const { device } = await renderAfterJolts([1.6]);
    await finishDrive(device);
    expect(screen.queryByText(PROMPT_TEXT)).toBeNull();

    await pressButton(/1 smaller bump to review/);

    expect(screen.getByText('Smaller bumps')).toBeOnTheScreen();
  });

  test('waits while an SOS is active', async () => {
    const { device, services } = await renderAfterJolts([2.2]);
    act(() => services.panic.raiseAlert());
    await advanceTime();
    act(() => services.screenRequests.showScreen({ screen: 'Home' }));

    await finishDrive(device);

    expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
  });

  test('waits until the user returns to the map', async () => {
    const { device } = await renderAfterJolts([2.2]);
    await openTab('Settings');
    await finishDrive(device);
    expect(screen.queryByText(PROMPT_TEXT)).toBeNull();

    await openTab('Map');

    expect(screen.getByText(PROMPT_TEXT)).toBeOnTheScreen();
  });

  test('closes when the user drives off', async () => {
    const { device } = await renderAfterJolts([2.2]);
    await finishDrive(device);
    expect(screen.getByText(PROMPT_TEXT)).toBeOnTheScreen();

    await act(() => driveNorth(device, 520));

    expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
  });
});

test('accelerometer samples do not render the map again', async () => {
  const { device } = await renderApp();
  await act(() => driveNorth(device, 0));
  await advanceTime(1000);
  const renderCount = device.map.renderCount;

  act(() => device.accelerometer.emitJolt(2.2));

  expect(device.map.renderCount).toBe(renderCount);
});
