import type { Point, Region } from '@moving-quotes/core';
import boundaries from './boundaries.json' with { type: 'json' };
import { provinces, type Province } from './provinces';
import { romanizeUnit } from './romanize';

const SEJONG = '36';

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface District {
  region: Region;
  province: Province;
  /** The names below the province, widest first: 성남시, 분당구. */
  units: string[];
  /** How a postal address starts: 경기도 성남시 분당구. */
  fullName: string;
  center: Point;
  box: Box;
  /** Each polygon's outer ring and then its holes, as encoded polylines. */
  polygons: string[][];
}

/** Districts made in 2026, after the boundary data, with the codes of the polygons that hold them. */
export const NEWER_UNITS: Record<string, string[]> = {
  제물포구: ['28140', '28110'],
  영종구: ['28110'],
  서해구: ['28260'],
  검단구: ['28260'],
  만세구: ['41590'],
  효행구: ['41590'],
  병점구: ['41590'],
  동탄구: ['41590'],
};

type Names = Pick<District, 'region' | 'units' | 'fullName'>;

function namesOf(code: string, units: string[], province: Province): Names {
  const name = units.join(' ');
  const nameEn = units.map(romanizeUnit).reverse().join(', ');
  // 세종 is its own only district, so its name is not said twice.
  if (province.code === SEJONG)
    return { units, fullName: province.name, region: { code, name, nameEn } };
  return {
    units,
    fullName: `${province.name} ${name}`,
    region: {
      code,
      name: `${province.shortName} ${name}`,
      nameEn: `${nameEn}, ${province.nameEn}`,
    },
  };
}

function districtsOf(province: Province): District[] {
  return boundaries
    .filter(({ code }) => code.startsWith(province.code))
    .map(({ code, name, ...shape }) => ({
      ...shape,
      province,
      ...namesOf(code, name.split(' '), province),
    }));
}

/** The district under a newer name, if that name lies in it. The code and shape stay. */
export function renamed(district: District, newerUnit: string | undefined): District {
  const { region, units, province } = district;
  if (!newerUnit || !NEWER_UNITS[newerUnit]?.includes(region.code)) return district;
  const city = units.filter((unit) => unit.endsWith('시'));
  return { ...district, ...namesOf(region.code, [...city, newerUnit], province) };
}

function provinceRegion({ code, name, nameEn, part }: Province): Region {
  return part
    ? { code, name: `${name} (${part.name})`, nameEn: `${nameEn} (${part.nameEn})` }
    : { code, name, nameEn };
}

export const districts: readonly District[] = provinces.flatMap(districtsOf);

/** Each province, followed by its districts. */
export const regions: readonly Region[] = provinces.flatMap((province) => [
  provinceRegion(province),
  ...districts.filter((district) => district.province === province).map(({ region }) => region),
]);

const regionsByCode = new Map(regions.map((region) => [region.code, region]));

export function findRegion(code: string): Region | undefined {
  return regionsByCode.get(code);
}
