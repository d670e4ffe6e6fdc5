import { normalizeBrewery, type BrandInput } from '@kikicho/domain';
import { BREWERY_SUFFIX } from '../grammar/brewery';
import type { ReaderCatalog } from '../label-reader';
import { toMatchKey } from '../ocr/glyphs';
import { buildLexicon, type Lexicon } from './lexicon';

export type CatalogSake = ReaderCatalog['sake'][number];

/** A way in which a label can refer to a brand. */
export interface BrandSpelling {
  brand: BrandInput;
  kind: 'name' | 'alias' | 'kana' | 'romaji' | 'brewery';
  spelling: string;
  /** The end of `spelling` that many breweries share, such as 酒造. */
  genericSuffix: string;
}

export interface CatalogIndex {
  findBrandSpellings: Lexicon<BrandSpelling>;
  listSakeOfBrewery(brewery: string): CatalogSake[];
}

const GENERIC_SUFFIX_PATTERN = new RegExp(
  `${BREWERY_SUFFIX}$|\\b(?:sake|shuzo|jozo|brew|honten|shoten).*`,
  'i',
);

function listSpellings(brand: BrandInput): BrandSpelling[] {
  const spellings: [BrandSpelling['kind'], string][] = [
    ['name', brand.name],
    ['kana', brand.kana],
    ['romaji', brand.romaji],
    ...brand.aliases.map((alias): ['alias', string] => ['alias', alias]),
    ['brewery', normalizeBrewery(brand.brewery)],
    ['brewery', brand.breweryRomaji],
  ];
  const keys = spellings.map(([, spelling]) => toMatchKey(spelling));
  return spellings
    .filter(([, spelling], index) => spelling && keys.indexOf(toMatchKey(spelling)) === index)
    .map(([kind, spelling]) => {
      const suffixMatch = kind === 'brewery' ? GENERIC_SUFFIX_PATTERN.exec(spelling) : null;
      return { brand, kind, spelling, genericSuffix: suffixMatch?.[0] ?? '' };
    });
}

export function buildCatalogIndex({ brands, sake }: ReaderCatalog): CatalogIndex {
  const sakeByBrewery = new Map<string, CatalogSake[]>();
  for (const bottle of sake) {
    const key = normalizeBrewery(bottle.brewery);
    if (!sakeByBrewery.has(key)) sakeByBrewery.set(key, []);
    sakeByBrewery.get(key)?.push(bottle);
  }
  return {
    findBrandSpellings: buildLexicon(brands.flatMap(listSpellings)),
    listSakeOfBrewery: (brewery) => sakeByBrewery.get(normalizeBrewery(brewery)) ?? [],
  };
}
