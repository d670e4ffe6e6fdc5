import type { SyncRecord } from '@kikicho/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/OverlayProvider';
import { useSession } from '@/context/services';
import { discardDraft, type Draft, listDrafts, saveDraft } from '@/services/store/drafts';
import { type EntryFilter, type EntryKind, findEntry, listEntries } from '@/services/store/entries';
import { deleteRecord, type RecordChanges, saveRecord } from '@/services/store/write-record';
import { useAction } from './useAction';
import { JOURNAL_TOPICS, useLocalQuery } from './useQueries';

/** Loads `pageSize` entries, and that many more on each `loadMore`. */
export function useEntries<Kind extends EntryKind>(
  kind: Kind,
  filter: EntryFilter = {},
  pageSize = 30,
) {
  const { owner } = useSession().journal;
  const [limit, setLimit] = useState(pageSize);
  const query = useLocalQuery(
    ['entries', kind, filter, limit],
    JOURNAL_TOPICS,
    (journal) => listEntries(journal, kind, { ...filter, limit: limit + 1 }),
    {
      // Keeps the list on screen while the next page or search loads.
      placeholderData: (previous, previousQuery) =>
        previousQuery?.queryKey[0] === owner ? previous : undefined,
    },
  );
  const hasMore = (query.data?.length ?? 0) > limit;
  return {
    query,
    entries: query.data?.slice(0, limit),
    loadMore: hasMore ? () => setLimit(limit + pageSize) : undefined,
  };
}

export function useEntry<Kind extends EntryKind>(kind: Kind, id: string) {
  return useLocalQuery(['entry', kind, id], JOURNAL_TOPICS, (journal) =>
    findEntry(journal, kind, id),
  );
}

export function useDrafts() {
  return useLocalQuery(['drafts'], ['drafts'], listDrafts).data ?? [];
}

export function useRecordUpdate() {
  const { journal } = useSession();
  const [updateRecord] = useAction((changes: RecordChanges) => saveRecord(journal, changes));
  return updateRecord;
}

/** `deleteItem` resolves to the function that restores the item. */
function useUndoableDelete<Item>(deleteItem: (item: Item) => Promise<() => Promise<unknown>>) {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlays();
  const [runUndo] = useAction((restoreItem: () => Promise<unknown>) => restoreItem());
  const [runDelete] = useAction(async (item: Item) => {
    const restoreItem = await deleteItem(item);
    showSnackbar({
      message: t('common.deleted'),
      action: { label: t('common.undo'), onPress: () => runUndo(restoreItem) },
    });
  });
  return runDelete;
}

export function useRecordDelete() {
  const { journal } = useSession();
  return useUndoableDelete((record: SyncRecord) => deleteRecord(journal, record));
}

export function useDraftDelete() {
  const { journal } = useSession();
  return useUndoableDelete(async (draft: Draft) => {
    await discardDraft(journal, draft.id);
    return () => saveDraft(journal, draft);
  });
}
