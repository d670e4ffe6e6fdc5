import { randomUUID } from 'node:crypto';
import { createSolidImage } from '@kikicho/server/test/support/photos';
import { setUpTestServer } from '@kikicho/server/test/support/set-up-test-server';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kikicho/server/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { loadReadiness } from '@/services/api/readiness';
import { listEntries } from '@/services/store/entries';
import { deleteRecord, saveRecord } from '@/services/store/write-record';
import { downloadPhotos, uploadPhotos } from '@/services/sync/sync-photos';
import { addBottle, addSake, addTasting, listRecords } from '@/test/support/test-journal';
import { createSignedInDevices, interceptFirstPush } from './support/test-device';

const server = await setUpTestServer();
let phone;
let otherPhone;

beforeEach(async () => {
  [phone, otherPhone] = await createSignedInDevices(server);
});

async function syncInOrder(...devices) {
  for (const device of devices) await device.syncRecords();
  server.clock.advanceTime(MINUTE_MS);
}

it('lets an edit win on a phone whose clock has become an hour slow', async () => {
  const { id } = await addTasting(otherPhone.journal);
  await syncInOrder(otherPhone, phone);
  phone.clock.skewMs = -HOUR_MS;
  await saveRecord(phone.journal, { kind: 'tasting', id, notes: 'Edited' });
  await syncInOrder(phone, otherPhone);
  expect(await listRecords(otherPhone.journal, 'tasting')).toMatchObject([{ notes: 'Edited' }]);
});

it('does not undo a deletion with an earlier edit made under a fast clock', async () => {
  const tasting = await addTasting(phone.journal);
  await syncInOrder(phone, otherPhone);
  phone.clock.skewMs = DAY_MS;
  await saveRecord(phone.journal, { kind: 'tasting', id: tasting.id, notes: 'Edited' });
  server.clock.advanceTime(MINUTE_MS);
  await deleteRecord(otherPhone.journal, tasting);
  await syncInOrder(otherPhone);
  await syncInOrder(phone);
  expect(await listRecords(phone.journal, 'tasting')).toEqual([]);
});

it('keeps a deleted record deleted on an empty phone', async () => {
  const tasting = await addTasting(phone.journal);
  await syncInOrder(phone);
  await deleteRecord(phone.journal, tasting);
  await syncInOrder(phone, otherPhone);
  expect(await listRecords(otherPhone.journal, 'tasting')).toEqual([]);
});

it('keeps both a tasting saved during a sync and the one being synced', async () => {
  await addTasting(otherPhone.journal);
  await syncInOrder(otherPhone);
  await Promise.all([phone.syncRecords(), addTasting(phone.journal)]);
  expect(await listRecords(phone.journal, 'tasting')).toHaveLength(2);
});

it('sends an edit that was made while its record was in flight', async () => {
  const { id } = await addTasting(phone.journal);
  await phone.syncRecords(
    interceptFirstPush(phone.session.api, () =>
      saveRecord(phone.journal, { kind: 'tasting', id, notes: 'In flight' }),
    ),
  );
  await syncInOrder(otherPhone);
  expect(await listRecords(otherPhone.journal, 'tasting')).toMatchObject([{ notes: 'In flight' }]);
});

it('keeps and marks a refused record, and syncs the others', async () => {
  await addBottle(phone.journal, { bottlingDate: '2999-01-01' });
  await addTasting(phone.journal);
  await syncInOrder(phone, otherPhone);
  expect(await listEntries(phone.journal, 'bottle')).toMatchObject([{ isRejected: true }]);
  expect(await listRecords(otherPhone.journal, 'tasting')).toHaveLength(1);
});

it('restores a photo even when another one is refused', async () => {
  const [brokenId, validId] = [randomUUID(), randomUUID()];
  await phone.journal.photoFiles.writePhoto(brokenId, Buffer.from('broken'));
  await phone.journal.photoFiles.writePhoto(validId, await createSolidImage().toBuffer());
  for (const photoId of [brokenId, validId])
    await addSake(phone.journal, { name: { en: photoId } }, { photoId });

  await uploadPhotos(phone.journal, phone.session.api);
  await syncInOrder(phone, otherPhone);
  await downloadPhotos(otherPhone.journal, otherPhone.session.api);

  expect(await otherPhone.journal.photoFiles.listPhotoIds()).toEqual([validId]);
});

describe('readiness', () => {
  const offlineApi = { sendRequest: () => Promise.reject(new Error('Offline')) };
  const sake = { grade: 'junmai', unpasteurized: false };
  const viewBottle = (api, bottle, today = '2026-06-15') =>
    loadReadiness(phone.journal, api, { bottle, sake, today, locale: 'en' });
  const addDatedBottle = () => addBottle(phone.journal, { bottlingDate: '2026-05-01' });

  it('shows the cached verdict when the request fails', async () => {
    const bottle = await addDatedBottle();
    await viewBottle(phone.session.api, bottle);
    expect(await viewBottle(offlineApi, bottle, '2026-06-16')).toMatchObject({
      verdict: 'ready',
      computedOn: '2026-06-15',
    });
  });

  it('is unknown when the request fails and the bottle has changed', async () => {
    const bottle = await addDatedBottle();
    await viewBottle(phone.session.api, bottle);
    expect(await viewBottle(offlineApi, { ...bottle, bottlingDate: '2020-01-01' })).toBeNull();
  });

  it("never undoes another phone's edit", async () => {
    const bottle = await addDatedBottle();
    await syncInOrder(phone, otherPhone);
    await saveRecord(otherPhone.journal, { kind: 'bottle', id: bottle.id, status: 'opened' });
    await syncInOrder(otherPhone);
    await viewBottle(phone.session.api, bottle);
    await syncInOrder(phone);
    expect(await listRecords(phone.journal, 'bottle')).toMatchObject([{ status: 'opened' }]);
  });
});
