import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '@kikicho/server/test/support/set-up-test-server';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { scanFrontLabel } from '@/services/scan/scan-label';
import { createDraft } from '@/services/store/drafts';
import { loadQuota } from '@/services/store/quota';
import { saveRecord } from '@/services/store/write-record';
import { addBottle, addTasting, listRecords } from '@/test/support/test-journal';
import { createTestDevice, interceptFirstPush } from './support/test-device';

const server = await setUpTestServer();
let phone;

beforeEach(async () => {
  phone = await createTestDevice(server);
});

async function scanLabel(photoId = randomUUID()) {
  await phone.journal.photoFiles.writePhoto(photoId, Buffer.from('label'));
  await scanFrontLabel(
    phone.session,
    { syncRecordsNow: () => phone.syncRecords() },
    { ...createDraft(phone.journal), photoId },
  );
}

async function spendAllScans() {
  for (let index = 0; index < 10; index += 1) await scanLabel();
}

async function countServerTastings(user) {
  return (
    await server.pool.query('SELECT FROM tastings WHERE user_id = $1 AND NOT deleted', [user.id])
  ).rowCount;
}

describe("a guest's scans", () => {
  it('are refused after ten', async () => {
    await spendAllScans();
    await expect(scanLabel()).rejects.toMatchObject({ code: 'quota_exhausted' });
  });

  it('count a retried photo once', async () => {
    const photoId = randomUUID();
    await scanLabel(photoId);
    await scanLabel(photoId);
    expect((await loadQuota(phone.journal)).used).toBe(1);
  });

  it("are separate from an account's, and outlast sign-out and deleting local data", async () => {
    await scanLabel();
    await phone.signIn();
    expect((await loadQuota(phone.journal)).used).toBe(0);
    await phone.account.signOut();
    await phone.account.deleteLocalData();
    expect((await loadQuota(phone.journal)).used).toBe(1);
  });
});

describe('earned scans', () => {
  it('can be spent before any background sync has run', async () => {
    await phone.signIn();
    await spendAllScans();
    await addTasting(phone.journal, { shared: true });
    await scanLabel();
    expect(await loadQuota(phone.journal)).toMatchObject({ used: 11, earned: 1, remaining: 0 });
  });

  it('are kept for a review that is un-shared before it syncs', async () => {
    await phone.signIn();
    const { id } = await addTasting(phone.journal, { shared: true });
    await saveRecord(phone.journal, { kind: 'tasting', id, shared: false });
    await phone.syncRecords();
    expect((await loadQuota(phone.journal)).earned).toBe(1);
  });

  it("are not granted again for a guest's purchase on upload", async () => {
    await addBottle(phone.journal, { purchasedAt: '2026-06-01' });
    await phone.signIn();
    await phone.syncRecords();
    expect((await loadQuota(phone.journal)).earned).toBe(0);
  });
});

describe('accounts', () => {
  it('uploads guest records only to the first account, even if another signs in before they sync', async () => {
    await addTasting(phone.journal);
    const firstUser = await phone.signIn();
    await phone.account.signOut();
    const secondUser = await phone.signIn();
    await phone.syncRecords();
    expect(await listRecords(phone.journal, 'tasting')).toEqual([]);

    await phone.signIn(firstUser.email);
    await phone.syncRecords();
    expect([await countServerTastings(firstUser), await countServerTastings(secondUser)]).toEqual([
      1, 0,
    ]);
  });

  it('stays signed in after a network error', async () => {
    await phone.signIn();
    vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));
    await expect(phone.syncRecords()).rejects.toThrow('no valid response');
    expect(phone.session.status).toBe('signed_in');
  });

  it('restores everything after local data is deleted during a sync', async () => {
    await phone.signIn();
    await addTasting(phone.journal);
    await phone.syncRecords();
    await addTasting(phone.journal);
    await expect(
      phone.syncRecords(interceptFirstPush(phone.session.api, phone.account.deleteLocalData)),
    ).rejects.toThrow('changed');

    await phone.syncRecords();
    expect(await listRecords(phone.journal, 'tasting')).toHaveLength(2);
  });

  it("erases a deleted account's rows from the device", async () => {
    await phone.signIn();
    const { journal } = phone;
    await addTasting(journal);
    await phone.account.deleteAccount();
    expect(
      await journal.database.queryRows('SELECT id FROM records UNION SELECT id FROM sake'),
    ).toEqual([]);
  });
});
