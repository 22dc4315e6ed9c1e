import testLogins from '../../packages/server/dev/test_logins.json';
import { captureScreen } from '../support/capture';
import {
  captureFailedSave,
  captureLoadingAndError,
} from '../support/captureStates';
import { expect, pressButton, test } from '../support/fixtures';
import { answerQuestions } from '../support/quiz';
import { createAccount, signInAccount } from '../support/server';

test('a quiz round', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());
  await pressButton(page, 'Quiz');
  await expect(page.getByText('How well do you know the road?')).toBeVisible();
  await captureScreen(page, 'quiz-empty');

  await pressButton(page, 'Start quiz');
  await expect(page.getByText('Question 1 of 5')).toBeVisible();
  await captureScreen(page, 'quiz-question');

  await captureFailedSave(page, {
    name: 'quiz-failed-answer',
    path: '/quiz/rounds/*/answers/*',
    buttonName: /^B: /,
  });

  await pressButton(page, /^B: /);
  await expect(page.getByText('Correct answer')).toBeVisible();
  await captureScreen(page, 'quiz-answer');

  await pressButton(page, 'Next question');
  await answerQuestions(page, 4);
  await captureScreen(page, 'quiz-score');
});

test('the quiz history', async ({ openPhone }) => {
  const page = await openPhone(await signInAccount(testLogins.traveller.email));
  await captureLoadingAndError(
    page,
    { name: 'quiz', path: '/quiz/results', includesOffline: true },
    () => pressButton(page, 'Quiz')
  );
  await expect(page.getByText('Best scores')).toBeVisible();
  await captureScreen(page, 'quiz-history');
});
