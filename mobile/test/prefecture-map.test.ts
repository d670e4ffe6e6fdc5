import { expect, it } from 'vitest';
import { findPrefectureAt } from '@/components/profile/prefecture-hit-test';

it.each([
  ['central Hokkaido', { x: 285, y: 55 }, 1],
  ['Amami Oshima, in Kagoshima', { x: 22, y: 427 }, 46],
  ['the sea beside Okinawa', { x: 300, y: 378 }, 47],
  ['the open sea', { x: 60, y: 100 }, undefined],
])('resolves a tap on %s', (_name, point, expectedCode) => {
  expect(findPrefectureAt(point)).toBe(expectedCode);
});
