import { describe, expect, it } from 'vitest';
import {
  buildSakeForm,
  collectFieldErrors,
  EMPTY_LABEL_READING,
  fillFormFromReading,
  parseSakeForm,
} from '../src';

const catalogForm = buildSakeForm({
  source: 'catalog',
  name: { en: 'Zaku', ja: '作' },
  brewery: '清水清三郎商店',
  abv: 15,
});
const parseForm = (changes, form = catalogForm) =>
  parseSakeForm({ ...form, ...changes }, '2026-06-15');

it.each([
  [{ typedName: ' ' }, { name: 'required' }],
  [{ brewery: '' }, { brewery: 'required' }],
  [{ polishingRatio: '0' }, { polishingRatio: 'invalid_polishing_ratio' }],
  [{ polishingRatio: 'half' }, { polishingRatio: 'invalid_polishing_ratio' }],
  [{ abv: '25.1' }, { abv: 'invalid_abv' }],
  [{ bottlingDate: '2026-06-16' }, { bottlingDate: 'future_date' }],
])('reports %o as %o', (changes, expected) => {
  expect(collectFieldErrors(parseForm(changes).error)).toEqual(expected);
});

describe('editing a prefilled name', () => {
  it('appends a word to every translation', () => {
    expect(parseForm({ typedName: 'Zaku Z' }).data.facts.name).toEqual({
      en: 'Zaku Z',
      ja: '作 Z',
    });
  });

  it('drops the translations when it becomes another name', () => {
    expect(parseForm({ typedName: '作田' }).data.facts.name).toEqual({ ja: '作田' });
  });
});

describe('a catalog sake', () => {
  it('is overridden when the user changes a fact', () => {
    expect(parseForm({ abv: '16' }).data.overridesCatalog).toBe(true);
  });

  it('is not overridden when only the label differs', () => {
    const scannedForm = fillFormFromReading(catalogForm, {
      ...EMPTY_LABEL_READING,
      name: '作',
      brewery: '清水清三郎商店',
      abv: 16,
    });
    expect(parseForm({}, scannedForm).data.overridesCatalog).toBe(false);
  });
});
