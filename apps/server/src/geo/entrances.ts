import type { Point } from '@moving-quotes/core';
import type { District } from './districts';
import { fromGrid } from './grid';
import { districtsCalled, type ImportedPlace } from './imported-places';
import { isNear, locate, locateNamed } from './shapes';
import { houseNumber } from './street-text';

/** A building's entrance: one row of 위치정보요약DB. */
export interface Entrance extends ImportedPlace {
  province: string;
  /** The 행정동, which people also go by. */
  ward: string;
}

export type SkipReason = 'without coordinates' | 'outside every district';

/** Why a line cannot be a row of 위치정보요약DB. */
export class LayoutError extends Error {}

/** Blank or zero where the entrance was never surveyed. */
const COORDINATE = /^(-?\d{1,8}(\.\d+)?)?$/;
const ANY = /^/;

/** Every column in its order, with what it must look like. */
const COLUMNS = [
  ['시군구코드', /^\d{5}$/],
  ['출입구일련번호', ANY],
  ['법정동코드', ANY],
  ['시도명', /^[가-힣]+$/],
  ['시군구명', ANY],
  ['읍면동명', ANY],
  ['도로명코드', /^\d*$/],
  ['도로명', /\S/],
  ['지하여부', /^\d?$/],
  ['건물본번', /^\d+$/],
  ['건물부번', /^\d*$/],
  ['건물명', ANY],
  ['우편번호', /^(\d{5})?$/],
  ['건물용도분류', ANY],
  ['건물군여부', ANY],
  ['관할행정동', ANY],
  ['X좌표', COORDINATE],
  ['Y좌표', COORDINATE],
] as const;

type Column = (typeof COLUMNS)[number][0];
const POSITIONS = Object.fromEntries(COLUMNS.map(([name], at) => [name, at])) as Record<
  Column,
  number
>;

/** 강원 and 전북 were renumbered; files from before and after must replace each other. */
const RENUMBERED: Record<string, string> = { '42': '51', '45': '52' };
/** 전남광주통합특별시, whose file replaces those of both 광주 and 전남. */
const MERGED = { code: '12', city: '29', province: '46' };

/** The district under which a row is searched: the one that it names, if that is clear. */
function districtNamed(point: Point, districtName: string): District | undefined {
  const candidates = districtsCalled(districtName);
  const [named] = candidates;
  if (!named || candidates.length > 1) return locateNamed(point, candidates);
  return isNear(named, point) || locate(point) ? named : undefined;
}

function provinceOf(fileCode: string, district: string): string {
  const code = fileCode.slice(0, 2);
  if (code !== MERGED.code) return RENUMBERED[code] ?? code;
  return district.startsWith(MERGED.city) ? MERGED.city : MERGED.province;
}

function splitRow(line: string): (column: Column) => string {
  const fields = line.split('|').map((field) => field.trim());
  if (fields.length !== COLUMNS.length) {
    throw new LayoutError(
      `expected ${COLUMNS.length} columns parted by "|", found ${fields.length}`,
    );
  }
  for (const [at, [name, shape]] of COLUMNS.entries()) {
    if (!shape.test(fields[at] ?? '')) {
      throw new LayoutError(`column ${at + 1} should be ${name}, but holds "${fields[at]}"`);
    }
  }
  return (column) => fields[POSITIONS[column]] ?? '';
}

export function readEntrance(line: string): Entrance | SkipReason {
  const field = splitRow(line);
  const [x, y] = [Number(field('X좌표')), Number(field('Y좌표'))];
  if (!x || !y) return 'without coordinates';

  // 세종 has no 시군구.
  const districtName = `${field('시도명')} ${field('시군구명')}`.trim();
  const district = districtNamed(fromGrid({ x, y }), districtName)?.region.code;
  if (!district) return 'outside every district';

  return {
    province: provinceOf(field('시군구코드'), district),
    district,
    districtName,
    neighbourhood: field('읍면동명'),
    ward: field('관할행정동'),
    road: field('도로명'),
    underground: field('지하여부') === '1',
    number: houseNumber(Number(field('건물본번')), Number(field('건물부번'))),
    building: field('건물명'),
    postcode: field('우편번호'),
    x,
    y,
  };
}
