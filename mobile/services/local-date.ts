/** Returns the calendar date of `instant` in the device's time zone, as YYYY-MM-DD. */
export function getLocalDate(instant = new Date()): string {
  const localMs = instant.getTime() - instant.getTimezoneOffset() * 60_000;
  return new Date(localMs).toISOString().slice(0, 10);
}

/** Returns local noon, which exists on every date: a daylight saving change can skip midnight. */
export function parseLocalDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}
