import { fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { LabelReaderError, type LabelResult, type ReaderCatalog } from '../label-reader';
import type { ParentMessage, WorkerJob, WorkerMessage } from './messages';

export interface WorkerProcess {
  pid: number | undefined;
  /** Resolves once the models are loaded. */
  ready: Promise<unknown>;
  /** Runs one job at a time. */
  runJob(job: WorkerJob, catalog: ReaderCatalog): Promise<LabelResult>;
  isAlive(): boolean;
  /** Rejects the running job with `reason`, and resolves once the process has exited. */
  kill(reason: string): Promise<void>;
}

/** Runs the models in a low-priority child process, so a scan can neither stall nor crash the API. */
export function spawnWorker(): WorkerProcess {
  const child = fork(new URL('main.ts', import.meta.url), {
    cwd: new URL('.', import.meta.url),
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // Linux priorities are per thread and inherited, so this must precede the child's thread pools.
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);

  const lifetime = new AbortController();
  const closed = new Promise((resolve) => child.once('close', resolve));
  child.on('exit', (code, signal) => lifetime.abort(`exited with ${signal ?? code}`));
  child.on('error', (error) => lifetime.abort(error.message));
  let sentCatalog: ReaderCatalog | undefined;

  async function receiveMessage(): Promise<WorkerMessage> {
    try {
      const [message] = await once(child, 'message', { signal: lifetime.signal });
      return message;
    } catch {
      throw new LabelReaderError('busy', `Label worker stopped: ${lifetime.signal.reason}`);
    }
  }

  const ready = receiveMessage();
  return {
    pid: child.pid,
    ready,
    async runJob(job, catalog) {
      await ready;
      if (catalog !== sentCatalog) child.send({ type: 'catalog', catalog } satisfies ParentMessage);
      sentCatalog = catalog;
      child.send(job);
      const reply = await receiveMessage();
      if (reply.type === 'error') throw new LabelReaderError(reply.code, reply.message);
      if (reply.type !== 'result') throw new Error(`Unexpected worker message: ${reply.type}`);
      return reply.result;
    },
    isAlive: () => !lifetime.signal.aborted,
    async kill(reason) {
      lifetime.abort(reason);
      child.kill('SIGKILL');
      await closed;
    },
  };
}
