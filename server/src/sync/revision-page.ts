const REVISIONS_PER_PAGE = 1000;

/**
 * Returns the range (`afterRevision`, `cursor`] that follows `clientCursor`. Reading it needs no
 * lock: revisions commit in order, and a row edited during the read moves to a later page.
 */
export function getRevisionPage(clientCursor: number, latestRevision: number) {
  // A cursor past the latest revision means that the database was restored from a backup.
  const afterRevision = clientCursor > latestRevision ? 0 : clientCursor;
  const cursor = Math.min(latestRevision, afterRevision + REVISIONS_PER_PAGE);
  return { afterRevision, cursor, hasMore: cursor < latestRevision };
}
