import { expect, it } from 'vitest';
import { calculateQuota, getJapanMonth, getNextMonthStart, splitRemainingScans } from '../src';

it('starts a new month at 15:00 UTC', () => {
  expect(getJapanMonth(new Date('2027-01-31T14:59:59.999Z'))).toBe('2027-01');
  expect(getJapanMonth(new Date('2027-01-31T15:00:00.000Z'))).toBe('2027-02');
});

it.each([
  ['2027-01', '2027-02-01'],
  ['2028-02', '2028-03-01'],
  ['2027-12', '2028-01-01'],
])('resets %s on %s', (month, expected) => {
  expect(getNextMonthStart(month)).toBe(expected);
});

it('caps earned scans at 10', () => {
  expect(calculateQuota('2027-01', 4, 13)).toMatchObject({ earned: 10, remaining: 16 });
});

it('spends free scans before earned scans', () => {
  expect(splitRemainingScans(calculateQuota('2027-01', 3, 2))).toEqual({ free: 7, earned: 2 });
  expect(splitRemainingScans(calculateQuota('2027-01', 11, 2))).toEqual({ free: 0, earned: 1 });
});
