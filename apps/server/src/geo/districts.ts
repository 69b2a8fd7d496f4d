import type { Point, Region } from '@moving-quotes/core';
import boundaries from './boundaries.json' with { type: 'json' };
import { provinces, type Province } from './provinces';
import { romanizeUnit } from './romanize';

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

function districtsOf(province: Province): District[] {
  const members = boundaries.filter(({ code }) => code.startsWith(province.code));
  // 세종 is its own only district, so its name is not said twice.
  const standsAlone = members.length === 1;
  return members.map(({ code, name, ...shape }) => {
    const units = name.split(' ');
    const nameEn = units.map(romanizeUnit).reverse().join(', ');
    return {
      ...shape,
      province,
      units,
      fullName: standsAlone ? province.name : `${province.name} ${name}`,
      region: standsAlone
        ? { code, name, nameEn }
        : { code, name: `${province.shortName} ${name}`, nameEn: `${nameEn}, ${province.nameEn}` },
    };
  });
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
