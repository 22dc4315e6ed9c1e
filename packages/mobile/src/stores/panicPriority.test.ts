import { launchServices } from '../../dev/testing/launchServices';

const QUESTION = { title: 'Delete this?', confirmLabel: 'Delete' };

test.each(['startCountdown', 'raiseAlert'] as const)(
  '%s cancels an open dialog',
  async triggerName => {
    const { feedback, panic } = (await launchServices()).services;
    const answer = feedback.askConfirmation(QUESTION);

    panic[triggerName]();

    expect(await answer).toBe(false);
  }
);

test('no dialog opens during the countdown', async () => {
  const { feedback, panic } = (await launchServices()).services;
  panic.startCountdown();

  void feedback.askConfirmation(QUESTION);

  expect(feedback.store.getState().dialog).toBeNull();
});

test('a dialog opens again after the countdown is cancelled', async () => {
  const { feedback, panic } = (await launchServices()).services;
  panic.startCountdown();
  panic.cancelCountdown();

  void feedback.askConfirmation(QUESTION);

  expect(feedback.store.getState().dialog?.title).toBe(QUESTION.title);
});
