import { randomUUID } from 'node:crypto';
import { EMPTY_LABEL_READING } from '@kikicho/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { findSakeWithPhoto } from '@/services/store/entries';
import { deleteUnusedPhotoFiles } from '@/services/store/photos';
import { loadQuota } from '@/services/store/quota';
import { countSakeByPrefecture, loadTasteProfile } from '@/services/store/statistics';
import { buildNewTasting, listRecentTags, setNextGlass } from '@/services/store/tasting-defaults';
import { deleteRecord, saveRecord } from '@/services/store/write-record';
import { createDraft, listDrafts, saveDraft } from '@/services/store/drafts';
import {
  addBottle,
  addSake,
  addTasting,
  createTestJournal,
  listRecords,
} from './support/test-journal';

let journal;
let nowMs;
beforeEach(async () => {
  nowMs = Date.parse('2026-06-30T14:00:00Z');
  journal = await createTestJournal({ getDeviceTime: () => (nowMs += 1) });
});

describe('tastings', () => {
  it('sorts by date, then by creation time', async () => {
    await addTasting(journal, { date: '2026-06-02', notes: 'second' });
    await addTasting(journal, { date: '2026-06-02', notes: 'first' });
    await addTasting(journal, { date: '2026-06-01', notes: 'third' });
    expect((await listRecords(journal, 'tasting')).map(({ notes }) => notes)).toEqual([
      'first',
      'second',
      'third',
    ]);
  });

  it('changes only the notes when only the notes are edited', async () => {
    const { editId, updatedAt, ...tasting } = await addTasting(journal, {
      companions: ['Ken'],
      lat: 35.7,
      lng: 139.7,
    });
    await saveRecord(journal, { kind: 'tasting', id: tasting.id, notes: 'Edited' });
    expect(await listRecords(journal, 'tasting')).toMatchObject([{ ...tasting, notes: 'Edited' }]);
  });

  it('offers recent companions once, latest first', async () => {
    await addTasting(journal, { companions: ['Ken', 'Aiko'] });
    await addTasting(journal, { companions: ['민지', 'Ken'] });
    expect((await listRecentTags(journal)).companions).toEqual(['민지', 'Ken', 'Aiko']);
  });

  it('does not carry an abandoned next glass into the next day', async () => {
    await setNextGlass(journal, await addTasting(journal, { place: 'Ebisu' }));
    nowMs += 12 * 3_600_000;
    expect((await buildNewTasting(journal)).place).toBeNull();
  });

  it('averages each axis in the taste profile', async () => {
    await addTasting(journal, { aroma: 1, sweetness: 2, acidity: 3, body: 4, cleanness: 5 });
    await addTasting(journal, { aroma: 2, sweetness: 2, acidity: 2, body: 2, cleanness: 2 });
    expect((await loadTasteProfile(journal)).meanFlavor).toEqual({
      aroma: 1.5,
      sweetness: 2,
      acidity: 2.5,
      body: 3,
      cleanness: 3.5,
    });
  });
});

describe('bottles', () => {
  it('leaves empty dates empty after an edit', async () => {
    const { id } = await addBottle(journal);
    await saveRecord(journal, { kind: 'bottle', id, status: 'opened' });
    expect(await listRecords(journal, 'bottle')).toMatchObject([
      { bottlingDate: null, purchasedAt: null },
    ]);
  });

  it('keeps the tastings of a deleted bottle', async () => {
    const bottle = await addBottle(journal);
    const tasting = await addTasting(journal, { bottleId: bottle.id });
    await deleteRecord(journal, bottle);
    expect(await listRecords(journal, 'tasting')).toEqual([tasting]);
  });
});

describe('prefecture progress', () => {
  it('empties a prefecture when its last record is deleted', async () => {
    const sakeId = await addSake(journal, { prefectureCode: 15 });
    const [tasting, bottle] = [
      await addTasting(journal, { sakeId }),
      await addBottle(journal, { sakeId }),
    ];
    await deleteRecord(journal, tasting);
    expect([...(await countSakeByPrefecture(journal))]).toEqual([[15, 1]]);
    await deleteRecord(journal, bottle);
    expect([...(await countSakeByPrefecture(journal))]).toEqual([]);
  });

  it('does not count a wish', async () => {
    const sakeId = await addSake(journal, { prefectureCode: 15 });
    await saveRecord(journal, { kind: 'wish', id: randomUUID(), sakeId, reason: 'curious' });
    expect([...(await countSakeByPrefecture(journal))]).toEqual([]);
  });
});

describe('guest quota', () => {
  it('earns once for a purchase date that is set, cleared and set again', async () => {
    const { id } = await addBottle(journal, { purchasedAt: '2026-06-01' });
    await saveRecord(journal, { kind: 'bottle', id, purchasedAt: null });
    await saveRecord(journal, { kind: 'bottle', id, purchasedAt: '2026-06-02' });
    expect(await loadQuota(journal)).toMatchObject({ earned: 1, remaining: 11 });
  });

  it('resets at midnight in Japan', async () => {
    await addBottle(journal, { purchasedAt: '2026-06-01' });
    nowMs = Date.parse('2026-06-30T15:00:00Z');
    expect(await loadQuota(journal)).toEqual({
      month: '2026-07',
      used: 0,
      earned: 0,
      remaining: 10,
    });
  });
});

it("deletes a replaced photo's file but keeps those of sake and drafts", async () => {
  const photoIds = [randomUUID(), randomUUID(), randomUUID()];
  const [replacedId, currentId, draftPhotoId] = photoIds;
  for (const photoId of photoIds) await journal.photoFiles.writePhoto(photoId, new Uint8Array(1));
  const draft = { id: randomUUID(), reading: EMPTY_LABEL_READING };
  await addSake(journal, {}, { ...draft, photoId: replacedId });
  await addSake(journal, {}, { ...draft, photoId: currentId });
  await saveDraft(journal, { ...createDraft(journal), photoId: draftPhotoId });

  await deleteUnusedPhotoFiles(journal);

  expect(await journal.photoFiles.listPhotoIds()).toEqual([currentId, draftPhotoId]);
});

it("does not replace a sake's photo with one that could not be read", async () => {
  const photoId = randomUUID();
  const sakeId = await addSake(journal, {}, { photoId });
  await addSake(journal, {}, { photoId: randomUUID() });
  expect(await findSakeWithPhoto(journal, sakeId)).toMatchObject({ photoId });
});

it('keeps a scan as a draft until an entry is saved from it', async () => {
  const draftId = randomUUID();
  const sakeId = await addSake(journal, {}, { id: draftId, photoId: randomUUID() });
  await addBottle(journal, { sakeId });
  expect(await listDrafts(journal)).toHaveLength(1);
  await addBottle(journal, { sakeId }, { draftId });
  expect(await listDrafts(journal)).toEqual([]);
});
