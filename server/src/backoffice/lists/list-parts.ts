import { getPrefectureName } from '@kikicho/domain';
import type { Badge, ListColumn, ListDefinition, ListFilter } from './list-definition';

export const RETIRED_BADGE: Badge = { label: 'Retired', tone: 'muted' };

export const PREFECTURE_COLUMN: ListColumn<{ prefectureCode: number | null }> = {
  heading: 'Prefecture',
  buildCell: ({ prefectureCode }) => ({
    text: prefectureCode === null ? '' : getPrefectureName(prefectureCode, 'en'),
  }),
};

export function joinDetails(details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns the Active and Retired filters, with `extraFilters` between them. */
export function buildStatusFilters(
  emptyMessage: string,
  extraFilters: ListFilter[] = [],
): ListDefinition<unknown>['filters'] {
  return [
    { key: 'active', label: 'Active', condition: 'NOT retired', emptyMessage },
    ...extraFilters,
    {
      key: 'retired',
      label: 'Retired',
      condition: 'retired',
      emptyMessage: 'A record that you retire is kept here, and can be restored.',
    },
  ];
}
