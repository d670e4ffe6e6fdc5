import { z } from 'zod';

export const LOCALES = ['en', 'ko', 'ja'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

export type LocalizedText = Partial<Record<Locale, string>>;

/** Falls back from `locale` to Japanese, then to any non-empty translation. */
export function resolveTextLocale(text: LocalizedText, locale: Locale): Locale {
  return [locale, 'ja' as const, ...LOCALES].find((candidate) => text[candidate]) ?? locale;
}

export function localizeText(text: LocalizedText, locale: Locale): string {
  return text[resolveTextLocale(text, locale)] ?? '';
}

const HANGUL_PATTERN = /[\u1100-\u11ff\u3130-\u318f\uac00-\ud7af]/;
const JAPANESE_PATTERN = /[\u3005\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9f]/;

/** Classifies `text` by script. Hangul takes precedence, since Korean text can quote kanji. */
export function detectTextLocale(text: string): Locale {
  if (HANGUL_PATTERN.test(text)) return 'ko';
  return JAPANESE_PATTERN.test(text) ? 'ja' : 'en';
}
