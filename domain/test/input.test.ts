import { describe, expect, it } from 'vitest';
import {
  barcodeSchema,
  getIdentityKeys,
  parsePercentInput,
  parseYenInput,
  timestampSchema,
} from '../src';

it.each([
  ['５５', 55],
  ['55%', 55],
  ['１５．５', 15.5],
  ['15,5', 15.5],
  [' 16度 ', 16],
  ['', null],
  ['abc', NaN],
  ['1e2', NaN],
  ['-5', NaN],
])('parses the percentage "%s" as %s', (input, expected) => {
  expect(parsePercentInput(input)).toBe(expected);
});

it.each([
  ['3300', 3300],
  ['￥3,300', 3300],
  ['３３００円', 3300],
  ['3.300', 3300],
  ['3300엔', 3300],
  ['', null],
  ['33.5', NaN],
])('parses the price "%s" as %s', (input, expected) => {
  expect(parseYenInput(input)).toBe(expected);
});

describe('barcodeSchema', () => {
  it('maps 12-digit and 13-digit UPC-A to the same code', () => {
    expect(barcodeSchema.parse('036000291452')).toBe(barcodeSchema.parse('0036000291452'));
  });

  it('accepts full-width digits and spaces', () => {
    expect(barcodeSchema.parse('２ 000000 000015')).toBe('2000000000015');
  });

  it('rejects a wrong check digit', () => {
    expect(barcodeSchema.safeParse('2000000000016').success).toBe(false);
  });
});

describe('timestampSchema', () => {
  it('normalizes an offset to UTC', () => {
    expect(timestampSchema.parse('2027-01-01T00:15:00+09:00')).toBe('2026-12-31T15:15:00.000Z');
  });

  it.each(['yesterday', '0000-01-01T00:00:00Z'])('rejects %s without throwing', (input) => {
    expect(timestampSchema.safeParse(input).success).toBe(false);
  });
});

it('gives the same identity to sake that differ only in spacing, width and legal form', () => {
  const facts = { grade: 'junmai', polishingRatio: 60 } as const;
  expect(getIdentityKeys({ ...facts, name: { ja: '黒龍　６０' }, brewery: '黒龍酒造㈱' })).toEqual(
    getIdentityKeys({ ...facts, name: { ja: '黒竜60' }, brewery: '黒龍酒造' }),
  );
});
