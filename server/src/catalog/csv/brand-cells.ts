import {
  type BrandInput,
  brandInputSchema,
  getPrefectureName,
  MAX_NAME_LENGTH,
} from '@kikicho/domain';
import {
  type Cells,
  type CellsResult,
  collectCellErrors,
  type ColumnRule,
  createTextRule,
  PREFECTURE_RULE,
} from './cell-validation';
import { formatListCell, parseLineCell, parseListCell, parsePrefectureCell } from './cell-values';

const BRAND_COLUMN_RULES = {
  name: createTextRule('name', MAX_NAME_LENGTH),
  kana: createTextRule('kana', MAX_NAME_LENGTH),
  romaji: createTextRule('romaji', MAX_NAME_LENGTH),
  hangul: createTextRule('hangul', MAX_NAME_LENGTH),
  aliases: {
    path: 'aliases',
    describeError: () =>
      `List at most 20 aliases, separated by |, each of at most ${MAX_NAME_LENGTH} characters.`,
  },
  brewery: createTextRule('brewery', MAX_NAME_LENGTH),
  brewery_romaji: createTextRule('breweryRomaji', MAX_NAME_LENGTH),
  prefecture: PREFECTURE_RULE,
} satisfies Record<string, ColumnRule>;

export type BrandColumn = keyof typeof BRAND_COLUMN_RULES;
export const BRAND_COLUMNS = Object.keys(BRAND_COLUMN_RULES) as BrandColumn[];

export function parseBrandCells(cells: Cells<BrandColumn>): CellsResult<BrandColumn, BrandInput> {
  const result = brandInputSchema.safeParse({
    name: parseLineCell(cells.name),
    kana: parseLineCell(cells.kana),
    romaji: parseLineCell(cells.romaji),
    hangul: parseLineCell(cells.hangul),
    aliases: parseListCell(cells.aliases),
    brewery: parseLineCell(cells.brewery),
    breweryRomaji: parseLineCell(cells.brewery_romaji),
    prefectureCode: parsePrefectureCell(cells.prefecture),
  });
  return result.success
    ? { success: true, value: result.data }
    : { success: false, errors: collectCellErrors(result.error, cells, BRAND_COLUMN_RULES) };
}

export function formatBrandCells(brand: BrandInput): Record<BrandColumn, string> {
  return {
    name: brand.name,
    kana: brand.kana,
    romaji: brand.romaji,
    hangul: brand.hangul,
    aliases: formatListCell(brand.aliases),
    brewery: brand.brewery,
    brewery_romaji: brand.breweryRomaji,
    prefecture: getPrefectureName(brand.prefectureCode, 'en'),
  };
}
