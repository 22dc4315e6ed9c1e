// Renders the whole app on a fake phone and server, and acts as its user.

import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import type { Role } from 'react-native';
import { App } from '../../App';
import { launchServices, type LaunchOptions } from './launchServices';

export const user = userEvent.setup({
  advanceTimers: jest.advanceTimersByTime,
});

/** Advances the fake timers, and renders what results. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(
  role: Role,
  name: string | RegExp
): Promise<void> {
  await user.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export async function fillField(
  label: string | RegExp,
  text: string
): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function renderApp(options?: LaunchOptions) {
  const launch = await launchServices(options);
  render(
    <App
      device={launch.device}
      servicesPromise={Promise.resolve(launch.services)}
    />
  );
  await advanceTime();
  await advanceTime();
  return launch;
}
