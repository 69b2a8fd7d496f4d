import { plainTyping, type Region } from '@moving-quotes/core';

const provinceCode = (code: string): string => code.slice(0, 2);

export function isProvince({ code }: Region): boolean {
  return code === provinceCode(code);
}

export function districtsOf(province: string, regions: Region[]): Region[] {
  return regions.filter((region) => !isProvince(region) && provinceCode(region.code) === province);
}

export function isServed(code: string, chosen: string[]): boolean {
  return chosen.includes(code) || chosen.includes(provinceCode(code));
}

/** Turns one region on or off. A province stands for all of its districts, in both directions. */
export function toggleRegion(code: string, chosen: string[], regions: Region[]): string[] {
  const province = provinceCode(code);
  const elsewhere = chosen.filter((other) => provinceCode(other) !== province);
  if (code === province) return chosen.includes(code) ? elsewhere : [...elsewhere, code].sort();

  const districts = districtsOf(province, regions).map((district) => district.code);
  const served = districts.filter((other) => isServed(other, chosen) !== (other === code));
  return [...elsewhere, ...(served.length === districts.length ? [province] : served)].sort();
}

/** Decomposed, so that a syllable still being typed (강나) matches the finished one (강남). */
function comparable(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\s,-]/g, '')
    .normalize('NFD');
}

/** The regions whose Korean or English name holds every typed word. */
export function searchRegions(typed: string, regions: Region[]): Region[] {
  // People write 서울시 and 강원도 for 서울특별시 and 강원특별자치도.
  const words = plainTyping(typed)
    .split(/\s+/)
    .map((word) => comparable(word.replace(/^(.{2,})[시도]$/, '$1')));

  return regions.filter((region) => {
    // A district's name starts with its province's short form (충북); a province has the long one.
    const otherName = isProvince(region)
      ? districtsOf(region.code, regions)[0]?.name.split(' ')[0]
      : regions.find(({ code }) => code === provinceCode(region.code))?.name.split(' (')[0];
    const names = comparable([region.name, region.nameEn, otherName].join('|'));
    return words.every((word) => names.includes(word));
  });
}
