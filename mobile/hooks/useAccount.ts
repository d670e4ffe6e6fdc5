import type { Locale } from '@kikicho/domain';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useSession } from '@/context/services';
import {
  type DeviceSettings,
  readDeviceSetting,
  saveDeviceSettings,
} from '@/services/store/settings';
import { countUnsyncedRecords } from '@/services/sync/pending-records';
import { useAction } from './useAction';
import { useLocalQuery } from './useQueries';

/** Undefined while loading, null if never set. */
export function useDeviceSetting<Key extends keyof DeviceSettings>(key: Key) {
  const { database } = useServices();
  return useQuery({
    queryKey: ['deviceSetting', key],
    queryFn: async () => (await readDeviceSetting(database, key)) ?? null,
    meta: { topics: ['settings'] },
    staleTime: Infinity,
  }).data;
}

export function useLanguageChange() {
  const { i18n } = useTranslation();
  const { database, account } = useServices();
  const { status } = useSession();
  const [changeLanguage] = useAction(async (locale: Locale) => {
    await i18n.changeLanguage(locale);
    await saveDeviceSettings(database, { locale });
    // The device setting decides the language, so this must also work offline.
    if (status === 'signed_in') account.updateAccount({ locale }).catch(() => undefined);
  });
  return changeLanguage;
}

export function useBackupStatus() {
  const { sync } = useServices();
  const { data: counts, isStale } = useLocalQuery(
    ['unsyncedCounts'],
    ['records'],
    countUnsyncedRecords,
  );
  const syncStatus = useSyncExternalStore(sync.subscribe, sync.getStatus);
  return counts && { ...counts, isSyncing: isStale || syncStatus === 'running' };
}

export function useOnboardingCompletion() {
  const { database } = useServices();
  const [completeOnboarding] = useAction(() => saveDeviceSettings(database, { isOnboarded: true }));
  return completeOnboarding;
}
