/** Returns, for each character of a match key, how unlikely it is to be read by chance, in nats. */
export type InformationModel = (key: string) => number[];

const LATIN_INFORMATION = 1.9;
const KANA_INFORMATION = 3.2;
const KANJI_INFORMATION = 6.5;
// These are frequent on labels, and the simple ones are also what artwork gets read as.
const COMMON_KANJI = new Set(
  '一三十人大小山川上下中日月本生米酒田水天古正名白金純吟醸造特別製年度分原料国産県株式会社有限合精歩蔵',
);
const COMMON_KANJI_INFORMATION = 4.8;
// A brand often shares a run with its own alias and brewery. That does not make the run common.
const RUN_COUNT_DISCOUNT = 3;
const MIN_INFORMATION_SHARE = 0.25;
const CONTEXT_LENGTHS = [1, 3];

function getCharacterInformation(character: string): number {
  if (character < '\u3005') return LATIN_INFORMATION;
  if (character < '\u3400') return KANA_INFORMATION;
  return COMMON_KANJI.has(character) ? COMMON_KANJI_INFORMATION : KANJI_INFORMATION;
}

export const getIndependentInformation: InformationModel = (key) =>
  key.split('').map(getCharacterInformation);

/** Discounts runs that many of `keys` share, such as 正宗 and 酒造: they do not tell names apart. */
export function buildInformationModel(keys: string[]): InformationModel {
  const runCounts = new Map<string, number>();
  const runLengths = CONTEXT_LENGTHS.flatMap((length) => [length, length + 1]);
  for (const key of new Set(keys)) {
    for (const length of runLengths) {
      for (let end = length; end <= key.length; end++) {
        const run = key.slice(end - length, end);
        runCounts.set(run, (runCounts.get(run) ?? 0) + 1);
      }
    }
  }

  function getConditionalInformation(run: string): number {
    const count = Math.max(0, (runCounts.get(run) ?? 0) - RUN_COUNT_DISCOUNT);
    return -Math.log(count / (runCounts.get(run.slice(0, -1)) ?? 1));
  }

  return (key) =>
    getIndependentInformation(key).map((information, index) => {
      const runs = CONTEXT_LENGTHS.filter((length) => length <= index).map((length) =>
        key.slice(index - length, index + 1),
      );
      return Math.min(
        information,
        ...runs.map((run) => getConditionalInformation(run) + MIN_INFORMATION_SHARE * information),
      );
    });
}
