import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';

/** Returns a function that presses Back, and tells whether the app handled it. */
function simulateAndroidBack() {
  const handlers = new Set<() => boolean>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  // Android asks the newest handler first.
  return () =>
    act(async () => [...handlers].reverse().some(handle => handle()));
}

afterEach(() => jest.restoreAllMocks());

test('Back closes the open sheet and stays on the map', async () => {
  const pressBack = simulateAndroidBack();
  await renderApp();
  await pressButton('Report hazard');

  await pressBack();

  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
});

test('Back on the resting sheet is left to the system', async () => {
  const pressBack = simulateAndroidBack();
  await renderApp();

  expect(await pressBack()).toBe(false);
});
