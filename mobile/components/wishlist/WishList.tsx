import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EntryCard } from '@/components/journal/EntryCard';
import { EntryList } from '@/components/journal/EntryList';
import { Badge } from '@/components/ui/Badge';
import type { Entry } from '@/services/store/entries';

function WishCard({ entry }: { entry: Entry<'wish'> }) {
  const { t } = useTranslation();
  const { id, sakeId, reason, note } = entry.record;
  return (
    <EntryCard
      entry={entry}
      caption={note}
      actions={[
        {
          label: t('common.edit'),
          icon: 'pencil',
          onPress: () => router.push(`/wish/edit?wishId=${id}`),
        },
        {
          label: t('wishlist.moveToCellar'),
          icon: 'file-tray-stacked-outline',
          onPress: () => router.push(`/bottle/edit?sakeId=${sakeId}&wishId=${id}`),
        },
      ]}
      onPress={() => router.push(`/sake/${sakeId}`)}
    >
      <Badge
        label={t(`wishlist.reasons.${reason}`)}
        color={reason === 'curious' ? 'accent' : 'success'}
      />
    </EntryCard>
  );
}

export function WishList() {
  const { t } = useTranslation();
  return (
    <EntryList
      kind="wish"
      EntryComponent={WishCard}
      emptyState={{
        icon: 'bookmark-outline',
        title: t('wishlist.emptyTitle'),
        message: t('wishlist.emptyMessage'),
      }}
    />
  );
}
