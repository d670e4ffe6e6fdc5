import { describe, expect, it, vi } from 'vitest';
import { MAX_UPLOAD_BYTES } from '../../src/backoffice/http/form-body';
import { createSolidImage } from '../support/photos';
import { getFieldError, setUpBackoffice } from './set-up-backoffice';

const { server, curator, createRecord, getCatalog } = await setUpBackoffice();

const BARCODE = '4901234567894';
const SAKE = { name_ja: '獺祭 45', brewery: '旭酒造', grade: 'junmai', description_en: 'Fruity.' };
const BRAND = { name: '獺祭', brewery: '旭酒造', prefecture: 'Yamaguchi' };
const photoBytes = await createSolidImage().toBuffer();
const photo = new File([photoBytes], 'bottle.jpg');

const postNewSake = (fields) => curator.postForm('/backoffice/sake/new', fields);
const getPicks = async () => (await server.guest.getJson('/picks')).picks;

describe('sake', () => {
  it('is found by barcode once created', async () => {
    await createRecord('sake', {
      ...SAKE,
      barcodes: `036000291452\r\n${BARCODE}`,
      abv: '１５．５',
    });
    expect(await server.guest.getJson(`/sake?barcode=${BARCODE}`)).toMatchObject({
      name: { ja: '獺祭 45' },
      abv: 15.5,
    });
  });

  it('keeps its ID when edited', async () => {
    const { id, path } = await createRecord('sake', SAKE);
    const submitForm = await curator.openForm(path);
    await submitForm({ ...SAKE, name_en: 'Dassai 45' });
    expect((await getCatalog()).sake).toMatchObject([{ id, name: { en: 'Dassai 45' } }]);
  });

  it('leaves the picks when retired', async () => {
    const { path } = await createRecord('sake', { ...SAKE, photo });
    await curator.postForm(`${path}/retire`);
    expect(await getPicks()).toEqual([]);
  });

  it('returns unchanged when restored', async () => {
    const { path } = await createRecord('sake', { ...SAKE, photo });
    const [expectedSake] = await getPicks();
    await curator.postForm(`${path}/retire`);
    await curator.postForm(`${path}/restore`);
    expect(await getPicks()).toEqual([expectedSake]);
  });

  it.each(['not-an-id', '00000000-0000-4000-8000-000000000000'])(
    'answers 404 for ID %s',
    async (id) => {
      expect((await curator.getPage(`/backoffice/sake/${id}`)).status).toBe(404);
    },
  );
});

describe('invalid input', () => {
  it.each([
    ['name_ja', '', 'A name is required'],
    ['brewery', ' ', 'A value is required'],
    ['polishing_ratio', '120', 'from 1 to 100'],
    ['barcodes', '4901234567890', 'check digit'],
  ])('shows the reason at %s for %j', async (fieldName, value, expectedReason) => {
    const { html } = await postNewSake({ ...SAKE, [fieldName]: value });
    expect(getFieldError(html, fieldName)).toContain(expectedReason);
  });

  it('keeps what was typed', async () => {
    const { html } = await postNewSake({ ...SAKE, abv: 'strong', unpasteurized: 'yes' });
    expect(html).toMatch(
      /value="獺祭 45".*value="junmai" selected.*value="strong".*value="yes" checked.*>Fruity\.</s,
    );
  });

  it('counts a line break as one character', async () => {
    await createRecord('sake', { ...SAKE, description_en: `${'a'.repeat(998)}\r\nb` });
    expect((await getCatalog()).sake[0].description.en).toHaveLength(1000);
  });
});

