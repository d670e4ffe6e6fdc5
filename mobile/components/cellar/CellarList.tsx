import { BOTTLE_STATUSES, type BottleStatus } from '@kikicho/domain';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryCard } from '@/components/journal/EntryCard';
import { EntryList } from '@/components/journal/EntryList';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRecordUpdate } from '@/hooks/useEntries';
import { useFormatters } from '@/hooks/useFormatters';
import type { Entry } from '@/services/store/entries';
import { StatusBadge, useBottleActions } from './BottleCard';

const NEXT_STATUS: Record<BottleStatus, BottleStatus> = {
  unopened: 'opened',
  opened: 'finished',
  finished: 'unopened',
};

const CellarCard = memo(function CellarCard({ entry }: { entry: Entry<'bottle'> }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const updateRecord = useRecordUpdate();
  const { id, sakeId, status, bottlingDate } = entry.record;
  const nextStatus = NEXT_STATUS[status];
  const bottleActions = useBottleActions(entry.record);
  return (
    <EntryCard
      entry={entry}
      caption={bottlingDate && t('cellar.bottledOn', { date: formatDate(bottlingDate) })}
      actions={[
        ...bottleActions,
        {
          label: t(`cellar.markAs.${nextStatus}`),
          icon: 'swap-horizontal',
          onPress: () => updateRecord({ kind: 'bottle', id, status: nextStatus }),
        },
      ]}
      onPress={() => router.push(`/sake/${sakeId}`)}
    >
      <StatusBadge status={status} />
    </EntryCard>
  );
});

export function CellarList() {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');
  const [status, setStatus] = useState<BottleStatus>();
  const statusOptions = [undefined, ...BOTTLE_STATUSES].map((value) => ({
    value,
    label: t(`cellar.statuses.${value ?? 'all'}`),
  }));
  return (
    <EntryList
      kind="bottle"
      filter={{ searchQuery, status }}
      EntryComponent={CellarCard}
      emptyState={{
        icon: 'file-tray-stacked-outline',
        title: t('cellar.emptyTitle'),
        message: t('cellar.emptyMessage'),
      }}
    >
      <SearchField value={searchQuery} onChange={setSearchQuery} />
      <SegmentedControl
        isSubtle
        label={t('cellar.status')}
        options={statusOptions}
        value={status}
        onChange={setStatus}
      />
    </EntryList>
  );
}
