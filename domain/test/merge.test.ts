import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getEditTimestamp, mergeRecords } from '../src';

const formatTimestamp = (ms) => new Date(ms).toISOString();

function buildEdit({ editId, editedMs, sharedMs = 0, shared = false, rewardedTo = null }) {
  return {
    kind: 'tasting',
    editId,
    updatedAt: formatTimestamp(editedMs),
    sharedUpdatedAt: formatTimestamp(Math.min(sharedMs, editedMs)),
    shared,
    rewardedTo,
  };
}

it('converges on the same record in any merge order', () => {
  const edit = fc.record({
    editId: fc.uuid(),
    editedMs: fc.nat(3),
    sharedMs: fc.nat(3),
    shared: fc.boolean(),
    rewardedTo: fc.constantFrom(null, 'account'),
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(edit, { minLength: 2, selector: ({ editId }) => editId }),
      (edits) => {
        const records = edits.map(buildEdit);
        expect(records.reduce(mergeRecords)).toEqual(records.reduceRight(mergeRecords));
      },
    ),
    { seed: 1 },
  );
});

it('keeps a review private when a stale device edits the tasting later', () => {
  const unshared = buildEdit({ editId: 'a', editedMs: 5, sharedMs: 5 });
  const staleEdit = buildEdit({ editId: 'b', editedMs: 9, sharedMs: 1, shared: true });
  expect(mergeRecords(unshared, staleEdit)).toMatchObject({ editId: 'b', shared: false });
});

it('returns the server record for a retry of a clamped edit', () => {
  const clamped = buildEdit({ editId: 'a', editedMs: 5, sharedMs: 5, shared: true });
  const retry = buildEdit({ editId: 'a', editedMs: 99, sharedMs: 99, shared: true });
  expect(mergeRecords(clamped, retry)).toBe(clamped);
});

it('timestamps an edit after the previous one when the clock is behind', () => {
  expect(getEditTimestamp(new Date(0), formatTimestamp(50))).toBe(formatTimestamp(51));
});
