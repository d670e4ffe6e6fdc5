import { canEarnScan, type Quota } from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/OverlayProvider';
import { playSuccessHaptic } from '@/services/device/haptics';
import { loadQuota } from '@/services/store/quota';
import { useLocalQuery } from './useQueries';

// The month can change with no write to the store.
const MONTH_CHECK_INTERVAL_MS = 30_000;

export function useQuota(): Quota | undefined {
  return useLocalQuery(['quota'], ['records', 'settings'], loadQuota, {
    staleTime: MONTH_CHECK_INTERVAL_MS,
    refetchInterval: MONTH_CHECK_INTERVAL_MS,
    // Stays current behind other screens, so an outdated count never flashes.
    subscribed: true,
  }).data;
}

/** Returns a function that confirms a save, and names the scan that it earned, if any. */
export function useSaveConfirmation() {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlays();
  const quotaBeforeSave = useQuota();
  return (message: string, { isRewarded } = { isRewarded: false }) => {
    const hasEarnedScan = isRewarded && quotaBeforeSave && canEarnScan(quotaBeforeSave);
    playSuccessHaptic();
    showSnackbar({ message: hasEarnedScan ? `${message}\n${t('quota.earnedOne')}` : message });
  };
}
