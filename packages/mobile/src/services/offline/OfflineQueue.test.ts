import { buildWrite, QueueHarness } from '../../../dev/testing/QueueHarness';

const advanceTime = jest.advanceTimersByTimeAsync;

async function setUp({ isOnline = true } = {}) {
  const harness = new QueueHarness();
  harness.connectivity.isOnline.set(isOnline);
  return { harness, queue: await harness.launchQueue() };
}

afterEach(() => jest.restoreAllMocks());

test('an accepted write resolves with the response', async () => {
  const { queue } = await setUp();

  const outcome = await queue.submitWrite(buildWrite('safety', 'check-in'));

  expect(outcome).toEqual({ status: 'sent', response: { name: 'check-in' } });
});

test('an offline write resolves as queued', async () => {
  const { queue } = await setUp({ isOnline: false });

  const outcome = await queue.submitWrite(buildWrite('safety'));

  expect(outcome).toEqual({ status: 'queued' });
});

test('an immediate refusal rejects', async () => {
  const { harness, queue } = await setUp();
  harness.getOutcome = () => 422;

  await expect(queue.submitWrite(buildWrite('community'))).rejects.toThrow(
    'status=422'
  );
});

test('a panic goes before an invalid note and points, and the note is dropped', async () => {
  const { harness, queue } = await setUp({ isOnline: false });
  const handleDrop = jest.fn();
  queue.droppedWrites.subscribe(({ write }) => handleDrop(write.description));
  harness.getOutcome = name => (name === 'note' ? 422 : 'accept');
  await queue.submitWrite(buildWrite('community', 'note'));
  await queue.submitWrite(buildWrite('location', 'points'));
  await queue.submitWrite(buildWrite('panic'));

  await harness.reconnect();

  expect(harness.appliedNames).toEqual(['panic', 'points']);
  expect(handleDrop.mock.calls).toEqual([['note']]);
});

test('a panic does not wait for an upload that hangs', async () => {
  const { harness, queue } = await setUp();
  harness.getOutcome = name => (name === 'location' ? 'timeout' : 'accept');
  queue.enqueueWrite(buildWrite('location'));

  await queue.submitWrite(buildWrite('panic'));

  expect(harness.appliedNames).toEqual(['panic']);
});

test.each([401, 408, 429, 500, 503])(
  'a safety write is kept on status %d',
  async status => {
    const { harness, queue } = await setUp();
    harness.getOutcome = () => status;

    await queue.submitWrite(buildWrite('safety'));

    expect(queue.store.getState().writes).toHaveLength(1);
  }
);

test.each([401, 404, 429])(
  'a community write is dropped on status %d',
  async status => {
    const { harness, queue } = await setUp();
    harness.getOutcome = () => status;

    queue.enqueueWrite(buildWrite('community'));
    await advanceTime(0);

    expect(queue.store.getState().writes).toEqual([]);
  }
);

test('retries wait 1, 2, 4, 8 and then 15 seconds', async () => {
  const { harness, queue } = await setUp();
  const startTimeMs = Date.now();
  const attemptSeconds: number[] = [];
  harness.getOutcome = () => {
    attemptSeconds.push((Date.now() - startTimeMs) / 1000);
    return 503;
  };

  queue.enqueueWrite(buildWrite('safety'));
  await advanceTime(45_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 30, 45]);
});

test('a write leaves within 30 s of a reconnection that is not reported', async () => {
  const { harness, queue } = await setUp();
  harness.getOutcome = () => 'timeout';
  queue.enqueueWrite(buildWrite('panic'));
  await advanceTime(600_000);

  harness.getOutcome = () => 'accept';
  await advanceTime(30_000);

  expect(harness.appliedNames).toEqual(['panic']);
});

test('each attempt carries its own sentAt', async () => {
  const { harness, queue } = await setUp();
  harness.getOutcome = () => 503;

  queue.enqueueWrite({ ...buildWrite('panic'), hasSentAt: true });
  await advanceTime(1000);

  expect(harness.server.requests.map(({ body }) => body)).toEqual([
    { sentAt: '2027-03-15T12:00:00.000Z' },
    { sentAt: '2027-03-15T12:00:01.000Z' },
  ]);
});

test.each([
  ['panic', 'panic-alerts'],
  ['safety', 'trips/1/start?startedAt=2027-03-15'],
] as const)('points wait for a failing %s write to /%s', async (lane, name) => {
  const { harness, queue } = await setUp();
  harness.getOutcome = other => (other === 'location' ? 'accept' : 503);

  queue.enqueueWrite(buildWrite(lane, name));
  queue.enqueueWrite(buildWrite('location'));
  await advanceTime(60_000);

  expect(harness.appliedNames).toEqual([]);
});

test('points do not wait for a failing extension', async () => {
  const { harness, queue } = await setUp();
  harness.getOutcome = name => (name === 'location' ? 'accept' : 503);

  queue.enqueueWrite(buildWrite('safety', 'trips/1/extend'));
  await queue.submitWrite(buildWrite('location'));
  await advanceTime(0);

  expect(harness.appliedNames).toEqual(['location']);
});

test('an unreadable stored write does not lose the others', async () => {
  const { harness, queue } = await setUp({ isOnline: false });
  await queue.submitWrite(buildWrite('community'));
  await queue.submitWrite(buildWrite('panic'));
  const storedText = harness.storage.items.get('offlineQueue')!;
  harness.storage.items.set(
    'offlineQueue',
    storedText.replace('"lane":"community"', '"lane":7')
  );

  await harness.launchQueue();
  await harness.reconnect();

  expect(harness.appliedNames).toEqual(['panic']);
});

test.each([
  ['is full', () => Promise.reject(new Error('disk full'))],
  ['hangs', () => new Promise<void>(() => {})],
])('a panic is sent while storage %s', async (_, setItem) => {
  const { harness, queue } = await setUp();
  jest.spyOn(console, 'error').mockImplementation();
  harness.storage.setItem = setItem;

  queue.enqueueWrite(buildWrite('panic'));
  await advanceTime(0);

  expect(harness.appliedNames).toEqual(['panic']);
});

test('a listener that throws does not cause a second send', async () => {
  const { harness, queue } = await setUp();
  jest.spyOn(console, 'error').mockImplementation();
  queue.sentWrites.subscribe(() => {
    throw new Error('defect');
  });

  queue.enqueueWrite(buildWrite('safety'));
  await advanceTime(60_000);

  expect(harness.appliedNames).toEqual(['safety']);
});

test('a response is not reported to the next account', async () => {
  const { harness, queue } = await setUp();
  const handleSent = jest.fn();
  queue.sentWrites.subscribe(handleSent);
  harness.latencyMs = 500;
  const outcome = queue.submitWrite(buildWrite('panic'));

  harness.switchAccount('bob');
  await advanceTime(500);

  expect(handleSent).not.toHaveBeenCalled();
  expect(await outcome).toEqual({ status: 'queued' });
});

test('a write does not supersede the writes of other accounts', async () => {
  const { harness, queue } = await setUp({ isOnline: false });
  await queue.submitWrite(buildWrite('panic'));
  harness.switchAccount('bob');

  queue.enqueueWrite(buildWrite('panic'), () => true);

  expect(queue.store.getState().writes).toHaveLength(2);
});

test('discarded writes are not sent at the next sign-in', async () => {
  const { harness, queue } = await setUp({ isOnline: false });
  await queue.submitWrite(buildWrite('panic'));
  harness.switchAccount(undefined);

  await queue.discardAccountWrites('alice');
  harness.switchAccount('alice');
  await harness.reconnect();

  expect(harness.appliedNames).toEqual([]);
});
