import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startJobQueue } from '../../src/label/worker/job-queue';
import { spawnWorker } from '../../src/label/worker/worker-process';
import { CATALOG, TODAY } from './fixtures';

const JOB = {
  type: 'transcript',
  transcript: { brand: '獺祭', lines: [] },
  request: { side: 'front', today: TODAY },
};
const LIMITS = { maxJobCount: 2, maxWaitMs: 60_000, timeoutMs: 100_000 };

async function startQueue() {
  const firstWorker = spawnWorker();
  const queue = await startJobQueue(vi.fn(spawnWorker).mockReturnValueOnce(firstWorker), LIMITS);
  onTestFinished(() => queue.close());
  return {
    close: () => queue.close(),
    signalWorker: (signal) => process.kill(firstWorker.pid, signal),
    /** Resolves with the outcome or the error code. */
    submitJob: () =>
      queue.submitJob(JOB, CATALOG).then(
        ({ outcome }) => outcome,
        ({ code }) => code,
      ),
  };
}

it('rejects jobs only while the queue is full', async () => {
  const { submitJob } = await startQueue();
  expect(await Promise.all([submitJob(), submitJob(), submitJob()])).toEqual([
    'read',
    'read',
    'busy',
  ]);
  expect(await submitJob()).toBe('read');
});

it('fails only the running job when the worker crashes', async () => {
  const { submitJob, signalWorker } = await startQueue();
  const outcomes = Promise.all([submitJob(), submitJob()]);
  signalWorker('SIGKILL');
  expect(await outcomes).toEqual(['busy', 'read']);
});

it('times out the jobs behind a hung worker, then recovers', async () => {
  const { submitJob, signalWorker } = await startQueue();
  signalWorker('SIGSTOP');
  vi.useFakeTimers();
  const outcomes = Promise.all([submitJob(), submitJob()]);
  await vi.advanceTimersByTimeAsync(LIMITS.timeoutMs);
  vi.useRealTimers();
  expect(await outcomes).toEqual(['busy', 'busy']);
  expect(await submitJob()).toBe('read');
});

it('finishes submitted jobs during a shutdown that signals the whole process group', async () => {
  const { submitJob, signalWorker, close } = await startQueue();
  const outcome = submitJob();
  signalWorker('SIGINT');
  signalWorker('SIGTERM');
  await close();
  expect([await outcome, await submitJob()]).toEqual(['read', 'busy']);
});

it('leaves no worker behind when the parent is killed', async () => {
  const moduleUrl = new URL('../../src/label/start-label-reader.ts', import.meta.url);
  const script = `import('${moduleUrl}').then((module) => module.startLabelReader()).then(() => process.kill(process.pid, 'SIGKILL'))`;
  const parent = spawn(process.execPath, ['--import', 'tsx', '--eval', script]);
  // The worker inherits the parent's stderr pipe, so `close` fires only once both have exited.
  expect(await once(parent, 'close')).toEqual([null, 'SIGKILL']);
});
