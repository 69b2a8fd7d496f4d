import type { Place } from '@moving-quotes/core';

import { readStop } from '@/hooks/wizard/moveBody';
import { blankStop, moveDraftSchema, type Stop } from '@/hooks/wizard/moveDraft';

import { isPinned, withFix, withPlace, withTap } from './stopChanges';

const gangnam = { region: '11680', regionName: '서울 강남구', regionNameEn: 'Gangnam-gu, Seoul' };
const point = { lat: 37.5, lon: 127.0365 };
const typed: Place = {
  ...gangnam,
  label: '서울특별시 강남구 테헤란로 152',
  lat: 37.49,
  lon: 127.06,
  kind: 'typed',
  atDistrictCenter: true,
};
const district: Place = {
  ...typed,
  ...point,
  label: '서울특별시 강남구',
  kind: 'area',
  atDistrictCenter: false,
};
const nearby: Place = { ...district, label: '서울특별시 강남구 논현로 1', kind: 'address' };
const mapo: Place = { ...district, region: '11440', label: '서울특별시 마포구' };
const dwelling = { detail: '1203호', floor: '12', hasElevator: true, truckAccess: 'no' } as const;
const filled: Stop = { ...dwelling, search: typed.label, place: typed };
const [precise, rough] = [
  { ...point, isPrecise: true },
  { ...point, isPrecise: false },
];

describe('choosing a place', () => {
  it('asks again for the unit, floor, elevator and parking of another address', () => {
    expect(withPlace(filled, nearby)).toEqual({
      ...blankStop,
      search: nearby.label,
      place: nearby,
    });
  });

  it('keeps them for the same address', () => expect(withPlace(filled, typed)).toEqual(filled));

  it('does not carry a pin over to another street of the district', () => {
    expect(withPlace({ ...filled, place: nearby }, typed).place).toEqual(typed);
  });

  it('keeps the pin and the floor when a located district gets its street', () => {
    expect(withPlace({ ...filled, place: district }, typed)).toMatchObject({
      ...dwelling,
      place: { ...point, label: typed.label, atDistrictCenter: false },
    });
  });

  it('takes the unit that was typed after the address', () => {
    expect(withPlace(blankStop, { ...nearby, unit: '101동 202호' }).detail).toBe('101동 202호');
  });
});

describe('using the location', () => {
  it('fills in the nearest address', () => {
    expect(withFix(blankStop, precise, nearby).stop.place).toEqual(nearby);
  });

  it('keeps a typed street and moves its pin', () => {
    expect(withFix(filled, precise, district).stop).toEqual({
      ...filled,
      place: { ...typed, ...point, atDistrictCenter: false },
    });
  });

  it.each([mapo, nearby])('keeps a typed street and only offers $label', (here) => {
    expect(withFix(filled, precise, here)).toEqual({
      stop: filled,
      news: { kind: 'standsElsewhere', place: here },
    });
  });

  it.each([
    ['테헤란로 152', '서울특별시 강남구 테헤란로 152'],
    ['강남구 테헤란로 152', '강남구 테헤란로 152'],
  ])('keeps %s, typed but not yet chosen', (search, expected) => {
    expect(withFix({ ...blankStop, search }, precise, district).stop.search).toBe(expected);
  });

  it('takes neither a street nor a pin from a rough fix', () => {
    const { stop } = withFix(blankStop, rough, nearby);
    expect(stop.place).toMatchObject({ label: '서울 강남구', kind: 'area' });
    expect(isPinned(withPlace(stop, typed).place!)).toBe(false);
    expect(withFix(filled, rough, nearby).stop).toEqual(filled);
  });
});

describe('tapping the street map', () => {
  it('places the pin under the same street', () => {
    expect(withTap(filled, point, nearby).stop.place).toEqual({
      ...typed,
      ...point,
      atDistrictCenter: false,
    });
  });

  it('changes nothing when it falls in another district', () => {
    expect(withTap(filled, point, mapo).stop).toEqual(filled);
  });
});

it('opens a saved stop that has no parking answer and does not say how its place was found', () => {
  const place = { ...gangnam, ...point, label: typed.label };
  const saved = { search: typed.label, place, detail: '', floor: '3', hasElevator: true };
  const stop = moveDraftSchema.shape.origin.parse(saved);
  expect(stop).toEqual(saved);
  expect(readStop(stop).success).toBe(true);
  expect(isPinned(place)).toBe(false);
});
