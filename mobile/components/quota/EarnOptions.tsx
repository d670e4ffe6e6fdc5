import { canEarnScan, type Quota } from '@kikicho/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { useSession } from '@/context/services';
import { useEntries } from '@/hooks/useEntries';
import { EarnCapNotice } from './EarnHint';

/** Each option opens the latest record that can still earn a scan, or else a new one. */
export function EarnOptions({ quota, onNavigate }: { quota: Quota; onNavigate?: () => void }) {
  const { t } = useTranslation();
  const isGuest = useSession().status === 'guest';
  const tasting = useEntries('tasting').entries?.find(({ record }) => !record.rewardedTo)?.record;
  const bottle = useEntries('bottle').entries?.find(({ record }) => !record.rewardedTo)?.record;
  if (!canEarnScan(quota)) return <EarnCapNotice quota={quota} />;

  const reviewRoute = tasting ? `/tasting/edit?tastingId=${tasting.id}` : '/sake/new';
  const purchaseRoute = bottle ? `/bottle/edit?bottleId=${bottle.id}` : '/sake/new';

  function openRoute(route: string): void {
    onNavigate?.();
    router.push(route);
  }

  return (
    <MenuGroup title={t('quota.earnTitle')}>
      <MenuRow
        icon="chatbubble-ellipses-outline"
        label={t('quota.shareReview')}
        detail={t(isGuest ? 'tasting.shareNeedsSignIn' : 'quota.shareReviewDetail')}
        onPress={() => openRoute(isGuest ? '/sign-in' : reviewRoute)}
      />
      <MenuRow
        icon="receipt-outline"
        label={t('quota.logPurchase')}
        detail={t('quota.logPurchaseDetail')}
        onPress={() => openRoute(purchaseRoute)}
      />
    </MenuGroup>
  );
}
