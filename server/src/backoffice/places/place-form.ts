import { getPrefectureName, MAX_NAME_LENGTH, type Place } from '@kikicho/domain';
import type { z } from 'zod';
import {
  collectCellErrors,
  type ColumnRule,
  createTextRule,
  createValueRule,
} from '../../catalog/csv/cell-validation';
import { parseLineCell, parsePrefectureCell } from '../../catalog/csv/cell-values';
import { type Queryable, queryOptionalRow } from '../../database/query';
import type { FormError, ParsedForm } from '../forms/editor';
import { type Field, PREFECTURE_FIELD } from '../forms/fields';
import type { FormValues } from '../http/form-body';
import { buildUrl } from '../urls';

// The parts of the form that shops and bars share.

export const PLACE_FIELD_ROWS: Field[][] = [
  [{ name: 'name', label: 'Name', lang: 'ja', isRequired: true }],
  [{ name: 'address', label: 'Address', lang: 'ja' }],
  [
    { ...PREFECTURE_FIELD, isRequired: true },
    {
      name: 'coordinates',
      label: 'Coordinates',
      isRequired: true,
      hint: 'As copied from a maps app: 35.6812, 139.7671',
    },
  ],
];

const PLACE_RULES: Record<string, ColumnRule> = {
  name: createTextRule('name', MAX_NAME_LENGTH),
  address: createTextRule('address', MAX_NAME_LENGTH),
  prefecture: { path: 'prefectureCode', describeError: () => 'Choose a prefecture.' },
  coordinates: createValueRule('lat', 'a latitude and a longitude in Japan, in that order'),
};

const COORDINATES_PATTERN = /^\(?(\d+(?:\.\d+)?)°? ?N?[, 、]+(\d+(?:\.\d+)?)°? ?E?\)?$/i;

/** Returns undefined outside Japan's bounding box, which also catches swapped values. */
function parseCoordinates(text = '') {
  const match = COORDINATES_PATTERN.exec(parseLineCell(text.normalize('NFKC')));
  const lat = Number(match?.[1]);
  const lng = Number(match?.[2]);
  const isInJapan = lat >= 20 && lat <= 46 && lng >= 122 && lng <= 154;
  return isInJapan ? { lat, lng } : undefined;
}

/** Validates the shared fields of `values` together with the already parsed `extraFields`. */
export function parsePlaceForm<Input>(
  schema: z.ZodType<Input>,
  values: FormValues,
  extraFields: Partial<Input>,
  extraRules: Record<string, ColumnRule>,
): ParsedForm<Input> {
  const result = schema.safeParse({
    name: parseLineCell(values.name),
    address: parseLineCell(values.address),
    prefectureCode: parsePrefectureCell(values.prefecture),
    ...parseCoordinates(values.coordinates),
    ...extraFields,
  });
  if (result.success) return { success: true, value: result.data };
  const rules = { ...PLACE_RULES, ...extraRules };
  return { success: false, errors: collectCellErrors(result.error, values, rules) };
}

export function formatPlaceValues(place: Omit<Place, 'id'>): FormValues {
  return {
    name: place.name,
    address: place.address,
    prefecture: getPrefectureName(place.prefectureCode, 'en'),
    coordinates: `${place.lat}, ${place.lng}`,
  };
}

/** Branches of a chain share a name, so only the same name at the same point is a duplicate. */
export async function findDuplicatePlaceError(
  database: Queryable,
  table: 'shops' | 'bars',
  { id, name, lat, lng }: Place,
): Promise<FormError | undefined> {
  const duplicate = await queryOptionalRow<{ id: string }>(
    database,
    `SELECT id FROM ${table} WHERE id <> $1 AND name = $2 AND lat = $3 AND lng = $4`,
    [id, name, lat, lng],
  );
  if (!duplicate) return undefined;
  return {
    column: 'name',
    message: `${name} is already listed at these coordinates.`,
    link: { label: 'Open it', url: buildUrl(`/${table}/${duplicate.id}`) },
  };
}
