import { getIdentityKeys, type Sake, type SakeFacts, sakeFactsSchema } from '@kikicho/domain';
import type { Queryable } from './database';
import type { Journal } from './journal';
import { CATALOG_OWNER, findSake, findSakeByKeys, indexSake } from './sake-index';
import { pickChangedFields, writeRecord } from './write-record';

/** Adds what `facts` knows to `sake` without clearing anything. */
function mergeFacts(sake: Sake, facts: SakeFacts): Partial<SakeFacts> {
  return {
    name: { ...facts.name, ...sake.name },
    kana: facts.kana ?? sake.kana,
    prefectureCode: facts.prefectureCode ?? sake.prefectureCode,
    abv: facts.abv ?? sake.abv,
    unpasteurized: facts.unpasteurized || sake.unpasteurized,
    barcodes: [...new Set([...sake.barcodes, ...facts.barcodes])],
  };
}

async function writeOwnSake(
  journal: Journal,
  transaction: Queryable,
  facts: SakeFacts,
  ownSake: Sake | undefined,
): Promise<string> {
  const id = ownSake?.id ?? journal.createId();
  const changes = ownSake ? pickChangedFields(ownSake, mergeFacts(ownSake, facts)) : facts;
  if (Object.keys(changes).length > 0)
    await writeRecord(journal, transaction, { ...changes, kind: 'sake', id });
  return id;
}

/**
 * Returns the ID of the sake that `facts` describes: the catalog's, else the user's own, else a new
 * one. `overridesCatalog` skips the catalog, for a user who has corrected one of its facts.
 */
export async function resolveSakeId(
  journal: Journal,
  transaction: Queryable,
  facts: SakeFacts,
  overridesCatalog = false,
): Promise<string> {
  const { catalogSake, ownSake } = await findSakeByKeys(
    transaction,
    journal.owner,
    getIdentityKeys(facts),
  );
  if (!catalogSake || overridesCatalog) return writeOwnSake(journal, transaction, facts, ownSake);

  // The catalog is read-only here, so an own copy holds a barcode that the catalog lacks.
  if (facts.barcodes.some((barcode) => !catalogSake.barcodes.includes(barcode))) {
    await writeOwnSake(journal, transaction, facts, ownSake);
  }
  return catalogSake.id;
}

/** Stores a sake received from the API and returns its local ID. Another user's becomes an own copy. */
export async function importSake(journal: Journal, sake: Sake): Promise<string> {
  if (await findSake(journal.database, journal.owner, sake.id)) return sake.id;
  if (sake.source === 'user') {
    return journal.database.runTransaction(['records'], (transaction) =>
      resolveSakeId(journal, transaction, sakeFactsSchema.parse(sake)),
    );
  }
  await journal.database.runTransaction(['catalog'], (transaction) =>
    indexSake(transaction, CATALOG_OWNER, [sake]),
  );
  return sake.id;
}
