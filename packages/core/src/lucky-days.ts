// Has an entry point of its own, so that the lunar tables load only with the calendar.
import KoreanLunarCalendar from 'korean-lunar-calendar';
import type { Day } from './calendar';

/** 손 없는 날: lunar days that end in 9 or 0. Many move then for luck, so prices rise. */
export function isLuckyDay(day: Day): boolean {
  const [year = 0, month = 0, date = 0] = day.split('-').map(Number);
  const calendar = new KoreanLunarCalendar();
  if (!calendar.setSolarDate(year, month, date)) return false;
  return [9, 0].includes(calendar.getLunarCalendar().day % 10);
}
