import { expect, it } from 'vitest';
import en from '@/i18n/locales/en.json';
import ja from '@/i18n/locales/ja.json';
import ko from '@/i18n/locales/ko.json';

/** Replaces each message with its sorted placeholders. */
function extractPlaceholders(messages) {
  if (typeof messages === 'string') return messages.match(/{{\w+}}/g)?.sort() ?? [];
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

it.each(Object.entries({ ko, ja }))(
  '%s has the same keys and placeholders as en',
  (_locale, messages) => {
    expect(extractPlaceholders(messages)).toEqual(extractPlaceholders(en));
  },
);
