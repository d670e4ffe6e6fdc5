import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackupStatus } from '@/components/account/BackupStatus';
import { useAddSakeSheet } from '@/components/sake/AddSakeSheet';
import { CardList } from '@/components/ui/CardList';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { layout } from '@/constants/layout';
import { useEntries } from '@/hooks/useEntries';
import type { Entry, EntryFilter, EntryKind } from '@/services/store/entries';

interface EntryListProps<Kind extends EntryKind> {
  kind: Kind;
  filter?: EntryFilter;
  EntryComponent: ComponentType<{ entry: Entry<Kind> }>;
  /** Shown when the list is empty with no filter. */
  emptyState: EmptyStateProps;
  /** Controls above the list. */
  children?: ReactNode;
}

export function EntryList<Kind extends EntryKind>({
  kind,
  filter = {},
  EntryComponent,
  emptyState,
  children,
}: EntryListProps<Kind>) {
  const { t } = useTranslation();
  const openAddSakeSheet = useAddSakeSheet();
  const { query, entries, loadMore } = useEntries(kind, filter);

  function renderEmptyList() {
    if (!entries) return <QueryFallback query={query} />;
    if (filter.searchQuery || filter.status)
      return (
        <EmptyState
          icon="search-outline"
          title={t('common.noMatchTitle')}
          message={t('common.noMatchMessage')}
        />
      );
    return (
      <EmptyState {...emptyState} action={{ label: t('add.title'), onPress: openAddSakeSheet }} />
    );
  }

  return (
    <CardList
      data={entries}
      keyExtractor={(entry) => entry.record.id}
      renderItem={({ item }) => <EntryComponent entry={item} />}
      onEndReached={loadMore}
      ListHeaderComponent={
        <View style={layout.column}>
          <BackupStatus />
          {children}
        </View>
      }
      ListEmptyComponent={renderEmptyList()}
    />
  );
}
