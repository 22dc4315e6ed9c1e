import { act, screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { FakeHttpError } from '../../../../dev/fakes/server/FakeRouter';
import { FakeServer } from '../../../../dev/fakes/server/FakeServer';
import {
  buildHazard,
  buildHazardNote,
  buildHotspot,
} from '../../../../dev/fakes/server/hazardRoutes';
import {
  getOffsetPoint,
  ROUTE_START,
} from '../../../../dev/fakes/server/placeRoutes';
import { driveNorth, stopAt } from '../../../../dev/testing/driving';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  user,
} from '../../../../dev/testing/renderApp';

async function renderMap(records: Partial<FakeServer['hazards']> = {}) {
  const server = new FakeServer();
  Object.assign(server.hazards, records);
  const launch = await renderApp({ server });
  await act(() => stopAt(launch.device, 0));
  return launch;
}

async function pressFeature({ map }: FakeDevice, overlayId: string, index = 0) {
  act(() =>
    map.pressFeature(overlayId, map.getOverlayFeatures(overlayId)[index])
  );
  await advanceTime();
}

async function renderHazardDetail(hazard = buildHazard()) {
  const launch = await renderMap({ hazards: [hazard] });
  await pressFeature(launch.device, 'hazards');
  return launch;
}

async function setOnline(device: FakeDevice, isOnline: boolean) {
  act(() => device.connectivity.isOnline.set(isOnline));
  await advanceTime(2000);
}

describe('the map', () => {
  test('keeps its hazards without signal', async () => {
    const { device } = await renderMap({ hazards: [buildHazard()] });
    await setOnline(device, false);

    act(() => device.map.panTo(getOffsetPoint(3000, 0)));
    await advanceTime(2000);

    expect(device.map.getOverlayFeatures('hazards')).toHaveLength(1);
  });

  test('counts a dense area once, by the server’s clusters', async () => {
    const { device } = await renderMap({
      hazards: [buildHazard()],
      clusters: [{ ...ROUTE_START, hazardCount: 800 }],
    });

    expect(device.map.getOverlayFeatures('hazards')).toMatchObject([
      { properties: { hazardCount: 800 } },
    ]);
  });

  test('draws no clusters under Plan trip', async () => {
    const { device, services } = await renderMap({ hazards: [buildHazard()] });

    act(() => services.homeSheet.openSheet({ kind: 'planTrip' }));
    await advanceTime();

    const overlay = device.map.props?.overlays.find(
      ({ id }) => id === 'hazards'
    );
    expect(overlay?.layers).toMatchObject([{ id: 'hazard-pin' }]);
  });

  test('opens a hotspot with its crash count', async () => {
    const { device } = await renderMap({ hotspots: [buildHotspot()] });

    await pressFeature(device, 'hotspots');

    expect(screen.getByText('5 crashes in 90 days')).toBeOnTheScreen();
  });
});

