import { z } from 'zod';
import type { Locale } from './locale';

export const GRADES = [
  'junmai_daiginjo',
  'daiginjo',
  'junmai_ginjo',
  'ginjo',
  'tokubetsu_junmai',
  'junmai',
  'honjozo',
  'futsu',
  'other',
] as const;
export const gradeSchema = z.enum(GRADES);
export type Grade = z.infer<typeof gradeSchema>;

export const GRADE_NAMES: Record<Grade, Record<Locale, string>> = {
  junmai_daiginjo: { en: 'Junmai Daiginjo', ko: '준마이 다이긴조', ja: '純米大吟醸' },
  daiginjo: { en: 'Daiginjo', ko: '다이긴조', ja: '大吟醸' },
  junmai_ginjo: { en: 'Junmai Ginjo', ko: '준마이 긴조', ja: '純米吟醸' },
  ginjo: { en: 'Ginjo', ko: '긴조', ja: '吟醸' },
  tokubetsu_junmai: { en: 'Tokubetsu Junmai', ko: '도쿠베쓰 준마이', ja: '特別純米' },
  junmai: { en: 'Junmai', ko: '준마이', ja: '純米' },
  honjozo: { en: 'Honjozo', ko: '혼조조', ja: '本醸造' },
  futsu: { en: 'Futsushu', ko: '후쓰슈', ja: '普通酒' },
  other: { en: 'Other', ko: '기타', ja: 'その他' },
};
