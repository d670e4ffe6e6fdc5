import { z } from 'zod';
import { DEFAULT_FLAVOR_BY_GRADE, FLAVOR_AXES, MAX_AXIS_VALUE, MIN_AXIS_VALUE } from './flavor';
import { type Sake, sakeSchema } from './sake';
import { MIN_TASTINGS_FOR_PROFILE, type TasteProfile } from './taste-profile';

export const PICK_COUNT = 6;

export const picksSchema = z.object({
  basis: z.enum(['taste', 'popular']),
  picks: z.array(sakeSchema),
});
export type Picks = z.infer<typeof picksSchema>;

export type PickCandidate = Pick<Sake, 'id' | 'flavor' | 'grade' | 'prefectureCode'>;

export function scoreTasteMatch(sake: PickCandidate, profile: TasteProfile): number {
  const flavor = sake.flavor ?? DEFAULT_FLAVOR_BY_GRADE[sake.grade];
  const totalDifference = FLAVOR_AXES.reduce(
    (sum, axis) => sum + Math.abs(flavor[axis] - profile.meanFlavor[axis]),
    0,
  );
  const similarity = 1 - totalDifference / FLAVOR_AXES.length / (MAX_AXIS_VALUE - MIN_AXIS_VALUE);
  const regionShare = profile.regionShares.get(sake.prefectureCode ?? 0) ?? 0;
  const gradeShare = profile.gradeShares.get(sake.grade) ?? 0;
  const score = 0.6 * similarity + 0.2 * regionShare + 0.2 * gradeShare;
  // Rounding lets mathematically equal scores tie despite floating-point error.
  return Math.round(score * 1e12) / 1e12;
}

interface PickInputs<Candidate> {
  eligibleSake: readonly Candidate[];
  profile: TasteProfile;
  tastedSakeIds: ReadonlySet<string>;
  /** Distinct reviewers by sake ID. */
  reviewerCounts: Record<string, number>;
}

export function selectPicks<Candidate extends PickCandidate>({
  eligibleSake,
  profile,
  tastedSakeIds,
  reviewerCounts,
}: PickInputs<Candidate>): { basis: Picks['basis']; picks: Candidate[] } {
  const basis = profile.tastingCount >= MIN_TASTINGS_FOR_PROFILE ? 'taste' : 'popular';
  const picks = eligibleSake
    .filter((sake) => !tastedSakeIds.has(sake.id))
    .map((sake) => ({
      sake,
      score: basis === 'taste' ? scoreTasteMatch(sake, profile) : (reviewerCounts[sake.id] ?? 0),
    }))
    .sort((a, b) => b.score - a.score || (a.sake.id < b.sake.id ? -1 : 1))
    .slice(0, PICK_COUNT)
    .map(({ sake }) => sake);
  return { basis, picks };
}