describe('Report hazard', () => {
  test('sends the type, the current location and the trimmed note', async () => {
    const { server } = await renderMap();
    await pressButton('Report hazard');

    await user.press(screen.getByRole('radio', { name: 'Crash' }));
    await fillField('Note (optional)', '  Two cars ');
    await pressButton('Send report');

    expect(server.getRequests('POST', '/hazards')).toMatchObject([
      { body: { type: 'crash', note: 'Two cars', ...ROUTE_START } },
    ]);
  });

  test('sends a location that was chosen on the map', async () => {
    const { device, server } = await renderMap();
    const chosenPoint = getOffsetPoint(200, 0);
    await pressButton('Report hazard');

    await pressButton(/Your location/);
    act(() => device.map.panTo(chosenPoint));
    await advanceTime(1000);
    await pressButton('Use this point');
    await pressButton('Send report');

    expect(server.hazards.hazards).toMatchObject([chosenPoint]);
  });

  test('needs a chosen location without a fix', async () => {
    await renderApp();

    await pressButton('Report hazard');

    expect(screen.getByText('Choose the location')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  test('says when the report confirmed an existing hazard', async () => {
    const { server } = await renderMap();
    server.addRoute('POST', '/hazards', () => buildHazard());
    await pressButton('Report hazard');

    await pressButton('Send report');

    expect(screen.getByText(/Your confirmation was added/)).toBeOnTheScreen();
  });

  test('keeps the note when the rate limit refuses it', async () => {
    const { server } = await renderMap();
    server.failRoute(
      'POST',
      '/hazards',
      new FakeHttpError(429, 'hazard_limit_reached')
    );
    await pressButton('Report hazard');
    await fillField('Note (optional)', 'Deep');

    await pressButton('Send report');

    expect(screen.getByText(/a lot of hazards today/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Deep')).toBeOnTheScreen();
  });

  test('asks before a typed note is discarded', async () => {
    await renderMap();
    await pressButton('Report hazard');
    await fillField('Note (optional)', 'Deep');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('shows an offline report as unsent until it is sent', async () => {
    const { device } = await renderMap();
    const getPinProperties = () =>
      device.map.getOverlayFeatures('hazards').map(pin => pin.properties);
    await setOnline(device, false);
    await pressButton('Report hazard');

    await pressButton('Send report');
    expect(screen.getByText(/isn’t sent yet/)).toBeOnTheScreen();
    expect(getPinProperties()).toMatchObject([{ isQueued: true }]);

    await setOnline(device, true);
    expect(getPinProperties()).toEqual([
      { id: expect.any(String), type: 'pothole', hazardCount: 1 },
    ]);
  });

  test('takes one tap while driving, for where the sheet was opened', async () => {
    const { device, server } = await renderMap();
    await act(() => driveNorth(device, 100));
    await pressButton('Report hazard');
    await act(() => driveNorth(device, 140));
    expect(screen.queryByLabelText('Note (optional)')).toBeNull();

    await pressButton('Pothole');

    expect(server.hazards.hazards).toMatchObject([getOffsetPoint(0, 100)]);
  });
});

describe('hazard detail', () => {
  test('shows the street, confirmations, age and notes', async () => {
    await renderHazardDetail(buildHazard({ notes: [buildHazardNote()] }));

    expect(screen.getByText('Rue Grimaldi · 250 m away')).toBeOnTheScreen();
    expect(screen.getByText('14')).toBeOnTheScreen();
    expect(screen.getByText('3 days')).toBeOnTheScreen();
    expect(screen.getByText(buildHazardNote().text)).toBeOnTheScreen();
  });

  test('lists the older notes on request', async () => {
    const notes = ['Newest', 'Older', 'Oldest'].map(text =>
      buildHazardNote({ id: text, text })
    );
    await renderHazardDetail(buildHazard({ notes }));
    expect(screen.queryByText('Oldest')).toBeNull();

    await pressButton('See all 3');

    expect(await screen.findByText('Oldest')).toBeOnTheScreen();
  });

  test('shows the cached figures without signal', async () => {
    const { device } = await renderMap({ hazards: [buildHazard()] });
    await setOnline(device, false);

    await pressFeature(device, 'hazards');
    await advanceTime(2000);

    expect(screen.getByText('14')).toBeOnTheScreen();
    expect(screen.getByText(/Notes couldn’t be loaded/)).toBeOnTheScreen();
  });

  test('of a removed hazard says so and removes its pin', async () => {
    const { device, server } = await renderMap({ hazards: [buildHazard()] });
    server.hazards.hazards = [];

    await pressFeature(device, 'hazards');
    await pressButton('Back to the map');

    expect(device.map.getOverlayFeatures('hazards')).toEqual([]);
  });

  test('shows the user’s answer once it is sent', async () => {
    await renderHazardDetail();

    await pressButton('It’s gone');

    expect(await screen.findByText('You said it’s gone.')).toBeOnTheScreen();
  });

  test('shows an offline answer as unsent', async () => {
    const { device } = await renderHazardDetail();
    await setOnline(device, false);

    await pressButton('Still there');

    expect(
      await screen.findByText('Not sent yet: it’s still there.')
    ).toBeOnTheScreen();
  });

  test('counts the characters of a note', async () => {
    await renderHazardDetail();

    await fillField('Add a note', 'Deep');

    expect(screen.getByText('4/280')).toBeOnTheScreen();
  });

  test('shows an offline note as unsent until it is sent', async () => {
    const { device } = await renderHazardDetail();
    await setOnline(device, false);
    await fillField('Add a note', 'Deep');

    await pressButton('Send note');
    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();

    await setOnline(device, true);
    expect(screen.queryByText('Not sent yet')).toBeNull();
    expect(screen.getByText('Deep')).toBeOnTheScreen();
  });

  test('keeps a refused note in its field', async () => {
    const { server } = await renderHazardDetail();
    server.failRoute(
      'POST',
      '/hazards/:id/notes',
      new FakeHttpError(429, 'note_limit_reached')
    );
    await fillField('Add a note', 'Deep');

    await pressButton('Send note');

    expect(screen.getByText(/a lot of notes today/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Deep')).toBeOnTheScreen();
  });

  test('keeps a draft after it is closed', async () => {
    const { device } = await renderHazardDetail();
    await fillField('Add a note', 'Deep');

    await pressButton('Close');
    await pressFeature(device, 'hazards');

    expect(screen.getByDisplayValue('Deep')).toBeOnTheScreen();
  });

  test('has no note field while the user drives', async () => {
    const { device } = await renderHazardDetail();

    await act(() => driveNorth(device, -500));

    expect(screen.queryByLabelText('Add a note')).toBeNull();
  });

  test('reports a note with the chosen reason', async () => {
    const { server } = await renderHazardDetail(
      buildHazard({ notes: [buildHazardNote()] })
    );

    await pressButton(/^Report the note/);
    await pressButton('Spam or advertising');

    expect(server.moderation.reports).toMatchObject([
      { targetType: 'note', targetId: 'note-1', reason: 'Spam or advertising' },
    ]);
  });
});
