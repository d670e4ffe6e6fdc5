import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftList } from '@/components/journal/DraftList';
import { EntryCard } from '@/components/journal/EntryCard';
import { EntryList } from '@/components/journal/EntryList';
import { SearchField } from '@/components/ui/SearchField';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import type { Entry } from '@/services/store/entries';
import { RatingLine } from './RatingLine';

const TastingCard = memo(function TastingCard({ entry }: { entry: Entry<'tasting'> }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id, date, place, rating } = entry.record;
  return (
    <EntryCard
      entry={entry}
      caption={joinDetails([formatDate(date), place])}
      actions={[
        {
          label: t('common.edit'),
          icon: 'pencil',
          onPress: () => router.push(`/tasting/edit?tastingId=${id}`),
        },
      ]}
      onPress={() => router.push(`/tasting/${id}`)}
    >
      <RatingLine rating={rating} />
    </EntryCard>
  );
});

export function HistoryList() {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');
  return (
    <EntryList
      kind="tasting"
      filter={{ searchQuery }}
      EntryComponent={TastingCard}
      emptyState={{
        icon: 'book-outline',
        title: t('history.emptyTitle'),
        message: t('history.emptyMessage'),
      }}
    >
      <SearchField value={searchQuery} onChange={setSearchQuery} />
      <DraftList />
    </EntryList>
  );
}
