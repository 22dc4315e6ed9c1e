import { render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { FakeServer } from '../../../dev/fakes/server/FakeServer';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';

async function crashQuizScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = new FakeServer();
  server.quiz.results.push({
    id: 'result-1',
    score: 3,
    playedAt: 'not a time',
  });
  const launch = await renderApp({ server });
  await pressButton('Quiz');
  return launch;
}

function renderFailedStartup() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createFakeDevice();
  const servicesPromise = Promise.reject(new Error('storage is unreadable'));
  render(<App device={device} servicesPromise={servicesPromise} />);
  return device;
}

test('an app that fails to start still offers the emergency call', async () => {
  const device = renderFailedStartup();

  await pressButton('Call 112');

  expect(device.externalApps.openedUrls.get()).toEqual(['tel:112']);
});

test('an app that fails to start says which number to dial if the call fails', async () => {
  const device = renderFailedStartup();
  jest
    .spyOn(device.externalApps, 'callPhoneNumber')
    .mockRejectedValue(new Error('no app handles tel:'));

  await pressButton('Call 112');

  expect(screen.getByText(/Dial 112/)).toBeOnTheScreen();
});

test('a screen that fails to render still offers the emergency call', async () => {
  const { device } = await crashQuizScreen();

  await pressButton('Call 112');

  expect(device.externalApps.openedUrls.get()).toEqual(['tel:112']);
});

test('the user can return to the map after a rendering error', async () => {
  await crashQuizScreen();

  await pressButton('Back to the map');

  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
});
