import { GRADE_NAMES, isEligibleForPicks, type Sake } from '@kikicho/domain';
import { CATALOG_SAKE_COLUMNS } from '../../catalog/queries';
import type { Badge, ListDefinition } from '../lists/list-definition';
import { buildStatusFilters, PREFECTURE_COLUMN, RETIRED_BADGE } from '../lists/list-parts';
import { buildUrl } from '../urls';
import { describePolishing, getSakeName, getSecondarySakeName } from './sake-text';

/** Sorts by the name that `getSakeName` shows. */
export const SAKE_ORDER = `lower(coalesce(
  catalog_sake.name->>'en', catalog_sake.name->>'ja', catalog_sake.name->>'ko'
)), catalog_sake.id`;

export function getSakeBadges(sake: Sake): Badge[] {
  if (sake.retired) return [RETIRED_BADGE];
  if (isEligibleForPicks(sake)) return [{ label: 'Eligible for picks', tone: 'success' }];
  const badges: Badge[] = [];
  if (sake.photoUrl === null) badges.push({ label: 'No photo', tone: 'caution' });
  if (!Object.values(sake.description).some(Boolean)) {
    badges.push({ label: 'No description', tone: 'caution' });
  }
  return badges;
}

export const SAKE_LIST: ListDefinition<Sake> = {
  section: 'sake',
  path: '/sake',
  title: 'Sake',
  summary: 'A sake is eligible for picks and the daily pick once it has a photo and a description.',
  searchHint: 'Name, brewery or barcode',
  links: [
    { label: 'Import CSV', url: buildUrl('/sake/import') },
    { label: 'New sake', url: buildUrl('/sake/new') },
  ],
  source: {
    select: CATALOG_SAKE_COLUMNS,
    from: 'catalog_sake',
    orderBy: SAKE_ORDER,
    searchTextColumn: 'search_text',
    plainTextColumns: ["array_to_string(barcodes, ' ')"],
    prefectureColumn: 'prefecture_code',
  },
  filters: buildStatusFilters('Add a sake, or import a CSV file.', [
    {
      key: 'no-photo',
      label: 'No photo',
      condition: 'NOT retired AND photo_id IS NULL',
      emptyMessage: 'Every active sake has a photo.',
    },
    {
      key: 'no-description',
      label: 'No description',
      condition: `NOT retired AND NOT jsonb_path_exists(description, '$.* ? (@ != "")')`,
      emptyMessage: 'Every active sake has a description.',
    },
    {
      key: 'no-barcode',
      label: 'No barcode',
      condition: "NOT retired AND barcodes = '{}'",
      emptyMessage: 'Every active sake has a barcode.',
    },
  ]),
  columns: [
    {
      heading: 'Name',
      style: 'name',
      buildCell: (sake) => ({
        text: getSakeName(sake),
        detail: getSecondarySakeName(sake),
        path: `/sake/${sake.id}`,
        photoUrl: sake.photoUrl,
      }),
    },
    { heading: 'Brewery', buildCell: (sake) => ({ text: sake.brewery }) },
    PREFECTURE_COLUMN,
    {
      heading: 'Grade',
      buildCell: (sake) => ({ text: GRADE_NAMES[sake.grade].en, detail: describePolishing(sake) }),
    },
    { heading: 'Status', buildCell: (sake) => ({ badges: getSakeBadges(sake) }) },
  ],
};
