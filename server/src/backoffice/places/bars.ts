import { type Bar, barSchema, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@kikicho/domain';
import { createTextRule } from '../../catalog/csv/cell-validation';
import {
  parseListCell,
  parseLocalizedCells,
  parseMultilineCell,
} from '../../catalog/csv/cell-values';
import { queryOptionalRow, upsertRows } from '../../database/query';
import { BAR_COLUMNS } from '../../places/queries';
import type { Editor } from '../forms/editor';
import { buildLocalizedFields } from '../forms/fields';
import type { ListDefinition } from '../lists/list-definition';
import { buildStatusFilters, joinDetails, PREFECTURE_COLUMN } from '../lists/list-parts';
import { buildUrl } from '../urls';
import {
  findDuplicatePlaceError,
  formatPlaceValues,
  parsePlaceForm,
  PLACE_FIELD_ROWS,
} from './place-form';

const NEW_BAR_LINK = { label: 'New bar', url: buildUrl('/bars/new') };

export const BAR_LIST: ListDefinition<Bar> = {
  section: 'bars',
  path: '/bars',
  title: 'Bars',
  summary: 'The bars and izakayas in the app’s Bar Directory.',
  searchHint: 'Name, address or bottle',
  links: [NEW_BAR_LINK],
  source: {
    select: BAR_COLUMNS,
    from: 'bars',
    orderBy: 'prefecture_code, name, id',
    plainTextColumns: ['name', 'address', "array_to_string(rare_bottles, ' ')"],
    prefectureColumn: 'prefecture_code',
  },
  filters: buildStatusFilters('Add a bar to start the Bar Directory.'),
  columns: [
    {
      heading: 'Name',
      style: 'name',
      buildCell: (bar) => ({ text: bar.name, detail: bar.address, path: `/bars/${bar.id}` }),
    },
    PREFECTURE_COLUMN,
    { heading: 'Rare bottles', buildCell: (bar) => ({ text: joinDetails(bar.rareBottles) }) },
  ],
};

const barInputSchema = barSchema.omit({ id: true });

const BAR_RULES = {
  vibe_ja: createTextRule('vibe.ja', MAX_DESCRIPTION_LENGTH),
  vibe_en: createTextRule('vibe.en', MAX_DESCRIPTION_LENGTH),
  vibe_ko: createTextRule('vibe.ko', MAX_DESCRIPTION_LENGTH),
  rare_bottles: {
    path: 'rareBottles',
    describeError: () => `List at most 100 bottles, each of at most ${MAX_NAME_LENGTH} characters.`,
  },
};

export const BAR_EDITOR: Editor<Omit<Bar, 'id'>> = {
  section: 'bars',
  noun: 'bar',
  fieldsets: [
    { legend: 'Bar', rows: PLACE_FIELD_ROWS },
    {
      legend: 'Notes',
      rows: [
        buildLocalizedFields('vibe', 'Atmosphere', 'textarea'),
        [
          {
            name: 'rare_bottles',
            label: 'Rare bottles',
            type: 'textarea',
            lang: 'ja',
            hint: 'One per line. A bar with any is listed under the app’s rare stock filter.',
          },
        ],
      ],
    },
  ],
  getName: (bar) => bar.name,
  getLinks: () => [NEW_BAR_LINK],
  formatValues: (bar) => ({
    ...formatPlaceValues(bar),
    vibe_ja: bar.vibe.ja,
    vibe_en: bar.vibe.en,
    vibe_ko: bar.vibe.ko,
    rare_bottles: bar.rareBottles.join('\n'),
  }),
  parseForm({ values }) {
    const vibe = parseLocalizedCells(values, 'vibe', parseMultilineCell);
    const rareBottles = parseListCell(values.rare_bottles);
    return parsePlaceForm(barInputSchema, values, { vibe, rareBottles }, BAR_RULES);
  },
  findRecord: (database, id) =>
    queryOptionalRow(database, `SELECT ${BAR_COLUMNS}, retired FROM bars WHERE id = $1`, [id]),
  findDuplicateError: (database, bar) => findDuplicatePlaceError(database, 'bars', bar),
  saveRecord: (transaction, bar) => upsertRows(transaction, 'bars', ['id'], [bar]),
};
