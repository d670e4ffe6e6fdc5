import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  title: string;
  /** Null data means that the item does not exist. */
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Renders the screen from `children` once its data has loaded. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  const { t } = useTranslation();
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      {query.data === null ? (
        <EmptyState
          icon="search-outline"
          title={t('errors.not_found.title')}
          message={t('errors.not_found.message')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
