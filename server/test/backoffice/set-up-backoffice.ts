import { beforeEach, expect } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server';
import { signInCurator } from './curator-client';

/** Starts a server with a signed-in curator. Every test begins with an empty catalog. */
export async function setUpBackoffice() {
  const server = await setUpTestServer();
  const curator = await signInCurator(server);
  beforeEach(() =>
    server.pool.query(
      `DELETE FROM stock; DELETE FROM retired_stock; DELETE FROM shops; DELETE FROM bars;
       DELETE FROM reviews; DELETE FROM brands; DELETE FROM catalog_sake; DELETE FROM catalog_photos;
       UPDATE catalog_state SET revision = revision + 1`,
    ),
  );

  /** Submits the section's form for a new record, and returns the record's path and ID. */
  async function createRecord(section, fields) {
    const { status, text, location } = await curator.postForm(`/backoffice/${section}/new`, fields);
    expect(status, text).toBe(303);
    return { path: location, id: location.split('/').at(-1) };
  }

  const getCatalog = () => server.guest.getJson('/catalog?cursor=0');
  return { server, curator, createRecord, getCatalog };
}

export function getFieldError(html, fieldName) {
  return new RegExp(`id="${fieldName}-error">([^<]*)`).exec(html)?.[1].trim();
}
