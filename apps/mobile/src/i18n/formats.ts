import {
  catalog,
  DAY,
  HOUR,
  koreanClock,
  MINUTE,
  startOfDay,
  type CatalogId,
  type Day,
  type Distance,
  type Instant,
  type Language,
} from '@moving-quotes/core';
import type { TFunction } from 'i18next';

type NamedRegion = { regionName: string; regionNameEn: string } | { name: string; nameEn: string };

/** Dates and times are Korean time, whatever the device's zone. */
export type Formats = {
  language: Language;
  won: (amount: number) => string;
  /** With its weekday, for a day that is near. */
  day: (day: Day) => string;
  /** With its year, from a day or an ISO instant. */
  date: (when: string) => string;
  /** With its year, unless that is the current one. */
  dateTime: (when: string | Instant) => string;
  /** Hours and minutes up to three days, so that a 48-hour window reads in hours. */
  duration: (milliseconds: number) => string;
  floor: (floor: number) => string;
  access: (address: { floor: number; hasElevator: boolean }) => string;
  distance: (distance: Distance) => string;
  region: (region: NamedRegion) => string;
  item: (catalogId: CatalogId) => string;
};

export function formatsFor(language: Language, t: TFunction, clockOffset: number): Formats {
  const weekdays = t('format.weekdays').split(' ');
  const months = t('format.months').split(' ');

  function partsOf(instant: Instant): {
    year: number;
    month: string;
    day: number;
    weekday: string;
    time: string;
  } {
    const clock = koreanClock(instant);
    return {
      year: clock.getUTCFullYear(),
      month: months[clock.getUTCMonth()] ?? '',
      day: clock.getUTCDate(),
      weekday: weekdays[clock.getUTCDay()] ?? '',
      time: clock.toISOString().slice(11, 16),
    };
  }

  function floor(level: number): string {
    return level < 0 ? `B${-level}` : t('format.floor', { level });
  }

  return {
    language,
    floor,
    won: (amount) => t('format.won', { amount: amount.toLocaleString('en-US') }),
    day: (day) => t('format.day', partsOf(startOfDay(day))),
    // A bare day parses as 09:00 in Korea, so it stays the same day.
    date: (when) => t('format.date', partsOf(Date.parse(when))),
    dateTime(when): string {
      const parts = partsOf(new Date(when).getTime());
      return t(
        parts.year === partsOf(Date.now() + clockOffset).year
          ? 'format.dateTime'
          : 'format.dateTimeWithYear',
        parts,
      );
    },
    duration(milliseconds): string {
      const span = Math.max(0, milliseconds);
      if (span >= 3 * DAY) return t('format.days', { count: Math.floor(span / DAY) });
      const hours = Math.floor(span / HOUR);
      const minutes = Math.floor((span % HOUR) / MINUTE);
      if (hours > 0)
        return t(minutes > 0 ? 'format.hoursAndMinutes' : 'format.hours', { hours, minutes });
      return minutes > 0 ? t('format.minutes', { minutes }) : t('format.underAMinute');
    },
    access: (address) =>
      `${floor(address.floor)} · ${t(address.hasElevator ? 'format.elevator' : 'format.noElevator')}`,
    distance({ distanceKm, approx }): string {
      if (distanceKm === 0) return t('format.sameDistrict');
      const km = Math.max(0.1, Number(distanceKm.toFixed(1)));
      return t(approx ? 'format.approxKm' : 'format.km', { km });
    },
    region(region): string {
      const [ko, en] =
        'name' in region ? [region.name, region.nameEn] : [region.regionName, region.regionNameEn];
      return { ko, en }[language];
    },
    item: (catalogId) => catalog[catalogId][language],
  };
}
