import { expect, it, vi } from 'vitest';
import { createRetryingJob } from '@/services/sync/retrying-job';

vi.useFakeTimers();

it('doubles the delay after each failure', async () => {
  const startMs = Date.now();
  const runOffsets = [];
  createRetryingJob(async () => {
    runOffsets.push(Date.now() - startMs);
    throw new Error('Offline');
  }).requestRun();
  await vi.advanceTimersByTimeAsync(15_000);
  expect(runOffsets).toEqual([0, 2000, 6000, 14_000]);
});

it('runs once more for any number of requests made during a run', async () => {
  const task = vi.fn(async () => undefined);
  const job = createRetryingJob(task);
  for (let index = 0; index < 5; index += 1) job.requestRun();
  await vi.advanceTimersByTimeAsync(0);
  expect(task).toHaveBeenCalledTimes(2);
});
