import {
  catalog,
  DAY,
  groupDigits,
  HOUR,
  itemSizes,
  koreanClock,
  MINUTE,
  services,
  startOfDay,
  type CatalogId,
  type Day,
  type Distance,
  type ExtraCharge,
  type Instant,
  type ItemSize,
  type Language,
  type NewAddress,
  type NewRequest,
  type Service,
  type Trucks,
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
  /** The day with its time slot. */
  slot: (move: Pick<NewRequest, 'moveDate' | 'timeSlot'>) => string;
  /** With the home's size, where it was given. */
  moveType: (move: Pick<NewRequest, 'moveType' | 'homeSizePyeong'>) => string;
  /** The floor, the elevator and, where it is known, parking. */
  access: (address: Pick<NewAddress, 'floor' | 'hasElevator' | 'truckAccess'>) => string;
  /** A range where a pin is not exact. */
  distance: (distance: Distance) => string;
  region: (region: NamedRegion) => string;
  /** From one district to the other. */
  route: (move: Record<'origin' | 'destination', NamedRegion>) => string;
  item: (catalogId: CatalogId) => string;
  size: (size: ItemSize) => string;
  services: (included: readonly Service[]) => string;
  homeSize: (pyeong: number) => string;
  /** Here and below, null reads "Not stated", never "none". */
  crew: (count: number | null) => string;
  trucks: (trucks: Trucks | null) => string;
  extraCharge: (charge: ExtraCharge) => string;
  extraCharges: (charges: readonly ExtraCharge[] | null) => string;
};

function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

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

  const won: Formats['won'] = (amount) => t('format.won', { amount: groupDigits(amount) });
  const day: Formats['day'] = (when) => t('format.day', partsOf(startOfDay(when)));

  const homeSize: Formats['homeSize'] = (size) => t('format.pyeong', { size });

  function region(named: NamedRegion): string {
    const [ko, en] =
      'name' in named ? [named.name, named.nameEn] : [named.regionName, named.regionNameEn];
    return { ko, en }[language];
  }

  function kilometres({ distanceKm, approx, distanceRangeKm }: Distance): string {
    if (distanceRangeKm)
      return t('format.kmRange', { low: distanceRangeKm[0], high: distanceRangeKm[1] });
    const km = Math.max(0.1, Number(distanceKm.toFixed(1)));
    return t(approx ? 'format.approxKm' : 'format.km', { km });
  }

  function extraCharge({ kind, priceKrw }: ExtraCharge): string {
    const name = t(`terms.extraCharge.${kind}`);
    // The word joiner keeps the sign on the amount's line.
    return priceKrw ? `${name} +\u2060${won(priceKrw)}` : t('format.unpriced', { name });
  }

  return {
    language,
    floor,
    won,
    day,
    homeSize,
    extraCharge,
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
    slot: ({ moveDate, timeSlot }) => dotted(day(moveDate), t(`terms.timeSlot.${timeSlot}`)),
    moveType: ({ moveType, homeSizePyeong: size }) =>
      dotted(t(`terms.moveType.${moveType}`), size ? homeSize(size) : false),
    access: ({ floor: level, hasElevator, truckAccess }) =>
      dotted(
        floor(level),
        t(hasElevator ? 'format.elevator' : 'format.noElevator'),
        (truckAccess === 'yes' || truckAccess === 'no') && t(`terms.truckAccess.${truckAccess}`),
      ),
    distance: (distance) =>
      dotted(kilometres(distance), distance.crossesSea && t('format.byFerry')),
    region,
    route: ({ origin, destination }) => `${region(origin)} → ${region(destination)}`,
    item: (catalogId) => catalog[catalogId][language],
    size: (size) => itemSizes[size][language],
    services: (included) =>
      services
        .filter((service) => included.includes(service))
        .map((service) => t(`terms.service.${service}`))
        .join(', ') || t('format.transportOnly'),
    crew: (count) => (count ? t('format.crew', { count }) : t('format.notStated')),
    trucks: (trucks) =>
      !trucks
        ? t('format.notStated')
        : t('format.trucks', { type: t(`terms.vehicleType.${trucks.type}`), number: trucks.count }),
    extraCharges: (charges) =>
      charges
        ? charges.map(extraCharge).join(', ') || t('format.noExtraCharges')
        : t('format.notStated'),
  };
}
