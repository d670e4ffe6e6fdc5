import type { LabelReaderError, LabelRequest, LabelResult, ReaderCatalog } from '../label-reader';
import type { Transcript } from '../transcript';

export type WorkerJob =
  | { type: 'photo'; request: LabelRequest }
  | { type: 'transcript'; transcript: Transcript; request: Omit<LabelRequest, 'photo'> };

export type ParentMessage = WorkerJob | { type: 'catalog'; catalog: ReaderCatalog };

/** The worker sends `ready` once, then one `result` or `error` per job. */
export type WorkerMessage =
  | { type: 'ready' }
  | { type: 'result'; result: LabelResult }
  | { type: 'error'; code: LabelReaderError['code']; message: string };
