import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import { setCuratorRole } from '../../src/auth/users';
import type { CsvEncoding } from '../../src/catalog/csv';
import type { SignInTarget } from '../support/api-client';

type FormFields = Record<string, string | File>;
type CsvContent = string | Uint8Array<ArrayBuffer>;
type ImportSection = 'sake' | 'brands';

function encodeForm(fields: FormFields): FormData | URLSearchParams {
  const entries = Object.entries(fields);
  if (entries.every(([, value]) => typeof value === 'string')) {
    return new URLSearchParams(fields as Record<string, string>);
  }
  const formData = new FormData();
  for (const [name, value] of entries) formData.append(name, value);
  return formData;
}

/** Sends requests as a browser on a back-office page would, but does not follow redirects. */
export function createBackofficeClient(baseUrl: string, headers: Record<string, string> = {}) {
  async function sendRequest(method: string, path: string, fields?: FormFields) {
    const response = await fetch(baseUrl + path, {
      method,
      body: fields && encodeForm(fields),
      headers: { origin: baseUrl, ...headers },
      redirect: 'manual',
    });
    const html = await response.text();
    const cookie = response.headers.get('set-cookie') ?? '';
    return {
      status: response.status,
      headers: response.headers,
      location: response.headers.get('location') ?? '',
      cookie,
      notice: decodeURIComponent(/kikicho_notice=([^;]*)/.exec(cookie)?.[1] ?? ''),
      html,
      text: html.replace(/(<[^>]*>|\s)+/g, ' '),
    };
  }

  const getPage = (path: string) => sendRequest('GET', path);
  const postForm = (path: string, fields: FormFields = {}) => sendRequest('POST', path, fields);

  /** Opens a record's form and returns a function that submits it. */
  async function openForm(path: string) {
    const version = /name="version" value="(\w*)"/.exec((await getPage(path)).html)?.[1] ?? '';
    return (fields: FormFields) => postForm(path, { ...fields, version });
  }

  /** The response's `location` is the preview's path. A POST to that path applies the import. */
  function uploadCsv(section: ImportSection, content: CsvContent, encoding: CsvEncoding = 'utf-8') {
    const file = new File([content], `${section}.csv`);
    return postForm(`/backoffice/${section}/import`, { file, encoding });
  }

  /** Uploads, previews and applies a file. Returns the notice with the counts, or throws. */
  async function importCsv(section: ImportSection, content: CsvContent, encoding?: CsvEncoding) {
    const upload = await uploadCsv(section, content, encoding);
    if (upload.status !== 303) throw new Error(`Upload was rejected: ${upload.text}`);
    await getPage(upload.location);
    const applied = await postForm(upload.location);
    if (applied.status !== 303) throw new Error(`Import was rejected: ${applied.text}`);
    return applied.notice;
  }

  return { headers, sendRequest, getPage, postForm, openForm, uploadCsv, importCsv };
}

/** Submits both sign-in forms and returns the response to the second. */
export async function submitSignIn(
  server: SignInTarget,
  email: string,
  headers?: Record<string, string>,
) {
  const guest = createBackofficeClient(server.url, headers);
  await guest.postForm('/backoffice/sign-in', { email });
  const code = (await server.getSignInCode(email)) ?? '';
  return guest.postForm('/backoffice/session', { email, code });
}

/** Grants `email` the curator role, signs in through the real routes and returns its client. */
export async function signInCurator(
  server: SignInTarget & { pool: pg.Pool },
  email = `${randomUUID()}@example.test`,
) {
  await setCuratorRole(server.pool, email, true);
  const { status, cookie } = await submitSignIn(server, email);
  if (status !== 303) throw new Error(`Sign-in of ${email} failed with status ${status}`);
  return { ...createBackofficeClient(server.url, { cookie: cookie.replace(/;.*/, '') }), email };
}
