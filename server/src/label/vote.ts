import type { Finding } from './grammar/finding';
import type { TextLine } from './text-line';

export interface Vote<Value> {
  value: Value;
  /** About 1 for one clear, unambiguous reading. Repeated readings add to it. */
  support: number;
}

/** Sums `scores` so that each counts half as much as the next higher one. */
export function sumDiminishing(scores: number[]): number {
  return scores
    .toSorted((first, second) => second - first)
    .reduce((sum, score, rank) => sum + score / 2 ** rank, 0);
}

/** Groups `votes` by value, best supported first. */
export function tallyVotes<Value>(votes: Vote<Value>[]): Vote<Value>[] {
  return [...new Set(votes.map(({ value }) => value))]
    .map((value) => {
      const supports = votes.filter((vote) => vote.value === value).map(({ support }) => support);
      return { value, support: sumDiminishing([...new Set(supports)]) };
    })
    .sort((first, second) => second.support - first.support);
}

/** Ranks the values found in `lines` by their form's weight and their least confident character. */
export function rankFindings<Value>(
  lines: TextLine[],
  find: (line: TextLine) => Finding<Value>[],
): Vote<Value>[] {
  return tallyVotes(
    lines.flatMap((line) =>
      find(line).map(({ value, weight, start, end }) => ({
        value,
        support: weight * Math.min(...line.confidences.slice(start, end)),
      })),
    ),
  );
}
