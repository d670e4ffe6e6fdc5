import {
  ApiError,
  buildSakeForm,
  ENDPOINTS,
  fillFormFromReading,
  getJapanMonth,
  type LabelDetails,
} from '@kikicho/domain';
import type { Session } from '../session/session-store';
import { type Draft, saveDraft, writeDraft } from '../store/drafts';
import { getCorrectedTime } from '../store/journal';
import {
  addGuestQuotaEvent,
  countPendingRewards,
  loadQuota,
  saveServerQuota,
} from '../store/quota';
import { findSake } from '../store/sake-index';
import type { SyncService } from '../sync/sync-service';

type RecordSync = Pick<SyncService, 'syncRecordsNow'>;

async function prepareQuota(session: Session, sync: RecordSync): Promise<void> {
  const { status, journal } = session;
  if (status === 'expired') throw new ApiError('unauthorized', 'The session has expired');
  if (status === 'guest' && (await loadQuota(journal)).remaining === 0) {
    throw new ApiError('quota_exhausted', 'No guest scans remain this month');
  }
  // The counter already shows these rewards, so the server has to count them before it checks.
  if (status === 'signed_in' && (await countPendingRewards(journal)) > 0)
    await sync.syncRecordsNow(session);
}

/** Stores the draft, reads its photo, then stores the result and the charge together. Safe to retry. */
export async function scanFrontLabel(
  session: Session,
  sync: RecordSync,
  draft: Draft & { photoId: string },
  signal?: AbortSignal,
): Promise<void> {
  const { journal, api } = session;
  const { database, owner, photoFiles } = journal;
  const scanId = draft.photoId;
  await saveDraft(journal, draft);
  await prepareQuota(session, sync);
  const month = getJapanMonth(await getCorrectedTime(journal, database));
  const jpeg = await photoFiles.readPhoto(scanId);
  const { quota, ...reading } = await api.sendRequest(ENDPOINTS.scanLabel, {
    query: { scanId },
    jpeg,
    signal,
  });

  await database.runTransaction(['drafts', 'settings'], async (transaction) => {
    if (quota) await saveServerQuota(transaction, owner, quota);
    else await addGuestQuotaEvent(transaction, 'scan', scanId, month);
    const catalogSake = reading.sakeId ? await findSake(transaction, owner, reading.sakeId) : null;
    const sakeForm = fillFormFromReading(buildSakeForm(catalogSake), reading);
    await writeDraft(transaction, owner, { ...draft, reading, sakeForm });
  });
}

/** Reads the free back label of the charged scan `frontScanId`. */
export async function scanBackLabel(
  { journal, api }: Session,
  frontScanId: string,
  photoId: string,
  signal?: AbortSignal,
): Promise<LabelDetails> {
  const jpeg = await journal.photoFiles.readPhoto(photoId);
  return api.sendRequest(ENDPOINTS.scanLabel, {
    query: { scanId: photoId, backOf: frontScanId },
    jpeg,
    signal,
  });
}
