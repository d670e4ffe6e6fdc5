import { createContext, useSyncExternalStore } from 'react';
import type { AppServices } from '@/services/app-services';
import type { Session } from '@/services/session/session-store';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext);
}

export function useSession(): Session {
  const { subscribe, getSession } = useServices().sessionStore;
  return useSyncExternalStore(subscribe, getSession);
}
