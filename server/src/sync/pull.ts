import type { SyncResponse } from '@kikicho/domain';
import { getUserRevision } from '../auth/users';
import type { Queryable } from '../database/query';
import { findChangedRecords } from './record-tables';
import { getRevisionPage } from './revision-page';

export async function pullRecords(
  database: Queryable,
  userId: string,
  clientCursor: number,
): Promise<Pick<SyncResponse, 'records' | 'cursor' | 'hasMore'>> {
  const { afterRevision, cursor, hasMore } = getRevisionPage(
    clientCursor,
    await getUserRevision(database, userId),
  );
  const records =
    cursor > afterRevision ? await findChangedRecords(database, userId, afterRevision, cursor) : [];
  return { records, cursor, hasMore };
}
