import { brandInputSchema, sakeFactsSchema } from '@kikicho/domain';
import { interpretLines } from '../../src/label/interpret-lines';
import { buildCatalogIndex } from '../../src/label/match/catalog-index';
import { buildGlyph } from '../../src/label/ocr/glyphs';
import { buildTextLine } from '../../src/label/text-line';
import { layOutTranscript } from '../../src/label/transcript';

export const TODAY = '2026-12-15';

const brands = [
  {
    name: '獺祭',
    kana: 'だっさい',
    romaji: 'Dassai',
    hangul: '닷사이',
    brewery: '旭酒造',
    prefectureCode: 35,
  },
  { name: '久保田', romaji: 'Kubota', brewery: '朝日酒造', prefectureCode: 15 },
  { name: '八海山', brewery: '八海醸造', prefectureCode: 15 },
  { name: '黒龍', brewery: '黒龍酒造', breweryRomaji: 'Kokuryu Shuzo', prefectureCode: 18 },
  { name: '九頭龍', brewery: '黒龍酒造', breweryRomaji: 'Kokuryu Shuzo', prefectureCode: 18 },
  { name: '写楽', brewery: '宮泉銘醸', prefectureCode: 7 },
  { name: '鳳凰美田', brewery: '小林酒造', prefectureCode: 9 },
  { name: '白鶴', brewery: '白鶴酒造', prefectureCode: 28 },
  { name: '作', brewery: '清水清三郎商店', prefectureCode: 24 },
  { name: '菊正宗', brewery: '菊正宗酒造', prefectureCode: 28 },
  { name: '男山', brewery: '男山', prefectureCode: 1 },
  { name: '男山', brewery: '男山酒造', prefectureCode: 6 },
];
const sake = [
  {
    id: 'dassai-45',
    name: { ja: '獺祭 純米大吟醸 45', en: 'Dassai 45' },
    brewery: '旭酒造',
    grade: 'junmai_daiginjo',
    polishingRatio: 45,
  },
  {
    id: 'dassai-23',
    name: { ja: '獺祭 純米大吟醸 磨き二割三分' },
    brewery: '旭酒造',
    grade: 'junmai_daiginjo',
    polishingRatio: 23,
  },
  {
    id: 'kubota-manju',
    name: { ja: '久保田 萬寿 純米大吟醸' },
    brewery: '朝日酒造',
    grade: 'junmai_daiginjo',
    polishingRatio: 50,
  },
];

export const CATALOG = {
  brands: brands.map((brand) => brandInputSchema.parse(brand)),
  sake: sake.map((facts) => ({ ...sakeFactsSchema.parse(facts), id: facts.id })),
};
const index = buildCatalogIndex(CATALOG);

/** `characters` is a string, or a list of characters and `{ character: probability }` objects. */
export function buildLine(
  characters,
  { x = 0, y = 0, size = 100, isVertical = false, centrality = 1 } = {},
) {
  const glyphs = [...characters].map((character) =>
    buildGlyph(typeof character === 'string' ? [[character, 1]] : Object.entries(character)),
  );
  const box = {
    x,
    y,
    length: size * glyphs.length,
    thickness: size,
    angle: isVertical ? Math.PI / 2 : 0,
  };
  return buildTextLine(glyphs, box, centrality);
}

export function readLines(lines, side = 'front') {
  const { outcome, reading } = interpretLines(lines, { side, today: TODAY }, index);
  return { outcome, ...reading };
}

export function readFront(headline, ...smallPrint) {
  return readLines(layOutTranscript({ brand: headline, lines: smallPrint }));
}

export function readBack(...lines) {
  return readLines(layOutTranscript({ brand: null, lines }), 'back');
}
