import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getLocalDate } from '@/services/local-date';

const CHECK_INTERVAL_MS = 30_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The device's date as YYYY-MM-DD. It updates after midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getLocalDate);
}
