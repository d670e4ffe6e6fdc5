import type { Finding } from './grammar/finding';
import type { TextLine } from './text-line';

export interface Vote<Value> {
  value: Value;
  /** About 1 for one clear, unambiguous reading. Repeated readings add to it. */
  support: number;
}

const RIVAL_WEIGHT = 0.7;

export function compareSupport(first: Vote<unknown>, second: Vote<unknown>): number {
  return second.support - first.support;
}

/** Merges the votes that share a key under their best supported value, and ranks the results. */
export function tallyVotes<Value>(
  votes: Vote<Value>[],
  getKey: (value: Value) => string = String,
): Vote<Value>[] {
  const tallies = new Map<string, { value: Value; supports: Set<number> }>();
  for (const { value, support } of votes.toSorted(compareSupport)) {
    const tally = tallies.get(getKey(value)) ?? { value, supports: new Set() };
    // A joined line repeats the glyphs of its parts. The set counts them once.
    tally.supports.add(support);
    tallies.set(getKey(value), tally);
  }
  return [...tallies.values()]
    .map(({ value, supports }) => ({
      value,
      // Crops of one line share their errors, so each counts half as much as the previous one.
      support: [...supports].reduce((sum, support, rank) => sum + support / 2 ** rank, 0),
    }))
    .sort(compareSupport);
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

/** Returns the best value if its support, less most of the runner-up's, reaches `minMargin`. */
export function selectWinner<Value>([best, rival]: Vote<Value>[], minMargin: number): Value | null {
  return best && best.support - RIVAL_WEIGHT * (rival?.support ?? 0) >= minMargin
    ? best.value
    : null;
}
