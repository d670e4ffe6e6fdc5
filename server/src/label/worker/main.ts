import sharp from 'sharp';
import { interpretLines } from '../interpret-lines';
import { LabelReaderError, type LabelResult } from '../label-reader';
import { buildCatalogIndex } from '../match/catalog-index';
import { loadOcrEngine } from '../ocr/engine';
import { readPhoto } from '../read-photo';
import { layOutTranscript } from '../transcript';
import type { ParentMessage, WorkerJob, WorkerMessage } from './messages';

// Ctrl-C and service managers signal the whole process group. The parent drains its scans first,
// so the worker's lifetime follows the IPC channel instead.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});
process.on('disconnect', () => process.exit());

// No photo is decoded twice.
sharp.cache(false);

const engine = await loadOcrEngine();
let index = buildCatalogIndex({ brands: [], sake: [] });

function sendMessage(message: WorkerMessage): void {
  process.send?.(message);
}

async function runJob(job: WorkerJob): Promise<LabelResult> {
  if (job.type === 'photo') return readPhoto(job.request, engine, index);
  return interpretLines(layOutTranscript(job.transcript), job.request, index);
}

process.on('message', (message: ParentMessage) => {
  if (message.type === 'catalog') {
    index = buildCatalogIndex(message.catalog);
    return;
  }
  runJob(message).then(
    (result) => sendMessage({ type: 'result', result }),
    (error: unknown) => {
      // An unexpected error ends the process with a stack trace, and the parent replaces it.
      if (!(error instanceof LabelReaderError)) throw error;
      sendMessage({ type: 'error', code: error.code, message: error.message });
    },
  );
});
sendMessage({ type: 'ready' });
