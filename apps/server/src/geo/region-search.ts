import type { Region } from '@moving-quotes/core';
import { parseAddress } from './address';
import { districts, findRegion, regions, type District } from './districts';

/** A newer district is served through the older one that holds it, so both names are shown. */
function regionOf({ region, units }: District): Region {
  const listed = findRegion(region.code) ?? region;
  if (listed.name === region.name) return listed;
  return {
    code: listed.code,
    name: `${listed.name} (${units.at(-1)})`,
    nameEn: `${listed.nameEn} (${region.nameEn.split(',')[0]})`,
  };
}

/** The districts that typed text names, after any province that it names whole. */
export function searchRegions(query: string): Region[] {
  const { districts: named, provincial } = parseAddress(query);
  const whole = regions.filter(({ code }) => {
    const members = districts.filter(({ province }) => province.code === code);
    return members.length > 0 && members.every((member) => named.includes(member));
  });
  // A province's name also covers the districts that have left it, for the sake of old addresses.
  const hasLeft = ({ province }: District): boolean =>
    provincial && !whole.some(({ code }) => code === province.code);
  return [...whole, ...named.filter((district) => !hasLeft(district)).map(regionOf)];
}
