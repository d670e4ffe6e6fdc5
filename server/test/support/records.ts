import { randomUUID } from 'node:crypto';
import {
  catalogSakeInputSchema,
  type RecordKind,
  type RecordOfKind,
  sakeFactsSchema,
} from '@kikicho/domain';
import type { CatalogSakeRow } from '../../src/catalog/writes';

const CREATED_AT = '2026-06-01T00:00:00.000Z';
const SAKE_FACTS = sakeFactsSchema.parse({
  name: { ja: '試験正宗' },
  brewery: '試験酒造',
  prefectureCode: 15,
  grade: 'junmai',
});

const DEFAULT_FIELDS = {
  sake: SAKE_FACTS,
  bottle: {
    status: 'unopened',
    bottlingDate: null,
    purchasedAt: null,
    purchasePrice: null,
    rewardedTo: null,
  },
  tasting: {
    bottleId: null,
    date: '2026-06-01',
    rating: 4,
    aroma: 3,
    sweetness: 3,
    acidity: 3,
    body: 3,
    cleanness: 3,
    pairings: [],
    companions: [],
    place: null,
    lat: null,
    lng: null,
    notes: '',
    shared: false,
    sharedUpdatedAt: CREATED_AT,
    rewardedTo: null,
  },
  wish: { reason: 'curious', note: null },
  photo: {},
};

export function buildRecord<Kind extends RecordKind>(
  kind: Kind,
  fields: Partial<RecordOfKind<Kind>> = {},
): RecordOfKind<Kind> {
  const metadata = {
    kind,
    id: randomUUID(),
    editId: randomUUID(),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deleted: false,
  };
  const reference = kind === 'sake' ? {} : { sakeId: randomUUID() };
  return {
    ...metadata,
    ...reference,
    ...DEFAULT_FIELDS[kind],
    ...fields,
  } as unknown as RecordOfKind<Kind>;
}

/** Returns an edit of `record` made one second later. */
export function buildEdit<Record extends RecordOfKind<RecordKind>>(
  record: Record,
  changes: Partial<Record>,
): Record {
  const updatedAt = new Date(Date.parse(record.updatedAt) + 1000).toISOString();
  const shareTimestamp = 'shared' in changes ? { sharedUpdatedAt: updatedAt } : {};
  return { ...record, editId: randomUUID(), updatedAt, ...shareTimestamp, ...changes };
}

export function buildCatalogSake(fields: Partial<CatalogSakeRow> = {}): CatalogSakeRow {
  const input = catalogSakeInputSchema.parse({
    ...SAKE_FACTS,
    description: { en: 'Dry and clean.' },
  });
  return { ...input, id: randomUUID(), retired: false, ...fields };
}
