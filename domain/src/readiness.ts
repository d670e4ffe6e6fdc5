import { z } from 'zod';
import { countFullMonths } from './calendar';
import { calendarDateSchema, createRequiredTextSchema } from './fields';
import { type Grade, gradeSchema } from './grades';
import { localeSchema } from './locale';
import { READINESS_REASONS } from './readiness-reasons';

export const readinessRequestSchema = z.object({
  grade: gradeSchema,
  bottlingDate: calendarDateSchema,
  today: calendarDateSchema,
  opened: z.boolean(),
  unpasteurized: z.boolean().default(false),
  locale: localeSchema.default('en'),
});
export type ReadinessRequest = z.infer<typeof readinessRequestSchema>;

export const readinessSchema = z.object({
  verdict: z.enum(['ready', 'wait', 'past_peak', 'unknown']),
  chill: z.enum(['chill', 'room', 'either']),
  reason: createRequiredTextSchema(600),
  source: z.enum(['estimate', 'model']),
});
export type Readiness = z.infer<typeof readinessSchema>;

interface DrinkingWindow {
  unopenedMonths: number;
  openedDays: number;
  chill: Readiness['chill'];
}

const UNPASTEURIZED_WINDOW: DrinkingWindow = { unopenedMonths: 3, openedDays: 7, chill: 'chill' };
const GINJO_WINDOW: DrinkingWindow = { unopenedMonths: 10, openedDays: 7, chill: 'chill' };
const JUNMAI_WINDOW: DrinkingWindow = { unopenedMonths: 10, openedDays: 14, chill: 'either' };
const HONJOZO_WINDOW: DrinkingWindow = { unopenedMonths: 12, openedDays: 21, chill: 'room' };

const WINDOW_BY_GRADE: Record<Grade, DrinkingWindow> = {
  junmai_daiginjo: GINJO_WINDOW,
  daiginjo: GINJO_WINDOW,
  junmai_ginjo: GINJO_WINDOW,
  ginjo: GINJO_WINDOW,
  tokubetsu_junmai: JUNMAI_WINDOW,
  junmai: JUNMAI_WINDOW,
  honjozo: HONJOZO_WINDOW,
  futsu: HONJOZO_WINDOW,
  other: JUNMAI_WINDOW,
};

export function requiresChilling(request: ReadinessRequest): boolean {
  return request.opened || request.unpasteurized;
}

/** Never returns `wait`: breweries release sake ready to drink, whatever its grade. */
export function estimateReadiness(request: ReadinessRequest): Readiness {
  const window = request.unpasteurized ? UNPASTEURIZED_WINDOW : WINDOW_BY_GRADE[request.grade];
  const reasons = READINESS_REASONS[request.locale];
  const chill = requiresChilling(request) ? 'chill' : window.chill;
  if (request.bottlingDate > request.today) {
    return { verdict: 'unknown', chill, reason: reasons.futureDate, source: 'estimate' };
  }

  const ageMonths = countFullMonths(request.bottlingDate, request.today);
  const isPastPeak = ageMonths >= window.unopenedMonths;
  const sentences = [
    reasons.describeAge(ageMonths),
    (isPastPeak ? reasons.describePastPeak : reasons.describeReady)(window.unopenedMonths),
    ...(request.opened ? [reasons.describeOpened(window.openedDays)] : []),
  ];
  return {
    verdict: isPastPeak ? 'past_peak' : 'ready',
    chill,
    reason: sentences.join(reasons.sentenceSeparator),
    source: 'estimate',
  };
}
