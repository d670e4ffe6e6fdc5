import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId } from 'react';
import { useSession } from '@/context/services';
import type { Session } from '@/services/session/session-store';
import type { ChangeTopic } from '@/services/store/database';
import type { Journal } from '@/services/store/journal';

type QueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

export const JOURNAL_TOPICS: ChangeTopic[] = ['records', 'catalog'];

/** The key includes the owner, so one account never sees another's cached data. */
function useSessionQuery<Data>(
  key: unknown[],
  loadData: (session: Session) => Promise<Data>,
  options?: QueryOptions<Data>,
) {
  const session = useSession();
  return useQuery({
    queryKey: [session.journal.owner, ...key],
    queryFn: () => loadData(session),
    // A covered screen reloads when it regains focus, not on every change.
    subscribed: useIsFocused(),
    ...options,
  });
}

/** Reads from the local store, and again after each change to one of `topics`. */
export function useLocalQuery<Data>(
  key: unknown[],
  topics: ChangeTopic[],
  loadData: (journal: Journal) => Promise<Data>,
  options?: QueryOptions<Data>,
) {
  return useSessionQuery(key, ({ journal }) => loadData(journal), {
    meta: { topics },
    staleTime: Infinity,
    ...options,
  });
}

/** Reads from the API, and again on focus and on reconnecting. */
export const useRemoteQuery = useSessionQuery;

/** Reads an editor's initial values once, so that a sync cannot rewrite what is being typed. */
export function useInitialData<Data>(loadData: (journal: Journal) => Promise<Data>) {
  return useSessionQuery(['initialData', useId()], ({ journal }) => loadData(journal), {
    staleTime: 'static',
    gcTime: 0,
    subscribed: true,
  });
}
