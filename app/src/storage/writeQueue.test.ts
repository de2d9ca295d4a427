import { createWriteQueue } from './writeQueue';

function buildQueue() {
  const target = { appliedWrites: [], isFailing: false, hasFailed: false };
  const queue = createWriteQueue(
    async ({ key, value }) => {
      if (target.isFailing) throw new Error('Disk is full');
      target.appliedWrites.push(`${key}=${value}`);
    },
    (hasFailed) => (target.hasFailed = hasFailed),
  );
  const enqueueWrites = (...writes) =>
    writes.forEach(([key, value]) => queue.enqueue({ key, value }));
  return { queue, target, enqueueWrites };
}

test('applies writes in the order they were enqueued', async () => {
  const { queue, target, enqueueWrites } = buildQueue();

  enqueueWrites(['match', 'live'], ['log', '1'], ['match', 'completed']);
  await queue.flushWrites();

  expect(target.appliedWrites).toEqual(['match=live', 'log=1', 'match=completed']);
});

test('skips a waiting value that the next write supersedes', async () => {
  const { queue, target, enqueueWrites } = buildQueue();

  enqueueWrites(['log', '1'], ['log', '2'], ['log', '3']);
  await queue.flushWrites();

  expect(target.appliedWrites).toEqual(['log=1', 'log=3']);
});

test('reports a failed write', async () => {
  const { queue, target, enqueueWrites } = buildQueue();
  target.isFailing = true;

  enqueueWrites(['log', '1']);
  await queue.flushWrites();

  expect(target.hasFailed).toBe(true);
});

test('applies a failed write and those behind it on a retry', async () => {
  const { queue, target, enqueueWrites } = buildQueue();
  target.isFailing = true;
  enqueueWrites(['match', 'live'], ['log', '1']);
  await queue.flushWrites();

  target.isFailing = false;
  await queue.flushWrites();

  expect(target).toMatchObject({ appliedWrites: ['match=live', 'log=1'], hasFailed: false });
});
