/** A day on the Korean calendar, as `YYYY-MM-DD`. As a string it cannot shift between zones. */
export type Day = string;

/** Milliseconds since the epoch. Rules take the time as an argument and never read a clock. */
export type Instant = number;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Korea has no daylight saving, and Hermes has no dependable time zone data.
const KOREA_OFFSET = 9 * HOUR;

/** A date whose UTC fields read as a clock in Korea does. */
export function koreanClock(instant: Instant): Date {
  return new Date(instant + KOREA_OFFSET);
}

export function koreanDay(instant: Instant): Day {
  return koreanClock(instant).toISOString().slice(0, 10);
}

export function startOfDay(day: Day): Instant {
  return Date.parse(`${day}T00:00:00Z`) - KOREA_OFFSET;
}

export function endOfDay(day: Day): Instant {
  return startOfDay(day) + DAY;
}

export function addDays(day: Day, days: number): Day {
  return koreanDay(startOfDay(day) + days * DAY);
}

export function wholeYearsBetween(from: Day, to: Day): number {
  const years = Number(to.slice(0, 4)) - Number(from.slice(0, 4));
  return Math.max(0, to.slice(5) < from.slice(5) ? years - 1 : years);
}

/** Customer service answers on weekdays from 09:00 to 18:00. */
export function isServiceOpen(now: Instant): boolean {
  const clock = koreanClock(now);
  const isWeekday = clock.getUTCDay() >= 1 && clock.getUTCDay() <= 5;
  return isWeekday && clock.getUTCHours() >= 9 && clock.getUTCHours() < 18;
}
