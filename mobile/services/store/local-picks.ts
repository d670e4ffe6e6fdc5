import {
  addDays,
  isEligibleForPicks,
  type PickCandidate,
  type Picks,
  type Sake,
  selectDailyPick,
  selectPicks,
} from '@kikicho/domain';
import { queryBodies } from './database';
import type { Journal } from './journal';
import { findSake } from './sake-index';
import { readDeviceSetting, writeDeviceSettings } from './settings';
import { listTastedSakeIds, loadTasteProfile } from './statistics';

async function listPickCandidates({ database }: Journal): Promise<PickCandidate[]> {
  // One JSON array crosses from native code much faster than thousands of rows.
  const [candidates = []] = await queryBodies<PickCandidate[]>(
    database,
    `SELECT json_group_array(json_object(
       'id', id, 'prefectureCode', prefecture_code, 'grade', grade, 'flavor', json(flavor)
     )) AS body FROM sake WHERE eligible = 1`,
  );
  return candidates;
}

export async function loadLocalPicks(journal: Journal): Promise<Picks> {
  const { database, owner } = journal;
  const { basis, picks } = selectPicks({
    eligibleSake: await listPickCandidates(journal),
    profile: await loadTasteProfile(journal),
    tastedSakeIds: await listTastedSakeIds(journal),
    reviewerCounts: (await readDeviceSetting(database, 'reviewerCounts')) ?? {},
  });
  const pickedSake = await Promise.all(picks.map(({ id }) => findSake(database, owner, id)));
  return { basis, picks: pickedSake.filter((sake) => sake !== null) };
}

/** Keeps the pick stable for the day, and lets tomorrow's differ from it, with or without a network. */
export async function saveDailyPick(
  { database }: Journal,
  date: string,
  sakeId: string,
): Promise<void> {
  const previousDate = addDays(date, -1);
  const previousId = (await readDeviceSetting(database, 'dailyPicks'))?.[previousDate];
  await writeDeviceSettings(database, {
    dailyPicks: { ...(previousId && { [previousDate]: previousId }), [date]: sakeId },
  });
}

export async function loadLocalDailyPick(journal: Journal, date: string): Promise<Sake | null> {
  const { database, owner } = journal;
  const { [date]: storedId, ...otherPicks } =
    (await readDeviceSetting(database, 'dailyPicks')) ?? {};
  const storedSake = storedId ? await findSake(database, owner, storedId) : null;
  if (storedSake && isEligibleForPicks(storedSake)) return storedSake;

  const eligibleIds = (await listPickCandidates(journal)).map(({ id }) => id);
  const sakeId = selectDailyPick(date, eligibleIds, [otherPicks[addDays(date, -1)] ?? '']);
  if (!sakeId) return null;
  await saveDailyPick(journal, date, sakeId);
  return findSake(database, owner, sakeId);
}
