import { MAX_PHOTO_BYTES } from '@kikicho/domain';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startLabelReader } from '../../src/label/start-label-reader';
import { drawLabel } from '../support/draw-label';
import { CATALOG, TODAY } from './fixtures';

const reader = await startLabelReader();
const frontPhoto = await drawLabel({ brand: '獺祭', grade: '純米大吟醸', lines: ['精米歩合 45%'] });
const readPhoto = (photo, side = 'front') => reader.readLabel({ photo, side, today: TODAY });
const createBlankImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'gray' } });

beforeEach(() => reader.setCatalog(CATALOG));
afterAll(() => reader.close());

describe('a drawn label', () => {
  it('is matched to its catalog sake', async () => {
    expect(await readPhoto(frontPhoto)).toMatchObject({
      outcome: 'read',
      reading: {
        brand: '獺祭',
        brewery: '旭酒造',
        grade: 'junmai_daiginjo',
        polishingRatio: 45,
        sakeId: 'dassai-45',
      },
    });
  });

  it.each(['vertical', 'horizontal'])(
    'is read with a %s brand outside the index',
    async (direction) => {
      const photo = await drawLabel({
        brand: '朝霧川',
        grade: '特別純米',
        lines: ['霧里酒造株式会社', '長野県松本市中央1-2'],
        direction,
      });
      expect(await readPhoto(photo)).toMatchObject({
        outcome: 'read',
        reading: { name: '朝霧川 特別純米', brewery: '霧里酒造', prefectureCode: 20 },
      });
    },
  );

  it('is read with a one-character brand', async () => {
    const { reading } = await readPhoto(await drawLabel({ brand: '作', grade: '純米吟醸' }));
    expect(reading.name).toBe('作 純米吟醸');
  });

  it('gives every detail from the back', async () => {
    const photo = await drawLabel({
      lines: [
        '純米吟醸 生酒',
        '精米歩合 55%',
        'アルコール分 15.5度',
        '日本酒度 +3',
        '製造年月 2026.11',
      ],
    });
    expect((await readPhoto(photo, 'back')).reading).toMatchObject({
      grade: 'junmai_ginjo',
      polishingRatio: 55,
      abv: 15.5,
      bottlingDate: '2026-11-01',
      unpasteurized: true,
    });
  });

  it('is unreadable with only a grade', async () => {
    expect(await readPhoto(await drawLabel({ grade: '純米吟醸' }))).toMatchObject({
      outcome: 'unreadable',
      reading: { grade: 'junmai_ginjo', candidates: [] },
    });
  });

  it('is not sake when it names another drink', async () => {
    expect((await readPhoto(await drawLabel({ brand: '八海山', grade: '本格焼酎' }))).outcome).toBe(
      'not_sake',
    );
  });

  it('is matched against the latest catalog, of 20,000 sake', async () => {
    const others = Array.from({ length: 19_999 }, (_, index) => ({
      ...CATALOG.sake[0],
      id: `other-${index}`,
      brewery: `蔵${index}`,
    }));
    reader.setCatalog({ ...CATALOG, sake: [...others, { ...CATALOG.sake[0], id: 'replacement' }] });
    expect((await readPhoto(frontPhoto)).reading.sakeId).toBe('replacement');
  });
});

describe('image formats', () => {
  it.each([
    [3, 180],
    [6, 270],
    [8, 90],
  ])('EXIF orientation %i reads the same as 1', async (orientation, angle) => {
    const photo = await sharp(frontPhoto).rotate(angle).withMetadata({ orientation }).toBuffer();
    expect((await readPhoto(photo)).reading.sakeId).toBe('dassai-45');
  });

  it('an upside-down photo without EXIF orientation is read', async () => {
    const upright = await drawLabel({ brand: '八海山', lines: ['原材料名 米、米こうじ'] });
    const { reading } = await readPhoto(await sharp(upright).rotate(180).toBuffer());
    expect(reading.brand).toBe('八海山');
  });

  it.each([
    ['a 16-bit PNG with alpha', (image) => image.ensureAlpha().toColourspace('rgb16').png()],
    ['a greyscale JPEG', (image) => image.toColourspace('b-w')],
    ['a CMYK JPEG', (image) => image.toColourspace('cmyk')],
    ['a WebP', (image) => image.webp()],
  ])('%s is read', async (_, convertImage) => {
    const photo = await convertImage(sharp(frontPhoto)).toBuffer();
    expect((await readPhoto(photo)).reading.brand).toBe('獺祭');
  });

  it.each([
    [1, 1],
    [5000, 1],
    [640, 480],
  ])('a blank %i×%i image is unreadable', async (width, height) => {
    const photo = await createBlankImage(width, height).jpeg().toBuffer();
    expect(await readPhoto(photo)).toMatchObject({
      outcome: 'unreadable',
      reading: { candidates: [] },
    });
  });

  it.each([
    ['empty', () => Buffer.alloc(0), 'bad_image'],
    ['text', () => Buffer.from('not an image'), 'bad_image'],
    ['truncated', () => frontPhoto.subarray(0, frontPhoto.length / 2), 'bad_image'],
    [
      'an SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'bad_image',
    ],
    ['over the byte limit', () => Buffer.alloc(MAX_PHOTO_BYTES + 1), 'too_large'],
    ['30,000 pixels square', () => setJpegSide(frontPhoto, 30_000), 'too_large'],
  ])('a photo that is %s is rejected', async (_, createPhoto, code) => {
    await expect(readPhoto(createPhoto())).rejects.toMatchObject({ code });
  });
});

function setJpegSide(jpeg, side) {
  const copy = Buffer.from(jpeg);
  const frameHeaderOffset = copy.indexOf('ffc0', 0, 'hex');
  copy.writeUInt16BE(side, frameHeaderOffset + 5);
  copy.writeUInt16BE(side, frameHeaderOffset + 7);
  return copy;
}
