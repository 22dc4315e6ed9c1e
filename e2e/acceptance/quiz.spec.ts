import { expect, pressButton, test } from '../support/fixtures';
import { answerQuestions } from '../support/quiz';
import { createAccount } from '../support/server';

test('five answers give a score and one entry in the history', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const page = await openPhone(account);
  await pressButton(page, 'Quiz');
  await pressButton(page, 'Start quiz');

  await answerQuestions(page, 5);

  const { data } = await account.api.get('/quiz/results');
  await expect(
    page.getByText(`${data.items[0].score}/5`).filter({ visible: true }).last()
  ).toBeVisible();
  await pressButton(page, 'See history');
  await expect(page.getByText('1 round', { exact: true })).toBeVisible();
});
