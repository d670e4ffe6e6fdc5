import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BottleCard } from '@/components/cellar/BottleCard';
import { RatingLine } from '@/components/tasting/RatingLine';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PressableCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { layout } from '@/constants/layout';
import { useEntries } from '@/hooks/useEntries';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';

const PAGE_SIZE = 6;

export function SakeBottles({ sakeId }: { sakeId: string }) {
  const { t } = useTranslation();
  const { entries, loadMore } = useEntries('bottle', { sakeId }, PAGE_SIZE);
  if (!entries?.length) return null;
  return (
    <Section title={t('sake.yourBottles')}>
      {entries.map(({ record, sake }) => (
        <BottleCard key={record.id} bottle={record} sake={sake} />
      ))}
      {loadMore && <Button variant="plain" label={t('common.showMore')} onPress={loadMore} />}
    </Section>
  );
}

export function SakeTastings({ sakeId }: { sakeId: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { entries, loadMore } = useEntries('tasting', { sakeId }, PAGE_SIZE);
  if (!entries?.length) return null;
  return (
    <Section title={t('sake.yourTastings')}>
      {entries.map(({ record }) => (
        <PressableCard
          key={record.id}
          onPress={() => router.push(`/tasting/${record.id}`)}
          style={layout.tightColumn}
        >
          <RatingLine rating={record.rating} />
          <AppText variant="caption" color="muted">
            {joinDetails([formatDate(record.date), record.place])}
          </AppText>
          {record.notes !== '' && <AppText variant="secondary">{record.notes}</AppText>}
        </PressableCard>
      ))}
      {loadMore && <Button variant="plain" label={t('common.showMore')} onPress={loadMore} />}
    </Section>
  );
}
