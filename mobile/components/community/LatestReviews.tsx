import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Section } from '@/components/ui/Section';
import { useReviews } from '@/hooks/useDiscovery';
import { useSakeNavigation } from '@/hooks/useSake';
import { ReviewCard } from './ReviewCard';

export function LatestReviews() {
  const { t } = useTranslation();
  const openSake = useSakeNavigation();
  const query = useReviews();
  if (!query.isSuccess) return <QueryFallback query={query} />;
  if (query.data.length === 0)
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t('community.emptyTitle')}
        message={t('community.emptyMessage')}
      />
    );
  return (
    <Section title={t('community.latest')}>
      {query.data.map((review) => (
        <ReviewCard key={review.id} review={review} onOpenSake={() => openSake(review.sake)} />
      ))}
    </Section>
  );
}
