import type { Entry, FormError } from '../forms/editor';
import { buildUrl } from '../urls';
import type { CatalogKind } from './catalog-kinds';

/** Indexes `entries` and returns a function that finds those with any of the given keys. */
export function createKeyLookup<Value>(entries: Value[], getKeys: (entry: Value) => string[]) {
  const entriesByKey = new Map<string, Value[]>();
  for (const entry of entries) {
    for (const key of getKeys(entry)) {
      const group = entriesByKey.get(key);
      if (group) group.push(entry);
      else entriesByKey.set(key, [entry]);
    }
  }
  return (keys: string[]) => [...new Set(keys.flatMap((key) => entriesByKey.get(key) ?? []))];
}

/** Returns a function that reports the first identity or barcode held by another stored entry. */
export function createDuplicateCheck<Input>(kind: CatalogKind<Input>, stored: Entry<Input>[]) {
  const { getUniqueKeys } = kind.format;
  const findOwners = createKeyLookup(stored, (entry) => getUniqueKeys(entry).map(({ key }) => key));

  return function findDuplicateError(entry: Entry<Input>): FormError | undefined {
    for (const { key, column, label } of getUniqueKeys(entry)) {
      const owner = findOwners([key]).find(({ id }) => id !== entry.id);
      if (!owner) continue;
      return {
        column,
        message: `${label} is already in the catalog: ${kind.getName(owner)}${owner.retired ? ', which is retired' : ''}.`,
        link: { label: 'Open it', url: buildUrl(`/${kind.section}/${owner.id}`) },
      };
    }
    return undefined;
  };
}
