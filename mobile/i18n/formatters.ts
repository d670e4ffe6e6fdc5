import {
  getPrefectureName,
  type Grade,
  GRADE_NAMES,
  type Locale,
  type LocalizedText,
  localizeText,
  PREFECTURES,
  type SakeFacts,
} from '@kikicho/domain';
import { getLocalDate } from '@/services/local-date';

export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function createFormatters(locale: Locale) {
  // YYYY-MM-DD parses as UTC midnight, so formatting in UTC gives the same day in every time zone.
  const dateFormat = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const formatDate = (date: string) => dateFormat.format(new Date(date));
  const formatText = (text: LocalizedText) => localizeText(text, locale);
  const formatPrefecture = (code: number) => getPrefectureName(code, locale);

  return {
    locale,
    formatDate,
    formatText,
    formatPrefecture,
    prefectureOptions: PREFECTURES.map(({ code, name }) => ({ value: code, label: name[locale] })),
    formatTimestamp: (timestamp: string) => formatDate(getLocalDate(new Date(timestamp))),
    formatGrade: (grade: Grade) => GRADE_NAMES[grade][locale],
    formatNumber: (value: number) => numberFormat.format(value),
    formatYen: (price: number) => `¥${numberFormat.format(price)}`,
    formatDistance: (km: number) => `${numberFormat.format(km < 10 ? km : Math.round(km))} km`,
    /** The Japanese name, unless `formatText` already returns it. */
    formatOriginalName: (name: LocalizedText) =>
      formatText(name) === name.ja ? undefined : name.ja,
    formatOrigin: ({
      brewery,
      prefectureCode,
    }: { brewery: string | null } & Pick<SakeFacts, 'prefectureCode'>) =>
      joinDetails([brewery, prefectureCode !== null && formatPrefecture(prefectureCode)]),
  };
}

export const FORMATTERS = {
  en: createFormatters('en'),
  ko: createFormatters('ko'),
  ja: createFormatters('ja'),
};
