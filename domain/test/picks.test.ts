import { describe, expect, it } from 'vitest';
import {
  addDays,
  buildFlavor,
  buildTasteProfile,
  scoreTasteMatch,
  selectDailyPick,
  selectPicks,
} from '../src';

const buildGroup = (prefectureCode, grade, tastingCount, axisMean) => ({
  prefectureCode,
  grade,
  tastingCount,
  ...buildFlavor(() => axisMean * tastingCount),
});
const buildCandidate = (id, axisValue = 3) => ({
  id,
  grade: 'junmai',
  prefectureCode: 15,
  flavor: buildFlavor(() => axisValue),
});
const profile = buildTasteProfile([
  buildGroup(15, 'junmai', 3, 4),
  buildGroup(null, 'ginjo', 1, 2),
]);

function selectPickIds(inputs) {
  const defaults = { profile, tastedSakeIds: new Set(), reviewerCounts: {} };
  return selectPicks({ ...defaults, ...inputs }).picks.map((sake) => sake.id);
}

describe('taste profile', () => {
  it('averages each axis over all tastings', () => {
    expect(profile.meanFlavor.aroma).toBe(3.5);
  });

  it('counts a tasting without a prefecture in the denominator only', () => {
    expect([...profile.regionShares]).toEqual([[15, 0.75]]);
  });
});

describe('taste picks', () => {
  it('weights flavor 0.6, region 0.2 and grade 0.2', () => {
    expect(scoreTasteMatch(buildCandidate('a', 5), profile)).toBe(0.675);
  });

  it('ranks by score, then by ID, and returns six', () => {
    const eligibleSake = [
      buildCandidate('a', 1),
      ...[...'hgfedcb'].map((id) => buildCandidate(id)),
    ];
    expect(selectPickIds({ eligibleSake })).toEqual([...'bcdefg']);
  });

  it('excludes tasted sake', () => {
    const eligibleSake = [buildCandidate('a'), buildCandidate('b')];
    expect(selectPickIds({ eligibleSake, tastedSakeIds: new Set(['a']) })).toEqual(['b']);
  });

  it('ranks by reviewer count below three tastings', () => {
    const pickIds = selectPickIds({
      eligibleSake: [buildCandidate('a'), buildCandidate('b', 1)],
      profile: buildTasteProfile([buildGroup(15, 'junmai', 2, 3)]),
      reviewerCounts: { b: 1 },
    });
    expect(pickIds).toEqual(['b', 'a']);
  });
});

describe('daily pick', () => {
  it('differs on consecutive days for ten years, for lists of 2 to 100', () => {
    const dates = Array.from({ length: 3653 }, (_, index) => addDays('2027-01-01', index));
    for (let size = 2; size <= 100; size += 1) {
      const ids = Array.from({ length: size }, (_, index) => `sake-${index}`);
      const picks = dates.map((date) => selectDailyPick(date, ids));
      expect(dates.filter((_, index) => picks[index] === picks[index - 1])).toEqual([]);
    }
  });

  it("skips an adjacent day's stored pick", () => {
    const defaultPick = selectDailyPick('2027-02-01', ['a', 'b', 'c']);
    expect(selectDailyPick('2027-02-01', ['a', 'b', 'c'], [defaultPick])).not.toBe(defaultPick);
  });

  it('is null when no sake is eligible', () => {
    expect(selectDailyPick('2027-02-01', [])).toBeNull();
  });
});
