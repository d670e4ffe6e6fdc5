import { normalizeBrewery, type BrandInput } from '@kikicho/domain';
import { groupBy } from '../collections';
import type { ReaderCatalog } from '../label-reader';
import { toMatchKey } from '../ocr/glyphs';
import { buildInformationModel } from './information';
import { buildLexicon, type Lexicon } from './lexicon';

export type CatalogSake = ReaderCatalog['sake'][number];

/** A way in which a label can refer to a brand. */
export interface BrandSpelling {
  brand: BrandInput;
  kind: 'name' | 'kana' | 'romaji' | 'brewery';
  spelling: string;
}

export interface CatalogIndex {
  findBrandSpellings: Lexicon<BrandSpelling>;
  listSakeOfBrewery(brewery: string): CatalogSake[];
}

function listSpellings(brand: BrandInput): BrandSpelling[] {
  const spellings: [BrandSpelling['kind'], string][] = [
    ['name', brand.name],
    ['kana', brand.kana],
    ['romaji', brand.romaji],
    ...brand.aliases.map((alias): ['name', string] => ['name', alias]),
    ['brewery', normalizeBrewery(brand.brewery)],
    ['brewery', brand.breweryRomaji],
  ];
  const keys = spellings.map(([, spelling]) => toMatchKey(spelling));
  return spellings
    .filter(([, spelling], index) => spelling && keys.indexOf(toMatchKey(spelling)) === index)
    .map(([kind, spelling]) => ({ brand, kind, spelling }));
}

export function buildCatalogIndex({ brands, sake }: ReaderCatalog): CatalogIndex {
  const sakeByBrewery = groupBy(sake, ({ brewery }) => normalizeBrewery(brewery));
  const spellings = brands.flatMap(listSpellings);
  const keys = spellings.map(({ spelling }) => toMatchKey(spelling));
  return {
    findBrandSpellings: buildLexicon(spellings, {
      getInformation: buildInformationModel(keys),
      getMinEvidence: (maxEvidence) => Math.max(2, 0.25 * maxEvidence),
    }),
    listSakeOfBrewery: (brewery) => sakeByBrewery.get(normalizeBrewery(brewery)) ?? [],
  };
}
