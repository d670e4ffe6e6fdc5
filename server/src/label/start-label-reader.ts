import { setTimeout as delay } from 'node:timers/promises';
import type { ModelServerClient } from '../model-server/model-server-client';
import type { LabelReader, LabelRequest, LabelResult, ReaderCatalog } from './label-reader';
import { mergeVisionResult, transcribePhoto } from './vision-model';
import { startJobQueue, type QueueLimits } from './worker/job-queue';
import { spawnWorker } from './worker/worker-process';

export interface LabelReaderOptions {
  /** A vision model that transcribes the photos that the built-in reader finds unreadable. */
  modelServer?: ModelServerClient;
  /** Receives each `modelServer` failure. The scan then returns the built-in result. */
  onModelServerError?: (error: unknown) => void;
}

const QUEUE_LIMITS: QueueLimits = { maxJobCount: 16, maxWaitMs: 30_000, timeoutMs: 55_000 };

/** Resolves once the models are loaded. The catalog is empty until `setCatalog`. */
export async function startLabelReader(options: LabelReaderOptions = {}): Promise<LabelReader> {
  const { modelServer, onModelServerError } = options;
  const queue = await startJobQueue(spawnWorker, QUEUE_LIMITS);
  let catalog: ReaderCatalog = { brands: [], sake: [] };

  async function readWithVisionModel(
    client: ModelServerClient,
    { photo, ...request }: LabelRequest,
    builtInResult: LabelResult,
  ): Promise<LabelResult> {
    try {
      const transcript = await transcribePhoto(client, photo);
      const result = await queue.submitJob({ type: 'transcript', transcript, request }, catalog);
      return mergeVisionResult(builtInResult, result);
    } catch (error) {
      onModelServerError?.(error);
      return builtInResult;
    }
  }

  return {
    async readLabel(request) {
      const deadline = performance.now() + QUEUE_LIMITS.timeoutMs;
      const result = await queue.submitJob({ type: 'photo', request }, catalog);
      if (!modelServer || result.outcome !== 'unreadable') return result;
      return Promise.race([
        readWithVisionModel(modelServer, request, result),
        delay(deadline - performance.now(), result, { ref: false }),
      ]);
    },
    setCatalog(newCatalog) {
      // The worker is sent the catalog when its identity changes, so each call needs a new object.
      catalog = { ...newCatalog };
    },
    close: () => queue.close(),
  };
}
