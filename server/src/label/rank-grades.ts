import { GRADE_NAMES, type Grade } from '@kikicho/domain';
import { findGrades, GRADE_PARTS, parseGrade } from './grammar/grade';
import type { Layout } from './layout';
import type { TextLine } from './text-line';
import { compareSupport, rankFindings, type Vote } from './vote';

const MIN_WORD_SUPPORT = 0.55;
// Support for a longer grade's extra word must be comparable with support for the shorter grade.
const MIN_EXTENSION_SUPPORT_RATIO = 0.42;
const PROSE_WEIGHT = 0.5;
const PROSE_PATTERN = /[、。]|(?:\p{sc=Hiragana}.*){3}(?:です|ます|した)/u;

/** Ranks the grades that a label names, where a grade's words may be split over several lines. */
export function rankGrades(lines: TextLine[], layout: Layout): Vote<Grade>[] {
  const votes = rankFindings(lines, (line) =>
    findGrades(line.text).map((finding) => {
      // Confidence counts twice, because the recognizer tends to see grade words in artwork.
      const confidence = Math.min(...line.confidences.slice(finding.start, finding.end));
      const proseWeight = PROSE_PATTERN.test(line.text) ? PROSE_WEIGHT : 1;
      return { ...finding, weight: confidence * proseWeight * (1 - layout(line).offset / 2) };
    }),
  );
  const [best] = votes;
  if (!best) return [];

  const minSupport = Math.max(MIN_WORD_SUPPORT, MIN_EXTENSION_SUPPORT_RATIO * best.support);
  let grade = best;
  for (const { value, support } of votes.filter((vote) => vote.support >= minSupport)) {
    const combined = parseGrade(GRADE_NAMES[grade.value].ja + GRADE_NAMES[value].ja);
    if (combined && GRADE_PARTS[combined]?.includes(grade.value)) {
      grade = { value: combined, support };
    }
  }
  const parts = [grade.value, ...(GRADE_PARTS[grade.value] ?? [])];
  return [grade, ...votes.filter(({ value }) => !parts.includes(value))].sort(compareSupport);
}
