const MS_PER_DAY = 86_400_000;
// Japan has no daylight saving time.
const JAPAN_UTC_OFFSET_MS = 9 * 3_600_000;

/** Returns the number of days from 1970-01-01 to `date` (YYYY-MM-DD). */
export function getEpochDay(date: string): number {
  return Date.parse(`${date}T00:00:00Z`) / MS_PER_DAY;
}

export function addDays(date: string, dayCount: number): string {
  return new Date((getEpochDay(date) + dayCount) * MS_PER_DAY).toISOString().slice(0, 10);
}

export function getJapanDate(instant: Date): string {
  return new Date(instant.getTime() + JAPAN_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function getJapanMonth(instant: Date): string {
  return getJapanDate(instant).slice(0, 7);
}

/** Returns the first day of the month after `month` (YYYY-MM). */
export function getNextMonthStart(month: string): string {
  return `${addDays(`${month}-01`, 31).slice(0, 7)}-01`;
}

/** Returns the number of complete calendar months from `startDate` to `endDate`. */
export function countFullMonths(startDate: string, endDate: string): number {
  const getMonthIndex = (date: string) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  const isLastMonthPartial = endDate.slice(8) < startDate.slice(8);
  return getMonthIndex(endDate) - getMonthIndex(startDate) - (isLastMonthPartial ? 1 : 0);
}
