import { focusManager, onlineManager, QueryClient, type QueryFilters } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { ChangeTopic, LocalDatabase } from './store/database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: ChangeTopic[] };
  }
}

export function createQueryClient(database: LocalDatabase): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The default mode pauses offline, which would stall local reads and hide "Needs connection".
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
  database.subscribe((changedTopics) => {
    const filters: QueryFilters = {
      predicate: ({ meta }) => changedTopics.some((topic) => meta?.topics.includes(topic)),
    };
    // Invalidation alone would keep a first load that began before the change.
    void queryClient.cancelQueries(filters);
    void queryClient.invalidateQueries(filters);
  });
  return queryClient;
}

/** Refreshes queries and calls `onResume` when the app returns to the foreground or reconnects. */
export function subscribeToResume(onResume: () => void): () => void {
  let wasConnected = false;
  const subscriptions = [
    AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') onResume();
    }),
    addNetworkStateListener(({ isConnected = false }) => {
      // Android repeats this event for every change of signal strength.
      const hasReconnected = isConnected && !wasConnected;
      wasConnected = isConnected;
      onlineManager.setOnline(isConnected);
      if (hasReconnected) onResume();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
