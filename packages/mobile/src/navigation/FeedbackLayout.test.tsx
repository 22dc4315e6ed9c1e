import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../dev/testing/renderApp';

const QUESTION = { title: 'Delete this?', confirmLabel: 'Delete' };

async function openDialog({ feedback }) {
  act(() => void feedback.askConfirmation(QUESTION));
  await screen.findByText(QUESTION.title);
}

test('one tap on SOS starts the countdown while a dialog is open', async () => {
  const { services } = await renderApp();
  await openDialog(services);

  await pressButton('SOS');

  expect(screen.getByText('Sending SOS')).toBeOnTheScreen();
});

test('a dialog has no SOS while one is in progress', async () => {
  const { services } = await renderApp();
  act(() => void services.panic.raiseAlert());
  await advanceTime();

  await openDialog(services);

  expect(screen.queryByRole('button', { name: 'SOS' })).toBeNull();
});

test('a dialog has no SOS while signed out', async () => {
  const { services } = await renderApp({ isSignedIn: false });

  await openDialog(services);

  expect(screen.queryByRole('button', { name: 'SOS' })).toBeNull();
});
