import type { Sake } from '@kikicho/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useSession } from '@/context/services';
import { findSakeWithPhoto } from '@/services/store/entries';
import {
  findBreweryRomaji,
  searchBrands,
  searchCatalogSake,
  searchSake,
} from '@/services/store/suggestions';
import { importSake } from '@/services/store/write-sake';
import { useAction } from './useAction';
import { JOURNAL_TOPICS, useLocalQuery } from './useQueries';

const SUGGESTION_COUNT = 3;
const CATALOG_RESULT_COUNT = 30;

export function useSake(sakeId: string | undefined) {
  return useLocalQuery(['sake', sakeId], JOURNAL_TOPICS, async (journal) =>
    sakeId ? findSakeWithPhoto(journal, sakeId) : null,
  );
}

export function useBreweryRomaji(sake: Sake) {
  return useLocalQuery(
    ['breweryRomaji', sake.brewery, sake.prefectureCode],
    ['catalog'],
    (journal) => findBreweryRomaji(journal, sake),
  ).data;
}

export function usePhotoUri(photoId: string | null | undefined): string | undefined {
  return useLocalQuery(
    ['photoUri', photoId],
    [],
    ({ photoFiles }) => photoFiles.getPhotoUri(photoId ?? ''),
    { enabled: Boolean(photoId) },
  ).data;
}

export function useNameSuggestions(query: string) {
  return useLocalQuery(
    ['suggestions', query],
    JOURNAL_TOPICS,
    async (journal) => ({
      sake: await searchSake(journal, query, SUGGESTION_COUNT),
      brands: await searchBrands(journal, query, SUGGESTION_COUNT),
    }),
    { placeholderData: keepPreviousData },
  ).data;
}

export function useCatalogSearch(query: string) {
  return useLocalQuery(
    ['catalogSearch', query],
    ['catalog'],
    (journal) => searchCatalogSake(journal, query, CATALOG_RESULT_COUNT),
    { placeholderData: keepPreviousData },
  ).data;
}

/** Opens a sake received from the API, which may be newer than the device's copy of the catalog. */
export function useSakeNavigation() {
  const { journal } = useSession();
  const [openSake] = useAction(async (sake: Sake) => {
    if (sake.source === 'catalog') await importSake(journal, sake);
    router.push(`/sake/${sake.id}`);
  });
  return openSake;
}
