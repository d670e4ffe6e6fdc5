import {
  countSakeByPrefecture,
  listPrefectureSake,
  loadTasteProfile,
} from '@/services/store/statistics';
import { JOURNAL_TOPICS, useLocalQuery } from './useQueries';

export function useTasteProfile() {
  return useLocalQuery(['tasteProfile'], JOURNAL_TOPICS, loadTasteProfile);
}

export function usePrefectureCounts() {
  return useLocalQuery(['prefectureCounts'], JOURNAL_TOPICS, countSakeByPrefecture);
}

export function usePrefectureSake(prefectureCode: number) {
  return useLocalQuery(['prefectureSake', prefectureCode], JOURNAL_TOPICS, (journal) =>
    listPrefectureSake(journal, prefectureCode),
  );
}
