import { buildFlavor, type Flavor } from './flavor';
import type { Grade } from './grades';

export const MIN_TASTINGS_FOR_PROFILE = 3;

/** Tastings aggregated by prefecture and grade. Each axis holds the sum over the group. */
export interface TastingGroup extends Flavor {
  prefectureCode: number | null;
  grade: Grade | null;
  tastingCount: number;
}

export interface TasteProfile {
  tastingCount: number;
  meanFlavor: Flavor;
  /** Fractions of all tastings, in descending order. */
  regionShares: Map<number, number>;
  gradeShares: Map<Grade, number>;
}

function sumGroups(groups: TastingGroup[], field: keyof Flavor | 'tastingCount'): number {
  return groups.reduce((sum, group) => sum + group[field], 0);
}

function calculateShares<Key extends string | number>(
  groups: TastingGroup[],
  getKey: (group: TastingGroup) => Key | null,
): Map<Key, number> {
  const counts = new Map<Key, number>();
  for (const group of groups) {
    const key = getKey(group);
    if (key !== null) counts.set(key, (counts.get(key) ?? 0) + group.tastingCount);
  }
  const totalCount = sumGroups(groups, 'tastingCount');
  const ranked = [...counts].sort(
    ([keyA, countA], [keyB, countB]) => countB - countA || (keyA < keyB ? -1 : 1),
  );
  return new Map(ranked.map(([key, count]) => [key, count / totalCount]));
}

export function buildTasteProfile(groups: TastingGroup[]): TasteProfile {
  const tastingCount = sumGroups(groups, 'tastingCount');
  return {
    tastingCount,
    meanFlavor: buildFlavor((axis) => sumGroups(groups, axis) / Math.max(1, tastingCount)),
    regionShares: calculateShares(groups, (group) => group.prefectureCode),
    gradeShares: calculateShares(groups, (group) => group.grade),
  };
}
