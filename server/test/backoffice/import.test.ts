import { once } from 'node:events';
import { request } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { MAX_UPLOAD_BYTES } from '../../src/backoffice/http/form-body';
import { buildServer } from '../../src/build-server';
import { createBackofficeClient, signInCurator } from './curator-client';
import { getFieldError, setUpBackoffice } from './set-up-backoffice';

const { server, curator, createRecord, getCatalog } = await setUpBackoffice();

const SAKE_CSV = 'name_en,brewery,abv\nDassai,旭酒造,16\nZaku,清水清三郎商店,15';
const BRAND_CSV = 'name,brewery,prefecture\n獺祭,旭酒造,山口\n作,清水清三郎商店,Mie';
// 久保田,朝日酒造 in Shift_JIS.
const SHIFT_JIS_CSV = Buffer.concat([
  Buffer.from('name_ja,brewery\r\n'),
  Buffer.from('8b7695db93632c92a993fa8ef091a2', 'hex'),
]);

const uploadSake = async (content) => (await curator.uploadCsv('sake', content)).location;
const previewSake = async (content) => (await curator.getPage(await uploadSake(content))).text;

describe('preview', () => {
  it('shows the counts, names and changes', async () => {
    await curator.importCsv('sake', SAKE_CSV);
    expect(await previewSake(`${SAKE_CSV.replace('16', '17')}\nJikon,木屋正酒造,`)).toMatch(
      /New 1 Changed 1 Unchanged 1 .* 2 Dassai 旭酒造 Changed abv 16 → 17 3 Zaku .* Unchanged 4 Jikon .* New/,
    );
  });

  it('writes nothing', async () => {
    await previewSake(SAKE_CSV);
    expect((await getCatalog()).sake).toEqual([]);
  });

  it('names the row, column and cause of an error', async () => {
    expect(await previewSake('name_en,brewery,barcodes\nA,X,\nB,X,4.90123E+12')).toContain(
      '3 barcodes The spreadsheet turned this barcode into the number',
    );
  });

  it('names a wrong encoding as the cause', async () => {
    expect(await previewSake(SHIFT_JIS_CSV)).toContain('not in the UTF-8 encoding');
  });

  it('names ignored columns', async () => {
    expect(await previewSake('name_en,brewery,Price\nA,X,1200')).toContain('are ignored: Price.');
  });

  it('is not shown to another curator', async () => {
    const otherCurator = await signInCurator(server);
    expect((await otherCurator.getPage(await uploadSake(SAKE_CSV))).status).toBe(404);
  });
});

describe('apply', () => {
  it.each([
    ['sake', SAKE_CSV],
    ['brands', BRAND_CSV],
  ])('changes nothing when a file of %s is imported again', async (section, csv) => {
    expect(await curator.importCsv(section, csv)).toContain('2 new, 0 changed, 0 unchanged');
    const expectedCatalog = await getCatalog();
    expect(await curator.importCsv(section, csv)).toContain('0 new, 0 changed, 2 unchanged');
    expect(await getCatalog()).toEqual(expectedCatalog);
  });

  it('creates no duplicates when submitted twice at once', async () => {
    const path = await uploadSake(SAKE_CSV);
    await Promise.all([curator.postForm(path), curator.postForm(path)]);
    expect((await getCatalog()).sake).toHaveLength(2);
  });

  it('writes no row when one row is invalid', async () => {
    const { status } = await curator.postForm(await uploadSake(`${SAKE_CSV}\nJikon,木屋正酒造,99`));
    expect(status).toBe(422);
    expect((await getCatalog()).sake).toEqual([]);
  });

  it('detects a conflict that arose after the preview', async () => {
    const path = await uploadSake('name_en,brewery,barcodes\nA,X,\nB,X,4901234567894');
    await curator.getPage(path);
    await createRecord('sake', { name_en: 'C', brewery: 'X', barcodes: '4901234567894' });
    expect((await curator.postForm(path)).text).toContain('already in the catalog: C');
    expect((await getCatalog()).sake).toHaveLength(1);
  });

  it('reads Shift_JIS when chosen', async () => {
    await curator.importCsv('sake', SHIFT_JIS_CSV, 'shift_jis');
    expect((await getCatalog()).sake).toMatchObject([{ name: { ja: '久保田' } }]);
  });

  it('stores formulas, SQL and emoji as text, and drops NUL', async () => {
    await curator.importCsv('sake', "name_en,brewery\n=SUM(A1) 🍶,'; --%\0");
    expect((await getCatalog()).sake).toMatchObject([
      { name: { en: '=SUM(A1) 🍶' }, brewery: "'; --%" },
    ]);
  });

  it('runs on a server other than the one that received the file', async () => {
    const { pool, clock, mailer, reader } = server;
    const otherApp = await buildServer({ pool, clock, mailer, reader }, { logLevel: 'silent' });
    onTestFinished(() => otherApp.close());
    const otherUrl = await otherApp.listen({ host: '127.0.0.1', port: 0 });
    await createBackofficeClient(otherUrl, curator.headers).postForm(await uploadSake(SAKE_CSV));
    expect((await getCatalog()).sake).toHaveLength(2);
  });

  it('asks for the file again once the upload has expired', async () => {
    const path = await uploadSake(SAKE_CSV);
    await server.pool.query('UPDATE import_files SET expires_at = $1', [server.clock.now()]);
    expect(getFieldError((await curator.postForm(path)).html, 'file')).toContain('expired');
  });
});

describe('upload', () => {
  it.each([
    ['sake', '獺祭,,,,旭酒造'],
    ['brands', '獺祭,,,,,旭酒造,,35'],
  ])('accepts the filled %s template', async (section, row) => {
    const { html: template } = await curator.getPage(`/backoffice/${section}/import/template`);
    expect(await curator.importCsv(section, template + row)).toContain('1 new');
  });

  it('refuses a file one byte over 20 MB', async () => {
    const { html } = await curator.uploadCsv('sake', Buffer.alloc(MAX_UPLOAD_BYTES + 1));
    expect(getFieldError(html, 'file')).toContain('larger than 20 MB');
  });

  it('refuses a much larger file before its body is sent', async () => {
    const upload = request(`${server.url}/backoffice/sake/import`, {
      method: 'POST',
      headers: {
        ...curator.headers,
        origin: server.url,
        'content-type': 'multipart/form-data; boundary=boundary',
        'content-length': 10 * MAX_UPLOAD_BYTES,
      },
    });
    onTestFinished(() => upload.destroy());
    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    expect(getFieldError(await readText(response), 'file')).toContain('larger than 20 MB');
  });
});
