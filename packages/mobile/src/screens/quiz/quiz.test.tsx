import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';

async function startQuiz() {
  const launch = await renderApp();
  await pressButton('Quiz');
  await pressButton('Start quiz');
  return launch;
}

async function answerQuestions(optionLabels) {
  for (const label of optionLabels) {
    await pressButton(label);
    await pressButton(/Next question|See score/);
  }
}

const THREE_OF_FIVE = [
  'A: Right',
  'B: Wrong',
  'A: Right',
  'B: Wrong',
  'A: Right',
];

test('an unanswered question reveals nothing', async () => {
  await startQuiz();

  expect(screen.queryByText('Correct answer')).toBeNull();
});

test('a wrong answer is marked beside the right one, with the explanation', async () => {
  await startQuiz();

  await pressButton('B: Wrong');

  expect(screen.getByText('Your answer')).toBeOnTheScreen();
  expect(screen.getByText('Correct answer')).toBeOnTheScreen();
  expect(screen.getByText('Not quite. A tip')).toBeOnTheScreen();
  expect(screen.getByText('An explanation')).toBeOnTheScreen();
});

test('an answer that could not be sent can be given again', async () => {
  const { device } = await startQuiz();
  act(() => device.connectivity.isOnline.set(false));

  await pressButton('A: Right');

  expect(screen.getByText(/Can’t reach Waykeep/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'A: Right' })).toBeEnabled();
});

test('the fifth answer leads to the score', async () => {
  await startQuiz();

  await answerQuestions(THREE_OF_FIVE);

  expect(screen.getByLabelText('3 of 5 correct')).toBeOnTheScreen();
});

test('a finished round appears in the history', async () => {
  await startQuiz();
  await answerQuestions(THREE_OF_FIVE);

  await pressButton('See history');

  expect(await screen.findByText('1 round')).toBeOnTheScreen();
});

test('Play again starts at the first question', async () => {
  await startQuiz();
  await answerQuestions(THREE_OF_FIVE);

  await pressButton('Play again');

  expect(screen.getByText('Question 1 of 5')).toBeOnTheScreen();
});

test('a round that loads during the SOS countdown does not cover it', async () => {
  await renderApp();
  await pressButton('Quiz');

  fireEvent.press(screen.getByRole('button', { name: 'Start quiz' }));
  fireEvent.press(screen.getByRole('button', { name: 'SOS' }));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});
