import { describe, expect, it } from 'vitest';
import { extractBoxes } from '../../src/label/ocr/extract-boxes';
import { decodeGlyphs } from '../../src/label/ocr/decode-glyphs';
import { rereadUprightDigits } from '../../src/label/ocr/upright-digits';
import { buildLine } from './fixtures';

describe('extractBoxes', () => {
  const SIZE = 100;
  const extractShape = (isText) =>
    extractBoxes(
      Float32Array.from({ length: SIZE ** 2 }, (_, index) =>
        Number(isText(index % SIZE, Math.floor(index / SIZE))),
      ),
      SIZE,
    );

  it('reads a tall region downwards', () => {
    const [box] = extractShape((x, y) => x >= 40 && x < 50 && y >= 10 && y < 90);
    expect(box).toMatchObject({
      x: expect.closeTo(45),
      y: expect.closeTo(50),
      angle: expect.closeTo(Math.PI / 2),
    });
  });

  it('follows a diagonal sash', () => {
    const [box] = extractShape((x, y) => Math.abs(x - y) < 5 && x + y > 30 && x + y < 170);
    expect(box.angle).toBeCloseTo(Math.PI / 4, 1);
  });

  it('measures the bend of a curved line', () => {
    const [box] = extractShape(
      (x, y) => Math.abs(x - 50) <= 40 && Math.abs(y - 50 - 8 * ((x - 50) / 40) ** 2) < 2,
    );
    expect(box.bend).toBeCloseTo(8, 0);
  });

  it('keeps regions at opposite edges apart', () => {
    expect(extractShape((x) => x < 5 || x >= 95)).toHaveLength(2);
  });
});

describe('decodeGlyphs', () => {
  // Each frame holds the probabilities of blank, 5, 龍 and 竜.
  const decodeFrames = (...frames) =>
    decodeGlyphs(Float32Array.from(frames.flat()), ['', '5', '龍', '竜']);
  const BLANK = [1, 0, 0, 0];
  const FIVE = [0, 1, 0, 0];

  it('merges repeated frames unless a blank separates them', () => {
    expect(decodeFrames(FIVE, FIVE, BLANK, FIVE).map(({ text }) => text)).toEqual(['5', '5']);
  });

  it('adds up the old and modern forms of a kanji', () => {
    expect(decodeFrames([0, 0, 0.75, 0.25])).toMatchObject([{ text: '龍', confidence: 1 }]);
  });
});

describe('rereadUprightDigits', () => {
  async function rereadColumn(turnedText, uprightText) {
    const { glyphs, box } = buildLine(turnedText, { isVertical: true });
    const result = await rereadUprightDigits(
      glyphs,
      box,
      async () => buildLine(uprightText).glyphs,
    );
    return result.map(({ text }) => text).join('');
  }

  it('restores two digits that share a cell', async () => {
    expect(await rereadColumn('精米歩合5%', '55')).toBe('精米歩合55%');
  });

  it('keeps digits that have a cell each', async () => {
    expect(await rereadColumn('精米歩合60%', '8')).toBe('精米歩合60%');
  });
});
