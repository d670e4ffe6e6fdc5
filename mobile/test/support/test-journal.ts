import { randomUUID } from 'node:crypto';
import { sakeFactsSchema } from '@kikicho/domain';
import { openLocalDatabase } from '@/services/store/database';
import { createDraft } from '@/services/store/drafts';
import { listEntries } from '@/services/store/entries';
import { GUEST_OWNER, type Journal } from '@/services/store/journal';
import { confirmSake, saveEntry } from '@/services/store/logging';
import { buildNewTasting } from '@/services/store/tasting-defaults';
import { openMemoryConnection } from './sqlite';

export async function createTestJournal({
  getDeviceTime = Date.now,
  connection = undefined,
} = {}): Promise<Journal> {
  const photos = new Map();
  return {
    owner: GUEST_OWNER,
    database: await openLocalDatabase(connection ?? (await openMemoryConnection())),
    createId: randomUUID,
    getDeviceTime,
    photoFiles: {
      importPhoto: async (id, uri) => void photos.set(id, Buffer.from(uri)),
      writePhoto: async (id, jpeg) => void photos.set(id, jpeg),
      readPhoto: async (id) => photos.get(id),
      getPhotoUri: async (id) => id,
      listPhotoIds: async () => [...photos.keys()],
      deletePhoto: async (id) => void photos.delete(id),
    },
  };
}

export function addSake(journal, facts = {}, { overridesCatalog = false, ...draftFields } = {}) {
  return confirmSake(
    journal,
    { ...createDraft(journal), ...draftFields },
    {
      facts: sakeFactsSchema.parse({ name: { ja: '試験正宗' }, brewery: '試験酒造', ...facts }),
      bottlingDate: null,
      overridesCatalog,
    },
  );
}

export async function listRecords(journal, kind, filter = {}) {
  return (await listEntries(journal, kind, filter)).map((entry) => entry.record);
}

export async function addTasting(journal, fields = {}) {
  const id = randomUUID();
  const sakeId = fields.sakeId ?? (await addSake(journal));
  await saveEntry(journal, {
    kind: 'tasting',
    ...(await buildNewTasting(journal)),
    id,
    sakeId,
    rating: 4,
    ...fields,
  });
  return (await listRecords(journal, 'tasting', { id }))[0];
}

export async function addBottle(journal, fields = {}, source = {}) {
  const id = randomUUID();
  const sakeId = fields.sakeId ?? (await addSake(journal));
  await saveEntry(journal, { kind: 'bottle', id, sakeId, status: 'unopened', ...fields }, source);
  return (await listRecords(journal, 'bottle', { id }))[0];
}
