import { screen } from '@testing-library/react-native';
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
