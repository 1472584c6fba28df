import { createTaskQueue } from './task-queue';

test('starts a task only after the previous task settles', async () => {
  const enqueueTask = createTaskQueue();
  const events = [];

  await Promise.all([
    enqueueTask(async () => {
      await Promise.resolve();
      events.push('first');
    }),
    enqueueTask(async () => events.push('second')),
  ]);

  expect(events).toEqual(['first', 'second']);
});

test('runs the next task after a rejection', async () => {
  const enqueueTask = createTaskQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('disk full'))),
    enqueueTask(async () => 'saved'),
  ]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});
