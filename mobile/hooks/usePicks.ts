import { ENDPOINTS } from '@kikicho/domain';
import { useSession } from '@/context/services';
import { loadLocalDailyPick, loadLocalPicks, saveDailyPick } from '@/services/store/local-picks';
import { useBackupStatus } from './useAccount';
import { JOURNAL_TOPICS, useLocalQuery, useRemoteQuery } from './useQueries';
import { useToday } from './useToday';

/** The device's picks show at once. The server's replace them when it has all the user's tastings. */
export function usePicks() {
  const isSignedIn = useSession().status === 'signed_in';
  const isServerCurrent = useBackupStatus()?.pendingCount === 0 && isSignedIn;
  const localQuery = useLocalQuery(['localPicks'], JOURNAL_TOPICS, loadLocalPicks);
  const remoteQuery = useRemoteQuery(['picks'], ({ api }) => api.sendRequest(ENDPOINTS.getPicks), {
    enabled: isServerCurrent,
    meta: { topics: JOURNAL_TOPICS },
  });
  const isRemoteFresh =
    isServerCurrent &&
    remoteQuery.isSuccess &&
    remoteQuery.dataUpdatedAt >= localQuery.dataUpdatedAt;
  return isRemoteFresh ? remoteQuery.data : localQuery.data;
}

export function useDailyPick() {
  const date = useToday();
  const localQuery = useLocalQuery(['localDailyPick', date], ['catalog'], (journal) =>
    loadLocalDailyPick(journal, date),
  );
  const remoteQuery = useRemoteQuery(['dailyPick', date], async ({ api, journal }) => {
    const { sake } = await api.sendRequest(ENDPOINTS.getDailyPick, { query: { date } });
    if (sake) await saveDailyPick(journal, date, sake.id);
    return sake;
  });
  return { dailyPick: remoteQuery.data ?? localQuery.data, remoteQuery };
}
