import type { Locale } from './locale';

interface ReadinessReasons {
  sentenceSeparator: string;
  futureDate: string;
  describeAge: (months: number) => string;
  describeReady: (windowMonths: number) => string;
  describePastPeak: (windowMonths: number) => string;
  describeOpened: (windowDays: number) => string;
}

export const READINESS_REASONS: Record<Locale, ReadinessReasons> = {
  en: {
    sentenceSeparator: ' ',
    futureDate: 'The bottling date is in the future.',
    describeAge: (months) =>
      months === 0
        ? 'Bottled less than a month ago.'
        : `Bottled ${months} ${months === 1 ? 'month' : 'months'} ago.`,
    describeReady: (months) => `This style is at its best for about ${months} months.`,
    describePastPeak: (months) =>
      `This style is best within ${months} months, so its flavour may have changed. It is still fine to drink.`,
    describeOpened: (days) => `Once open, finish it within about ${days} days.`,
  },
  ko: {
    sentenceSeparator: ' ',
    futureDate: '병입일이 미래 날짜예요.',
    describeAge: (months) =>
      months === 0 ? '병입한 지 한 달이 안 됐어요.' : `병입한 지 ${months}개월 됐어요.`,
    describeReady: (months) => `이런 사케는 약 ${months}개월까지 가장 맛있어요.`,
    describePastPeak: (months) =>
      `권장 기간인 ${months}개월이 지나 풍미가 달라졌을 수 있지만 마셔도 괜찮아요.`,
    describeOpened: (days) => `개봉 후에는 ${days}일 안에 드시는 게 좋아요.`,
  },
  ja: {
    sentenceSeparator: '',
    futureDate: '製造年月が未来の日付です。',
    describeAge: (months) =>
      months === 0 ? '製造から1か月未満です。' : `製造から${months}か月です。`,
    describeReady: (months) => `このタイプは約${months}か月までが飲み頃です。`,
    describePastPeak: (months) =>
      `目安の${months}か月を過ぎ、風味が変わっているかもしれませんが、お飲みいただけます。`,
    describeOpened: (days) => `開栓後は${days}日ほどで飲み切るのがおすすめです。`,
  },
};
