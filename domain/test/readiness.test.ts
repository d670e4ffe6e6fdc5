import { expect, it } from 'vitest';
import { estimateReadiness } from '../src';

const bottle = {
  grade: 'junmai',
  bottlingDate: '2026-01-15',
  today: '2026-02-15',
  opened: false,
  unpasteurized: false,
  locale: 'en',
};

it.each([
  [{ grade: 'ginjo', today: '2026-11-14' }, 'ready'],
  [{ grade: 'ginjo', today: '2026-11-15' }, 'past_peak'],
  [{ grade: 'honjozo', today: '2026-11-15' }, 'ready'],
  [{ unpasteurized: true, today: '2026-04-15' }, 'past_peak'],
  [{ today: '2026-01-14' }, 'unknown'],
])('gives %o the verdict %s', (changes, expected) => {
  expect(estimateReadiness({ ...bottle, ...changes }).verdict).toBe(expected);
});

it.each([
  [{}, 'either'],
  [{ grade: 'futsu' }, 'room'],
  [{ grade: 'futsu', opened: true }, 'chill'],
  [{ grade: 'futsu', unpasteurized: true }, 'chill'],
])('gives %o the chill advice %s', (changes, expected) => {
  expect(estimateReadiness({ ...bottle, ...changes }).chill).toBe(expected);
});

it('gives the reason in the requested language', () => {
  expect(estimateReadiness({ ...bottle, locale: 'ja' }).reason).toBe(
    '製造から1か月です。このタイプは約10か月までが飲み頃です。',
  );
});
