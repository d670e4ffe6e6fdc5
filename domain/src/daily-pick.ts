import { getEpochDay } from './calendar';

/**
 * Returns the sake ID for `date`, or null when `eligibleIds` is empty. IDs are random UUIDs, so
 * sorting them is a stable shuffle. `adjacentPickIds` are the stored picks of the previous and
 * next day, which a catalog change could otherwise repeat.
 */
export function selectDailyPick(
  date: string,
  eligibleIds: readonly string[],
  adjacentPickIds: readonly string[] = [],
): string | null {
  const sortedIds = [...eligibleIds].sort();
  const startIndex = getEpochDay(date) % sortedIds.length;
  const rotatedIds = [...sortedIds.slice(startIndex), ...sortedIds.slice(0, startIndex)];
  return rotatedIds.find((id) => !adjacentPickIds.includes(id)) ?? rotatedIds[0] ?? null;
}
