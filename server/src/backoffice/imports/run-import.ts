import type pg from 'pg';
import { parseCatalogCsv } from '../../catalog/csv';
import { type Queryable, queryRows } from '../../database/query';
import { runCatalogTransaction } from '../catalog-transaction';
import type { CatalogKind } from '../catalog/catalog-kinds';
import type { Entry } from '../forms/editor';
import type { ImportFile } from './import-files';
import { type ImportPlan, planImport } from './plan-import';

export async function previewImport<Input>(
  database: Queryable,
  kind: CatalogKind<Input>,
  file: ImportFile,
): Promise<ImportPlan<Input>> {
  const csv = parseCatalogCsv(file.bytes, file.encoding, kind.format);
  return planImport(kind, csv, await queryRows<Entry<Input>>(database, kind.selectSql));
}

/** Plans again, as the catalog can change after the preview. A plan with errors writes nothing. */
export function applyImport<Input>(
  pool: pg.Pool,
  kind: CatalogKind<Input>,
  file: ImportFile,
): Promise<ImportPlan<Input>> {
  return runCatalogTransaction(pool, async (transaction) => {
    const plan = await previewImport(transaction, kind, file);
    if (plan.errors.length > 0) return plan;
    const entries = plan.rows.filter((row) => row.status !== 'unchanged').map((row) => row.entry);
    await kind.saveEntries(transaction, entries);
    return plan;
  });
}
