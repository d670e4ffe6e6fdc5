import { createEventEmitter } from '../event-emitter';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export type JobStatus = 'idle' | 'running' | 'failed';

/** Runs `task` on request, one run at a time, and retries a failure with exponential backoff. */
export function createRetryingJob(task: () => Promise<void>) {
  const statusChanges = createEventEmitter();
  let status: JobStatus = 'idle';
  let isRerunRequested = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function setStatus(newStatus: JobStatus): void {
    status = newStatus;
    statusChanges.emit();
  }

  async function runTask(): Promise<void> {
    clearTimeout(retryTimer);
    isRerunRequested = false;
    setStatus('running');
    try {
      await task();
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      setStatus('idle');
    } catch {
      retryTimer = setTimeout(requestRun, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      setStatus('failed');
    }
    if (isRerunRequested) requestRun();
  }

  function requestRun(): void {
    if (status === 'running') isRerunRequested = true;
    else void runTask();
  }

  return { requestRun, getStatus: () => status, subscribe: statusChanges.subscribe };
}
