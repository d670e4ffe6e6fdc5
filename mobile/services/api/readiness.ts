import {
  type Bottle,
  ENDPOINTS,
  type Locale,
  type Readiness,
  type SakeFacts,
} from '@kikicho/domain';
import { queryBodies, replaceRows } from '../store/database';
import type { Journal } from '../store/journal';
import type { ApiClient } from './api-client';

export interface CachedReadiness extends Readiness {
  /** The serialized bottle inputs. */
  bottleKey: string;
  computedOn: string;
  locale: Locale;
}

interface ReadinessInputs {
  bottle: Bottle;
  sake: SakeFacts;
  today: string;
  locale: Locale;
}

/** Returns null for "unknown": no bottling date, or no server and no verdict for this bottle state. */
export async function loadReadiness(
  { database, owner }: Journal,
  api: ApiClient,
  { bottle, sake, today, locale }: ReadinessInputs,
): Promise<CachedReadiness | null> {
  const { bottlingDate } = bottle;
  if (!bottlingDate) return null;

  const bottleInputs = {
    bottlingDate,
    grade: sake.grade,
    unpasteurized: sake.unpasteurized,
    opened: bottle.status !== 'unopened',
  };
  const bottleKey = JSON.stringify(bottleInputs);
  const [stored] = await queryBodies<CachedReadiness>(
    database,
    'SELECT body FROM readiness WHERE bottle_id = ?',
    [bottle.id],
  );
  const cached = stored?.bottleKey === bottleKey ? stored : null;
  if (cached?.computedOn === today && cached.locale === locale) return cached;

  const response = await api
    .sendRequest(ENDPOINTS.getReadiness, { body: { ...bottleInputs, today, locale } })
    .catch(() => null);
  if (!response) return cached;
  const readiness = { ...response, bottleKey, computedOn: today, locale };
  await replaceRows(database, 'readiness', [{ bottle_id: bottle.id, owner, body: readiness }]);
  return readiness;
}
