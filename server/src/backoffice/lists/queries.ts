import { normalizeSearchText } from '@kikicho/domain';
import { type Queryable, queryRow, queryRows } from '../../database/query';
import type { ListFilter, ListSource } from './list-definition';
import { PAGE_SIZE } from './pagination';

export interface ListSearch {
  search?: string;
  prefecture?: number;
}

/** Returns the FROM and WHERE clauses that select the rows matching every search term. */
function buildSelection(source: ListSource, { search, prefecture }: ListSearch) {
  const values = [...(source.values ?? [])];
  const addParameter = (value: unknown) => `$${values.push(value)}`;
  const conditions = ['true'];

  if (prefecture && source.prefectureColumn) {
    conditions.push(`${source.prefectureColumn} = ${addParameter(prefecture)}`);
  }
  if (search) {
    const terms = search.normalize('NFKC').split(/\s+/);
    // Punctuation alone normalizes to an empty string, which would match every row.
    const normalizedTerms = terms.map((term) => normalizeSearchText(term) || term);
    const { searchTextColumn = "''", plainTextColumns = ["''"] } = source;
    // strpos, unlike LIKE, gives % and _ no special meaning.
    conditions.push(`NOT EXISTS (
      SELECT FROM unnest(${addParameter(terms)}::text[], ${addParameter(normalizedTerms)}::text[])
        AS terms (term, normalized_term)
      WHERE strpos(${searchTextColumn}, normalized_term) = 0
        AND strpos(lower(normalize(concat_ws(' ', ${plainTextColumns.join()}), NFKC)), lower(term)) = 0
    )`);
  }
  return { clauses: `FROM ${source.from} WHERE ${conditions.join(' AND ')}`, values };
}

/** Returns the number of matching rows under each of `filters`, in the same order. */
export async function countListRows(
  database: Queryable,
  source: ListSource,
  filters: ListFilter[],
  search: ListSearch,
): Promise<number[]> {
  const { clauses, values } = buildSelection(source, search);
  const counts = filters.map(({ condition }) => `count(*) FILTER (WHERE ${condition})`);
  const row = await queryRow<{ rowCounts: number[] }>(
    database,
    `SELECT json_build_array(${counts.join()}) AS row_counts ${clauses}`,
    values,
  );
  return row.rowCounts;
}

export function findListPage<Row>(
  database: Queryable,
  source: ListSource,
  filter: ListFilter,
  search: ListSearch,
  offset: number,
): Promise<Row[]> {
  const { clauses, values } = buildSelection(source, search);
  return queryRows(
    database,
    `SELECT ${source.select} ${clauses} AND (${filter.condition})
     ORDER BY ${source.orderBy} LIMIT ${PAGE_SIZE} OFFSET $${values.length + 1}`,
    [...values, offset],
  );
}
