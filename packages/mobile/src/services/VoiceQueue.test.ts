import { FakeSpeech } from '../../dev/fakes/output';
import { VoiceQueue } from './VoiceQueue';

function createQueue() {
  const speech = new FakeSpeech();
  return { queue: new VoiceQueue(speech), spokenTexts: speech.spokenTexts };
}

test('a warning waits until a turn has been spoken', async () => {
  const { queue, spokenTexts } = createQueue();

  queue.announce('maneuver', 'Turn left');
  queue.announce('warning', 'Pothole ahead');
  expect(spokenTexts.get()).toEqual(['Turn left']);

  await jest.runAllTimersAsync();
  expect(spokenTexts.get()).toEqual(['Turn left', 'Pothole ahead']);
});

test('a turn goes before waiting warnings, and replaces a waiting turn', async () => {
  const { queue, spokenTexts } = createQueue();

  queue.announce('warning', 'Crash ahead');
  queue.announce('warning', 'Pothole ahead');
  queue.announce('maneuver', 'In 100 metres, turn left');
  queue.announce('maneuver', 'Turn left');
  await jest.runAllTimersAsync();

  expect(spokenTexts.get()).toEqual([
    'Crash ahead',
    'Turn left',
    'Pothole ahead',
  ]);
});
