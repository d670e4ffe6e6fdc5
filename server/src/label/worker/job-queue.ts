import { LabelReaderError, type LabelResult, type ReaderCatalog } from '../label-reader';
import type { WorkerJob } from './messages';
import type { WorkerProcess } from './worker-process';

export interface QueueLimits {
  /** Includes the running job. */
  maxJobCount: number;
  /** A job that has waited this long is rejected instead of started. */
  maxWaitMs: number;
  /** Counted from submission. The worker is killed when its job exceeds it. */
  timeoutMs: number;
}

export interface JobQueue {
  submitJob(job: WorkerJob, catalog: ReaderCatalog): Promise<LabelResult>;
  /** Rejects new jobs, waits for the submitted ones and stops the worker. */
  close(): Promise<void>;
}

/** Feeds jobs to one worker in order, and replaces the worker after a crash or a timeout. */
export async function startJobQueue(
  spawnWorker: () => WorkerProcess,
  { maxJobCount, maxWaitMs, timeoutMs }: QueueLimits,
): Promise<JobQueue> {
  let worker = spawnWorker();
  let lastJob: Promise<unknown> = Promise.resolve();
  let jobCount = 0;
  let isClosed = false;

  async function runJob(job: WorkerJob, catalog: ReaderCatalog, submitTime: number) {
    const waitMs = performance.now() - submitTime;
    if (waitMs > maxWaitMs) {
      throw new LabelReaderError('busy', `Scan was queued for more than ${maxWaitMs} ms`);
    }
    if (!worker.isAlive()) worker = spawnWorker();
    const killWorker = () => void worker.kill(`timeout of ${timeoutMs} ms exceeded`);
    const timer = setTimeout(killWorker, timeoutMs - waitMs);
    return worker.runJob(job, catalog).finally(() => clearTimeout(timer));
  }

  await worker.ready;
  return {
    async submitJob(job, catalog) {
      if (isClosed) throw new LabelReaderError('busy', 'Label reader is closed');
      if (jobCount >= maxJobCount) {
        throw new LabelReaderError('busy', `Scan queue is full (${maxJobCount} jobs)`);
      }
      jobCount += 1;
      const submitTime = performance.now();
      const result = lastJob
        .then(() => runJob(job, catalog, submitTime))
        .finally(() => (jobCount -= 1));
      lastJob = Promise.allSettled([result]);
      return result;
    },
    async close() {
      isClosed = true;
      await lastJob;
      await worker.kill('reader closed');
    },
  };
}
