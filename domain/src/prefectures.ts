import type { Locale } from './locale';

export interface Prefecture {
  /** JIS X 0401 code, 1 to 47. */
  code: number;
  name: Record<Locale, string>;
}

export const PREFECTURES: readonly Prefecture[] = [
  { code: 1, name: { en: 'Hokkaido', ko: '홋카이도', ja: '北海道' } },
  { code: 2, name: { en: 'Aomori', ko: '아오모리현', ja: '青森県' } },
  { code: 3, name: { en: 'Iwate', ko: '이와테현', ja: '岩手県' } },
  { code: 4, name: { en: 'Miyagi', ko: '미야기현', ja: '宮城県' } },
  { code: 5, name: { en: 'Akita', ko: '아키타현', ja: '秋田県' } },
  { code: 6, name: { en: 'Yamagata', ko: '야마가타현', ja: '山形県' } },
  { code: 7, name: { en: 'Fukushima', ko: '후쿠시마현', ja: '福島県' } },
  { code: 8, name: { en: 'Ibaraki', ko: '이바라키현', ja: '茨城県' } },
  { code: 9, name: { en: 'Tochigi', ko: '도치기현', ja: '栃木県' } },
  { code: 10, name: { en: 'Gunma', ko: '군마현', ja: '群馬県' } },
  { code: 11, name: { en: 'Saitama', ko: '사이타마현', ja: '埼玉県' } },
  { code: 12, name: { en: 'Chiba', ko: '지바현', ja: '千葉県' } },
  { code: 13, name: { en: 'Tokyo', ko: '도쿄도', ja: '東京都' } },
  { code: 14, name: { en: 'Kanagawa', ko: '가나가와현', ja: '神奈川県' } },
  { code: 15, name: { en: 'Niigata', ko: '니가타현', ja: '新潟県' } },
  { code: 16, name: { en: 'Toyama', ko: '도야마현', ja: '富山県' } },
  { code: 17, name: { en: 'Ishikawa', ko: '이시카와현', ja: '石川県' } },
  { code: 18, name: { en: 'Fukui', ko: '후쿠이현', ja: '福井県' } },
  { code: 19, name: { en: 'Yamanashi', ko: '야마나시현', ja: '山梨県' } },
  { code: 20, name: { en: 'Nagano', ko: '나가노현', ja: '長野県' } },
  { code: 21, name: { en: 'Gifu', ko: '기후현', ja: '岐阜県' } },
  { code: 22, name: { en: 'Shizuoka', ko: '시즈오카현', ja: '静岡県' } },
  { code: 23, name: { en: 'Aichi', ko: '아이치현', ja: '愛知県' } },
  { code: 24, name: { en: 'Mie', ko: '미에현', ja: '三重県' } },
  { code: 25, name: { en: 'Shiga', ko: '시가현', ja: '滋賀県' } },
  { code: 26, name: { en: 'Kyoto', ko: '교토부', ja: '京都府' } },
  { code: 27, name: { en: 'Osaka', ko: '오사카부', ja: '大阪府' } },
  { code: 28, name: { en: 'Hyogo', ko: '효고현', ja: '兵庫県' } },
  { code: 29, name: { en: 'Nara', ko: '나라현', ja: '奈良県' } },
  { code: 30, name: { en: 'Wakayama', ko: '와카야마현', ja: '和歌山県' } },
  { code: 31, name: { en: 'Tottori', ko: '돗토리현', ja: '鳥取県' } },
  { code: 32, name: { en: 'Shimane', ko: '시마네현', ja: '島根県' } },
  { code: 33, name: { en: 'Okayama', ko: '오카야마현', ja: '岡山県' } },
  { code: 34, name: { en: 'Hiroshima', ko: '히로시마현', ja: '広島県' } },
  { code: 35, name: { en: 'Yamaguchi', ko: '야마구치현', ja: '山口県' } },
  { code: 36, name: { en: 'Tokushima', ko: '도쿠시마현', ja: '徳島県' } },
  { code: 37, name: { en: 'Kagawa', ko: '가가와현', ja: '香川県' } },
  { code: 38, name: { en: 'Ehime', ko: '에히메현', ja: '愛媛県' } },
  { code: 39, name: { en: 'Kochi', ko: '고치현', ja: '高知県' } },
  { code: 40, name: { en: 'Fukuoka', ko: '후쿠오카현', ja: '福岡県' } },
  { code: 41, name: { en: 'Saga', ko: '사가현', ja: '佐賀県' } },
  { code: 42, name: { en: 'Nagasaki', ko: '나가사키현', ja: '長崎県' } },
  { code: 43, name: { en: 'Kumamoto', ko: '구마모토현', ja: '熊本県' } },
  { code: 44, name: { en: 'Oita', ko: '오이타현', ja: '大分県' } },
  { code: 45, name: { en: 'Miyazaki', ko: '미야자키현', ja: '宮崎県' } },
  { code: 46, name: { en: 'Kagoshima', ko: '가고시마현', ja: '鹿児島県' } },
  { code: 47, name: { en: 'Okinawa', ko: '오키나와현', ja: '沖縄県' } },
];

export function getPrefectureName(code: number, locale: Locale): string {
  const prefecture = PREFECTURES[code - 1];
  if (!prefecture) throw new RangeError(`Prefecture code must be 1 to 47, received ${code}`);
  return prefecture.name[locale];
}
