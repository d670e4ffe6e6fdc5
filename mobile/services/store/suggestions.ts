import { type Brand, getIdentityKeys, type Sake, splitSearchTerms } from '@kikicho/domain';
import { type Queryable, queryBodies, type SqlValue } from './database';
import type { Journal } from './journal';
import { CATALOG_OWNER } from './sake-index';

interface TableSearch {
  /** A table name followed by a WHERE clause. */
  source: string;
  params: SqlValue[];
  query: string;
  limit: number;
}

/** Ranks an exact spelling first, then a prefix, then any other match. */
function searchTable<Body>(
  database: Queryable,
  { source, params, query, limit }: TableSearch,
): Promise<Body[]> {
  const terms = splitSearchTerms(query);
  const prefix = `\n${terms.join('')}`;
  return queryBodies(
    database,
    `SELECT body FROM ${source} ${terms.map(() => 'AND instr(search_text, ?)').join(' ')}
     ORDER BY instr(search_text, ?) = 0, instr(search_text, ?) = 0, length(search_text) LIMIT ?`,
    [...params, ...terms, `${prefix}\n`, prefix, limit],
  );
}

export function searchBrands(
  { database }: Journal,
  query: string,
  limit: number,
): Promise<Brand[]> {
  return searchTable(database, { source: 'brands WHERE retired = 0', params: [], query, limit });
}

export function searchCatalogSake(
  { database }: Journal,
  query: string,
  limit: number,
): Promise<Sake[]> {
  return searchTable(database, {
    source: 'sake WHERE retired = 0 AND owner = ?',
    params: [CATALOG_OWNER],
    query,
    limit,
  });
}

/** Searches the catalog and the user's own sake. An own copy of a catalog sake is listed once. */
export async function searchSake(
  { database, owner }: Journal,
  query: string,
  limit: number,
): Promise<Sake[]> {
  const matches = await searchTable<Sake>(database, {
    source: 'sake WHERE retired = 0 AND owner IN (?, ?)',
    params: [CATALOG_OWNER, owner],
    query,
    limit,
  });
  const catalogKeys = new Set(
    matches.filter((sake) => sake.source === 'catalog').flatMap(getIdentityKeys),
  );
  return matches.filter(
    (sake) =>
      sake.source === 'catalog' || !getIdentityKeys(sake).some((key) => catalogKeys.has(key)),
  );
}

export async function findBreweryRomaji(
  { database }: Journal,
  { brewery, prefectureCode }: Sake,
): Promise<string | null> {
  const [brand] = await queryBodies<Brand>(
    database,
    "SELECT body FROM brands WHERE body ->> 'brewery' = ? AND body ->> 'prefectureCode' = ? LIMIT 1",
    [brewery, prefectureCode],
  );
  return brand?.breweryRomaji ?? null;
}