describe('duplicates', () => {
  it('refuses the same sake in another spelling, and links to it', async () => {
    const { path } = await createRecord('sake', SAKE);
    const { html } = await postNewSake({ ...SAKE, name_ja: '獺祭４５', brewery: '旭酒造株式会社' });
    expect(html).toMatch(
      new RegExp(`The same sake .* already in the catalog.*href="${path}"`, 's'),
    );
  });

  it('says when the existing sake is retired', async () => {
    await curator.postForm(`${(await createRecord('sake', SAKE)).path}/retire`);
    expect((await postNewSake(SAKE)).text).toContain('獺祭 45, which is retired');
  });

  it("refuses another sake's barcode", async () => {
    await createRecord('sake', { ...SAKE, barcodes: BARCODE });
    const { html } = await postNewSake({ name_ja: '作', brewery: '清水', barcodes: BARCODE });
    expect(getFieldError(html, 'barcodes')).toBe(
      `Barcode ${BARCODE} is already in the catalog: 獺祭 45.`,
    );
  });

  it('refuses the same brand', async () => {
    await createRecord('brands', BRAND);
    const { text } = await curator.postForm('/backoffice/brands/new', BRAND);
    expect(text).toMatch(/The same brand .* already in the catalog/);
  });

  it('creates one sake from concurrent submissions', async () => {
    await Promise.all([postNewSake(SAKE), postNewSake(SAKE), postNewSake(SAKE)]);
    expect((await getCatalog()).sake).toHaveLength(1);
  });
});

describe('concurrent edits', () => {
  it('refuses a form opened before another save', async () => {
    const submitForm = await curator.openForm((await createRecord('sake', SAKE)).path);
    await submitForm({ ...SAKE, abv: '16' });
    expect((await submitForm({ ...SAKE, kana: 'だっさい' })).text).toContain('was changed after');
    expect((await getCatalog()).sake).toMatchObject([{ abv: 16, kana: null }]);
  });

  it('accepts the same submission twice', async () => {
    const submitForm = await curator.openForm((await createRecord('sake', SAKE)).path);
    await submitForm({ ...SAKE, abv: '16' });
    expect((await submitForm({ ...SAKE, abv: '16' })).notice).toBe('Saved 獺祭 45.');
  });
});

describe('photos', () => {
  it('makes a described sake eligible for picks', async () => {
    const { id, path } = await createRecord('sake', SAKE);
    const submitForm = await curator.openForm(path);
    expect(await getPicks()).toEqual([]);
    await submitForm({ ...SAKE, photo });
    expect(await getPicks()).toMatchObject([{ id }]);
  });

  it('keeps the photo when no file is chosen', async () => {
    const submitForm = await curator.openForm(
      (await createRecord('sake', { ...SAKE, photo })).path,
    );
    await submitForm({ ...SAKE, abv: '16', photo: new File([], '') });
    expect(await getPicks()).toMatchObject([{ abv: 16 }]);
  });

  it('stops serving a removed photo', async () => {
    const submitForm = await curator.openForm(
      (await createRecord('sake', { ...SAKE, photo })).path,
    );
    const [{ photoUrl }] = await getPicks();
    await submitForm({ ...SAKE, remove_photo: 'yes' });
    expect(await getPicks()).toEqual([]);
    expect((await server.guest.sendRequest('GET', photoUrl)).status).toBe(404);
  });

  it.each([
    ['an empty file', Buffer.alloc(0), 'not a complete JPEG'],
    ['a truncated image', photoBytes.subarray(0, 200), 'not a complete JPEG'],
    ['an oversized file', Buffer.alloc(MAX_UPLOAD_BYTES + 1), 'larger than 20 MB'],
  ])('refuses %s and keeps the other fields', async (_description, bytes, expectedReason) => {
    const { html } = await postNewSake({ photo: new File([bytes], 'bottle.jpg'), ...SAKE });
    expect(getFieldError(html, 'photo')).toContain(expectedReason);
    expect(html).toContain('value="獺祭 45"');
  });
});

describe('brands', () => {
  async function getReaderBrands() {
    const setCatalog = vi.spyOn(server.reader, 'setCatalog');
    await server.guest.scanLabel(photoBytes);
    return setCatalog.mock.lastCall[0].brands;
  }

  it('gives a new brand to the label reader without a restart', async () => {
    await createRecord('brands', { ...BRAND, aliases: 'DASSAI\r\nだっさい' });
    expect(await getReaderBrands()).toMatchObject([{ aliases: ['DASSAI', 'だっさい'] }]);
  });

  it('removes a retired brand from the label reader', async () => {
    await curator.postForm(`${(await createRecord('brands', BRAND)).path}/retire`);
    expect(await getReaderBrands()).toEqual([]);
  });
});
