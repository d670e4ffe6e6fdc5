import {
  buildUserSake,
  calculateQuota,
  getJapanMonth,
  type Quota,
  type Sake,
  type SyncRecord,
  type User,
} from '@kikicho/domain';
import { requireUser } from '@kikicho/server/auth/authentication';
import type { Mailer } from '@kikicho/server/auth/mailer';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import type { Fixtures } from '../fixtures/build-fixtures';

export interface Account {
  user: User;
  records: Map<string, SyncRecord>;
  /** The ID of each changed record, in order. A sync cursor is an index into it. */
  changeLog: string[];
  photos: Map<string, Buffer>;
  scanIds: Set<string>;
  rewardedRecordIds: Set<string>;
  /** When each tasting was first shared, by ID. */
  shareTimestamps: Map<string, string>;
}

export type InMemoryPlugin = FastifyPluginAsyncZod<{
  state: ReturnType<typeof createState>;
  mailer: Mailer;
}>;

/** Counts since the server started: there is no monthly reset. */
export function getQuota(account: Account): Quota {
  return calculateQuota(
    getJapanMonth(new Date()),
    account.scanIds.size,
    account.rewardedRecordIds.size,
  );
}

export function createState(fixtures: Fixtures) {
  const accountsByEmail = new Map<string, Account>();
  const catalog = fixtures.sake.map((sake): Sake => ({
    ...sake,
    source: 'catalog',
    photoUrl: `/catalog/photos/${sake.id}`,
  }));

  function findOrCreateAccount(email: string, displayName = ''): Account {
    const account = accountsByEmail.get(email) ?? {
      user: {
        id: randomUUID(),
        authSubject: randomUUID(),
        email,
        displayName,
        locale: 'en',
        createdAt: new Date().toISOString(),
      },
      records: new Map(),
      changeLog: [],
      photos: new Map(),
      scanIds: new Set(),
      rewardedRecordIds: new Set(),
      shareTimestamps: new Map(),
    };
    accountsByEmail.set(email, account);
    return account;
  }

  function listTastings(account: Account) {
    return [...account.records.values()].flatMap((tasting) => {
      if (tasting.kind !== 'tasting' || tasting.deleted) return [];
      const ownSake = account.records.get(tasting.sakeId);
      const sake =
        ownSake?.kind === 'sake'
          ? buildUserSake(ownSake)
          : catalog.find(({ id }) => id === tasting.sakeId);
      return sake ? { tasting, sake } : [];
    });
  }

  for (const { email, displayName, tasting, sharedAt } of fixtures.reviews) {
    const account = findOrCreateAccount(email, displayName);
    account.shareTimestamps.set(tasting.id, sharedAt.toISOString());
    account.records.set(tasting.id, tasting);
    account.changeLog.push(tasting.id);
  }

  return {
    fixtures,
    catalog,
    accountsByEmail,
    findOrCreateAccount,
    listTastings,
    usersByToken: new Map<string, User>(),
    requireAccount: (request: FastifyRequest) => findOrCreateAccount(requireUser(request).email),
  };
}
