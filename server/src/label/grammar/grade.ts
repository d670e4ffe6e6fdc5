import type { Grade } from '@kikicho/domain';
import { findForms, type Finding } from './finding';

// The edge of a bottle often hides a grade's first or last character: 米吟醸, 純米大吟, 別純米.
const JUNMAI_PATTERN = /純米|(?<![産酒適])米(?=大?吟醸)|jy?unmai/i;
const DAIGINJO_PATTERN = /大吟醸?|dai[\s-]?ginjy?o/i;
const GINJO_PATTERN = /吟醸(?!香|酵母|造り|仕込)|(?<=純米)吟(?!醸|[風ぎの])|ginjy?o/i;
const TOKUBETSU_PATTERN = /特別|別(?=純米)|tokubetsu/i;
const HONJOZO_PATTERN = /(?<![日山松橋坂宮])本醸造(?!元|所|株式)|honjy?ou?zo/i;
const FUTSU_PATTERN = /普通酒|futsuu?[\s-]?shu/i;
const GRADE_WORD = [JUNMAI_PATTERN, DAIGINJO_PATTERN, GINJO_PATTERN, HONJOZO_PATTERN, FUTSU_PATTERN]
  .map(({ source }) => source)
  .join('|');
const GRADE_PHRASE_PATTERN = new RegExp(
  `((?:(?:${TOKUBETSU_PATTERN.source})[\\s-]?)?(?:(?:${GRADE_WORD})[\\s・-]?){1,2})`,
  'gi',
);
const UNPASTEURIZED_PATTERN =
  /生酒(?!造)|生原酒|本生(?![酛産])|[ろ濾]過生(?![酛詰貯も])|namazake|unpasteuri[sz]ed/i;

/** The grades whose names are part of a longer grade's name. */
export const GRADE_PARTS: Partial<Record<Grade, Grade[]>> = {
  junmai_daiginjo: ['junmai', 'daiginjo', 'ginjo'],
  junmai_ginjo: ['junmai', 'ginjo'],
  daiginjo: ['ginjo'],
  tokubetsu_junmai: ['junmai'],
};

/** Returns the most specific grade that the words of `text` make up. */
export function parseGrade(text: string): Grade | null {
  const isJunmai = JUNMAI_PATTERN.test(text);
  if (DAIGINJO_PATTERN.test(text)) return isJunmai ? 'junmai_daiginjo' : 'daiginjo';
  if (GINJO_PATTERN.test(text)) return isJunmai ? 'junmai_ginjo' : 'ginjo';
  if (isJunmai) return TOKUBETSU_PATTERN.test(text) ? 'tokubetsu_junmai' : 'junmai';
  if (HONJOZO_PATTERN.test(text)) return 'honjozo';
  return FUTSU_PATTERN.test(text) ? 'futsu' : null;
}

export function findGrades(text: string): Finding<Grade>[] {
  return findForms(text, [{ pattern: GRADE_PHRASE_PATTERN, weight: 1, parse: parseGrade }]);
}

export function isUnpasteurized(text: string): boolean {
  return UNPASTEURIZED_PATTERN.test(text);
}
