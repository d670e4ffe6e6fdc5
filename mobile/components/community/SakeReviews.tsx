import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Section } from '@/components/ui/Section';
import { useReviews } from '@/hooks/useDiscovery';
import { ReviewCard } from './ReviewCard';

export function SakeReviews({ sakeId }: { sakeId: string }) {
  const { t } = useTranslation();
  const query = useReviews(sakeId);
  return (
    <Section title={t('community.reviews')}>
      {query.data?.map((review) => <ReviewCard key={review.id} review={review} />) ?? (
        <QueryFallback query={query} />
      )}
      {query.data?.length === 0 && (
        <AppText variant="secondary" color="muted">
          {t('community.emptyTitle')}
        </AppText>
      )}
    </Section>
  );
}
