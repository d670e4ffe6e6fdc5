import { setUpTestServer } from '@kikicho/server/test/support/set-up-test-server';
import { DAY_MS, HOUR_MS } from '@kikicho/server/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { NetworkError } from '@/services/api/api-client';
import { loadQuota } from '@/services/store/quota';
import { deleteRecord, saveRecord } from '@/services/store/write-record';
import { addBottle, addTasting, listRecords } from '@/test/support/test-journal';
import { createSignedInDevices, interceptFirstPush } from './support/test-device';

const server = await setUpTestServer();

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'addTasting',
    'addBottle',
    'edit',
    'edit',
    'toggleEarning',
    'delete',
    'sync',
    'sync',
    'sync',
    'editDuringSync',
    'deliverDelayed',
  ),
  deviceIndex: fc.nat(2),
  targetIndex: fc.nat(20),
  // The fault to inject into each request of a sync, in order.
  faults: fc.array(
    fc.constantFrom('none', 'none', 'none', 'dropRequest', 'dropResponse', 'repeat', 'delay'),
    { maxLength: 3 },
  ),
});

async function listLiveRecords({ journal }) {
  return [...(await listRecords(journal, 'tasting')), ...(await listRecords(journal, 'bottle'))];
}

/** Each edit writes a unique version number into one field. */
const getVersion = (record) =>
  record.kind === 'tasting' ? Number(record.notes) : record.purchasePrice;
const buildVersionFields = (version) => ({ notes: String(version), purchasePrice: version });

function createSimulation() {
  const delayedRequests = [];
  // The oracle: each record's last edit in true time, whatever the devices' clocks say.
  const expectedVersions = new Map();
  const rewardedIds = new Set();
  let version = 0;

  function createFaultyApi({ session }, faults) {
    const remainingFaults = [...faults];
    return {
      async sendRequest(endpoint, options) {
        const fault = remainingFaults.shift();
        const deliverRequest = () => session.api.sendRequest(endpoint, options);
        if (fault === 'delay' || fault === 'repeat') delayedRequests.push(deliverRequest);
        if (fault === 'delay' || fault === 'dropRequest') throw new NetworkError();
        const response = await deliverRequest();
        if (fault === 'dropResponse') throw new NetworkError();
        return response;
      },
    };
  }

  async function attemptSync(device, api) {
    await device.syncRecords(api).catch((error) => expect(error).toBeInstanceOf(NetworkError));
  }

  async function createRecord(addRecord, { journal }) {
    const { id } = await addRecord(journal, buildVersionFields((version += 1)));
    expectedVersions.set(id, version);
  }

  async function editRecord({ journal }, target, changes = {}) {
    if (!target) return;
    const { kind, id } = target;
    await saveRecord(journal, {
      kind,
      id,
      deleted: false,
      ...buildVersionFields((version += 1)),
      ...changes,
    });
    expectedVersions.set(id, version);
  }

  const actions = {
    addTasting: (device) => createRecord(addTasting, device),
    addBottle: (device) => createRecord(addBottle, device),
    edit: (device, target) => editRecord(device, target),
    async toggleEarning(device, target) {
      if (!target) return;
      await editRecord(device, target, {
        shared: !target.shared,
        purchasedAt: target.purchasedAt ? null : '2026-06-01',
      });
      rewardedIds.add(target.id);
    },
    async delete({ journal }, target) {
      if (!target) return;
      await deleteRecord(journal, target);
      expectedVersions.delete(target.id);
    },
    sync: (device, _target, { faults }) => attemptSync(device, createFaultyApi(device, faults)),
    editDuringSync: (device, target, { faults }) =>
      attemptSync(
        device,
        interceptFirstPush(createFaultyApi(device, faults), () => editRecord(device, target)),
      ),
    deliverDelayed: () => delayedRequests.pop()?.(),
  };
  return { actions, delayedRequests, expectedVersions, rewardedIds };
}

it.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'three phones converge despite network faults and clocks a day off (seed %i)',
  async (seed) => {
    server.clock.advanceTime(HOUR_MS);
    const devices = await createSignedInDevices(server, [-DAY_MS, 0, DAY_MS]);
    const { actions, delayedRequests, expectedVersions, rewardedIds } = createSimulation();

    for (const step of fc.sample(stepArbitrary, { seed, numRuns: 140 })) {
      server.clock.advanceTime(5000);
      const device = devices[step.deviceIndex];
      const records = await listLiveRecords(device);
      await actions[step.action](device, records[step.targetIndex % records.length], step);
    }
    for (const device of devices) await device.syncRecords();
    for (const deliverRequest of delayedRequests.reverse()) await deliverRequest();
    for (const device of devices) await device.syncRecords();

    const finalRecords = await listLiveRecords(devices[0]);
    expect(new Map(finalRecords.map((record) => [record.id, getVersion(record)]))).toEqual(
      expectedVersions,
    );
    for (const device of devices) {
      expect(await listLiveRecords(device)).toEqual(finalRecords);
      expect((await loadQuota(device.journal)).earned).toBe(Math.min(10, rewardedIds.size));
    }
  },
);
