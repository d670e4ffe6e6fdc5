import type { Grade } from '@kikicho/domain';

const JUNMAI_PATTERN = /純米|jy?unmai/i;
const DAIGINJO_PATTERN = /大吟醸|dai[\s-]?ginjy?o/i;
const GINJO_PATTERN = /吟醸|ginjy?o/i;
const TOKUBETSU_JUNMAI_PATTERN = /特別\s?純米|tokubetsu[\s-]?jy?unmai/i;
const HONJOZO_PATTERN = /(?<![日山松橋坂宮])本醸造(?!元|所|株式)|honjy?ou?zo/i;
const FUTSU_PATTERN = /普通酒|futsuu?[\s-]?shu/i;
const UNPASTEURIZED_PATTERN =
  /生酒(?!造)|生原酒|本生(?![酛産])|[無ろ濾]過生(?![酛詰貯も])|namazake|unpasteuri[sz]ed/i;

/** Returns the most specific grade that `text` names. 純米 and 吟醸 need not be adjacent. */
export function parseGrade(text: string): Grade | null {
  const isJunmai = JUNMAI_PATTERN.test(text);
  if (DAIGINJO_PATTERN.test(text)) return isJunmai ? 'junmai_daiginjo' : 'daiginjo';
  if (GINJO_PATTERN.test(text)) return isJunmai ? 'junmai_ginjo' : 'ginjo';
  if (isJunmai) return TOKUBETSU_JUNMAI_PATTERN.test(text) ? 'tokubetsu_junmai' : 'junmai';
  if (HONJOZO_PATTERN.test(text)) return 'honjozo';
  return FUTSU_PATTERN.test(text) ? 'futsu' : null;
}

export function isUnpasteurized(text: string): boolean {
  return UNPASTEURIZED_PATTERN.test(text);
}
