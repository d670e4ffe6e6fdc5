import { type CatalogSakeInput, type Sake, sakeSchema } from '@kikicho/domain';
import { formatSakeCells, parseSakeCells } from '../../catalog/csv';
import { saveCatalogSake } from '../../catalog/writes';
import { queryOptionalRow, queryRows } from '../../database/query';
import type { Editor } from '../forms/editor';
import { buildUrl } from '../urls';
import { SAKE_KIND } from './catalog-kinds';
import { createDuplicateCheck } from './duplicates';
import { SAKE_FIELDSETS } from './sake-fieldsets';
import { getSakeBadges } from './sake-list';
import { applyPhotoChange, parsePhotoField, type PhotoChange } from './sake-photo';
import { getSakeName } from './sake-text';

// Parsing strips the properties that are not columns of catalog_sake.
const sakeRowSchema = sakeSchema.omit({ source: true, photoUrl: true });

export const SAKE_EDITOR: Editor<CatalogSakeInput & { photoChange?: PhotoChange }, Sake> = {
  section: 'sake',
  noun: 'sake',
  fieldsets: SAKE_FIELDSETS,
  getName: getSakeName,
  getBadges: getSakeBadges,
  getLinks: () => [{ label: 'New sake', url: buildUrl('/sake/new') }],
  getPhotoUrl: (sake) => sake.photoUrl,
  formatValues: (sake) => ({ ...formatSakeCells(sake), barcodes: sake.barcodes.join('\n') }),

  async parseForm(body) {
    const result = parseSakeCells(body.values);
    const { photoChange, error } = await parsePhotoField(body);
    if (result.success && !error) return { success: true, value: { ...result.value, photoChange } };
    const errors = result.success ? [] : result.errors;
    return {
      success: false,
      errors: error ? [...errors, { column: 'photo', message: error }] : errors,
    };
  },

  findRecord: (database, id) =>
    queryOptionalRow(database, `${SAKE_KIND.selectSql} WHERE id = $1`, [id]),

  async findDuplicateError(database, sake) {
    const candidates = await queryRows<Sake>(
      database,
      `${SAKE_KIND.selectSql}
       WHERE (grade = $1 AND polishing_ratio IS NOT DISTINCT FROM $2) OR barcodes && $3`,
      [sake.grade, sake.polishingRatio, sake.barcodes],
    );
    return createDuplicateCheck(SAKE_KIND, candidates)(sake);
  },

  async saveRecord(transaction, sake) {
    await saveCatalogSake(transaction, [sakeRowSchema.parse(sake)]);
    await applyPhotoChange(transaction, sake.id, sake.photoChange);
  },
};
