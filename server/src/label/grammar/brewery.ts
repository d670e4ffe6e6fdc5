import { modernizeKanji, PREFECTURES } from '@kikicho/domain';
import { findForms, type Finding, type Form } from './finding';

const LEGAL_FORM = '(?:(?:株式|有限|合資|合名|合同)会社|\\([株有資名]\\))';
const BREWERY_SUFFIX = '(?:(?:酒造|醸造|銘醸)(?:本店|店|場|所|部)?|本家|本店|商店|酒類)';
const NAME_CHARACTER = '(?:(?![者])[\\p{sc=Han}のノヶケ])';
// An address or a heading can run straight into the name.
const NAME_START = `(?<=^|[^\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}]|製造者|[製醸]造元|蔵元|番地|号|会社)(?![製醸]造|蔵元|番地|号|${LEGAL_FORM})`;
const COMPANY_PATTERN = new RegExp(
  `${LEGAL_FORM}|${BREWERY_SUFFIX}|謹醸|s[hy]uzo|jozo|brew|ltd|inc`,
  'i',
);
const DISTRIBUTOR_PATTERN = /販売[者元]|発売元|輸入[者元]|import|distribut/i;

function defineForm(source: string, weight: number): Form<string> {
  return { pattern: new RegExp(source, 'gu'), weight, parse: (name) => name };
}

const BREWERY_FORMS = [
  defineForm(`${NAME_START}(${NAME_CHARACTER}{2,5}${BREWERY_SUFFIX})(?=\\s?${LEGAL_FORM})`, 1),
  defineForm(`(?<=${LEGAL_FORM}\\s?)(${NAME_CHARACTER}{1,5}?${BREWERY_SUFFIX})`, 1),
  defineForm(
    `${NAME_START}(${NAME_CHARACTER}{2,5})(?<!${BREWERY_SUFFIX})(?=\\s?${LEGAL_FORM})`,
    0.9,
  ),
  defineForm(`(?<=(?:^|製造者|[製醸]造元)\\W?${LEGAL_FORM}\\s?)(${NAME_CHARACTER}{2,4})$`, 0.8),
  defineForm(`^(${NAME_CHARACTER}{2,4}酒造[店場]?)$`, 0.8),
];

const PREFECTURE_FORMS = PREFECTURES.map(({ code, name }): Form<number> => ({
  // 兵庫県産 is the origin of the rice.
  pattern: new RegExp(`${name.ja}(?!.{0,4}産)|${name.en}\\W{0,2}(?:pref|ken|japan)`, 'gi'),
  weight: 1,
  parse: () => code,
}));

export function isCompanyLine(text: string): boolean {
  return COMPANY_PATTERN.test(text);
}

export function isDistributorLine(text: string): boolean {
  return DISTRIBUTOR_PATTERN.test(text);
}

/** Returns company names without their legal form. */
export function findBreweries(text: string): Finding<string>[] {
  return isDistributorLine(text) ? [] : findForms(text, BREWERY_FORMS);
}

export function findPrefectures(text: string): Finding<number>[] {
  return isDistributorLine(text) ? [] : findForms(modernizeKanji(text), PREFECTURE_FORMS);
}
