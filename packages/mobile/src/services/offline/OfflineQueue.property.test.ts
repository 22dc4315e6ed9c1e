import fc from 'fast-check';
import {
  buildWrite,
  QueueHarness,
  type RequestOutcome,
} from '../../../dev/testing/QueueHarness';
import { LANES, type Lane } from './queuedWrite';

const USER_IDS = ['alice', 'bob'];
const RUN_OPTIONS = { seed: 20270315, numRuns: 300 };

const stepsArbitrary = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: fc.record({ lane: fc.constantFrom(...LANES) }) },
    { weight: 2, arbitrary: fc.record({ waitMs: fc.nat(20_000) }) },
    fc.record({ userId: fc.constantFrom(...USER_IDS, undefined) }),
    fc.record({ isOnline: fc.boolean() }),
    fc.record({ latencyMs: fc.nat(3000) }),
    fc.record({
      answer: fc.constantFrom<RequestOutcome>(
        ...(['accept', 'timeout', 'lostResponse', 401, 408, 429, 503] as const)
      ),
    }),
    fc.constant({ shouldRestart: true })
  ),
  { maxLength: 40, size: 'max' }
);

type Step = (typeof stepsArbitrary extends fc.Arbitrary<infer Steps>
  ? Steps
  : never)[number];

interface SubmittedWrite {
  name: string;
  lane: Lane;
  userId: string;
}

/** Runs the steps, then lets each account drain its writes without faults. */
async function runSteps(steps: Step[]) {
  const harness = new QueueHarness();
  const submittedWrites: SubmittedWrite[] = [];
  await harness.launchQueue();

  for (const [index, step] of steps.entries()) {
    if ('lane' in step && harness.userId) {
      const name = `write-${index}`;
      submittedWrites.push({ name, lane: step.lane, userId: harness.userId });
      harness.queue.enqueueWrite(buildWrite(step.lane, name));
    }
    if ('waitMs' in step) await jest.advanceTimersByTimeAsync(step.waitMs);
    if ('userId' in step) harness.switchAccount(step.userId);
    if ('isOnline' in step) harness.connectivity.isOnline.set(step.isOnline);
    if ('latencyMs' in step) harness.latencyMs = step.latencyMs;
    if ('answer' in step) harness.getOutcome = () => step.answer;
    if ('shouldRestart' in step) await harness.launchQueue();
  }

  harness.getOutcome = () => 'accept';
  harness.connectivity.isOnline.set(true);
  await jest.advanceTimersByTimeAsync(10_000);
  for (const userId of USER_IDS) {
    harness.switchAccount(userId);
    await jest.advanceTimersByTimeAsync(300_000);
  }
  return { harness, submittedWrites };
}

function checkProperty(
  assertResult: (result: Awaited<ReturnType<typeof runSteps>>) => void
) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps =>
      assertResult(await runSteps(steps))
    ),
    RUN_OPTIONS
  );
}

jest.setTimeout(120_000);

test('no panic, safety or location write is lost', () =>
  checkProperty(({ harness, submittedWrites }) => {
    const lostWrites = submittedWrites.filter(
      ({ name, lane }) =>
        lane !== 'community' && !harness.appliedNames.includes(name)
    );
    expect(lostWrites).toEqual([]);
  }));

test('the writes of one account and lane are applied in order, replays included', () =>
  checkProperty(({ harness, submittedWrites }) => {
    for (const userId of USER_IDS) {
      for (const lane of LANES) {
        const names = submittedWrites
          .filter(write => write.userId === userId && write.lane === lane)
          .map(write => write.name);
        const indexes = harness.appliedNames
          .map(name => names.indexOf(name))
          .filter(index => index >= 0);
        expect(indexes).toEqual([...indexes].sort((a, b) => a - b));
      }
    }
  }));

test('no request carries the token of another account, or none', () =>
  checkProperty(({ harness, submittedWrites }) => {
    for (const { url, token } of harness.server.requests) {
      const write = submittedWrites.find(({ name }) => url === `/${name}`);
      expect(token).toBe(write!.userId);
    }
  }));

test('the queue is empty once the faults have ended', () =>
  checkProperty(({ harness }) => {
    expect(harness.queue.store.getState().writes).toEqual([]);
  }));
