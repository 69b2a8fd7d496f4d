import { provinceOf, servesDistrict, type Region } from '@moving-quotes/core';

export function isProvince({ code }: Region): boolean {
  return code === provinceOf(code);
}

export function districtsOf(province: string, regions: Region[]): Region[] {
  return regions.filter((region) => !isProvince(region) && provinceOf(region.code) === province);
}

/** Turns one region on or off. A province stands for all of its districts, in both directions. */
export function toggleRegion(code: string, chosen: string[], regions: Region[]): string[] {
  const province = provinceOf(code);
  const elsewhere = chosen.filter((other) => provinceOf(other) !== province);
  if (code === province) return chosen.includes(code) ? elsewhere : [...elsewhere, code].sort();

  const districts = districtsOf(province, regions).map((district) => district.code);
  const served = districts.filter((other) => servesDistrict(chosen, other) !== (other === code));
  return [...elsewhere, ...(served.length === districts.length ? [province] : served)].sort();
}
