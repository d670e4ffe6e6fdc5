import { canEarnScan, getNextMonthStart, type Quota } from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import { useQuota } from '@/hooks/useQuota';

export function EarnCapNotice({ quota }: { quota: Quota }) {
  const { t } = useTranslation();
  const date = useFormatters().formatDate(getNextMonthStart(quota.month));
  return <Notice icon="calendar-outline">{t('quota.capReached', { date })}</Notice>;
}

/** Promises a scan with `children`, unless this month's earning cap has been reached. */
export function EarnHint({ children }: { children: string }) {
  const quota = useQuota();
  if (!quota) return null;
  return canEarnScan(quota) ? (
    <Notice icon="gift-outline" color="success">
      {children}
    </Notice>
  ) : (
    <EarnCapNotice quota={quota} />
  );
}
