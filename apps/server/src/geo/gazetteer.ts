import { disassemble } from 'es-hangul';
import { districts, NEWER_UNITS, type District } from './districts';
import { provinces } from './provinces';
import { romanizeUnit } from './romanize';

/** One way to write a place, and every district that it can mean, likeliest first. */
export interface Name {
  districts: District[];
  /** Ends in its kind (강남구, 경기도). A bare stem (강남) also starts many road and building names. */
  formal: boolean;
  /** Means a whole province of several districts, and nothing smaller. */
  provincial: boolean;
  /** Says more than the district's name does, so the label keeps it. */
  staysInLabel: boolean;
  /** The district that it names, if that is newer than the boundary data. */
  newerUnit?: string;
}

/** Former names, with the codes (or starts of codes) of the polygons that they cover. */
const FORMER_UNITS: Record<string, string[]> = {
  남구: ['28177'],
  일산구: ['41285', '41287'],
  청원군: ['4311'],
  연기군: ['36110'],
  마산시: ['48125', '48127'],
  진해시: ['48129'],
  북제주군: ['50110'],
  남제주군: ['50130'],
};

/** Islands that people name in place of their district. */
const ISLANDS: Record<string, string> = {
  강화도: '28710',
  거제도: '48310',
  울릉도: '47940',
  독도: '47940',
};

/** Districts that moved, with the province that they left. */
const FORMER_PROVINCE: Record<string, string> = {
  '26710': '48',
  '27710': '47',
  '27720': '47',
  '28710': '41',
  '28720': '41',
  '36110': '44',
};

const KIND_IN_ENGLISH: Record<string, string> = { 시: 'City', 군: 'County', 구: 'District' };
const FORMAL_ENDING = /^.{2,}[시도]$|[ -](do|si|city|province|state)$/i;

const names = new Map<string, Name>();

function add(spelling: string, meant: District[], traits: Partial<Name>): void {
  const key = spelling.toLowerCase().replace(/[ -]/g, '');
  const name = names.get(key) ?? {
    districts: [],
    formal: false,
    provincial: false,
    staysInLabel: false,
    ...traits,
  };
  names.set(key, { ...name, districts: [...new Set([...name.districts, ...meant])] });
}

function addUnit(unit: string, meant: District[], newerUnit?: string): void {
  const stem = unit.slice(0, -1);
  const unitEn = romanizeUnit(unit);
  const stemEn = unitEn.replace(/-.*/, '');
  const formal = [unit, unitEn, `${stemEn} ${KIND_IN_ENGLISH[unit.slice(-1)]}`];
  // Most cities were once counties.
  if (unit.endsWith('시')) formal.push(`${stem}군`);
  for (const spelling of formal) add(spelling, meant, { newerUnit, formal: true });
  // The district office and its station are common landmarks.
  for (const office of [`${unit}청`, `${unit}청역`])
    add(office, meant, { newerUnit, staysInLabel: true });
  // The 중 of 중구 is no name by itself.
  if (stem.length === 1) return;
  // The newer districts are named after towns, whose names also start streets: 동탄 순환대로.
  const staysInLabel = newerUnit !== undefined;
  for (const spelling of [stem, stemEn]) add(spelling, meant, { newerUnit, staysInLabel });
}

function withCodes(starts: string[]): District[] {
  return starts.flatMap((start) => districts.filter(({ region }) => region.code.startsWith(start)));
}

for (const district of districts) for (const unit of district.units) addUnit(unit, [district]);
for (const [unit, codes] of Object.entries(FORMER_UNITS)) addUnit(unit, withCodes(codes));
for (const [unit, codes] of Object.entries(NEWER_UNITS)) addUnit(unit, withCodes(codes), unit);
add('영종도', withCodes(['28110']), { newerUnit: '영종구', staysInLabel: true });
for (const [island, code] of Object.entries(ISLANDS)) {
  add(island, withCodes([code]), { staysInLabel: true });
}
for (const { code, name, nameEn, shortName, aliases } of provinces) {
  const members = withCodes([code]);
  const departed = districts.filter(({ region }) => FORMER_PROVINCE[region.code] === code);
  for (const spelling of [name, nameEn, shortName, ...aliases]) {
    add(spelling, [...members, ...departed], {
      formal: FORMAL_ENDING.test(spelling),
      provincial: members.length > 1,
    });
  }
}

const keystrokes = [...names].map(([key, name]) => ({ strokes: disassemble(key), name }));

export const LONGEST_NAME = Math.max(...[...names.keys()].map((key) => key.length));

/** Takes lower-case letters, without spaces or hyphens. */
export function findName(letters: string): Name | undefined {
  return names.get(letters);
}

/**
 * All the names that start with these letters, as one. It compares keystrokes, since 강남구 passes
 * through 강ㄴ and 강나 as it is typed. A name that holds every known district tells nothing new.
 */
export function completeName(letters: string, known: District[] | undefined): Name | undefined {
  const typed = disassemble(letters);
  const matches = keystrokes
    .filter(({ strokes }) => strokes.startsWith(typed))
    .filter(({ name }) => !known?.every((each) => name.districts.includes(each)));
  if (matches.length === 0) return undefined;
  const [newerUnit, ...otherUnits] = new Set(matches.map(({ name }) => name.newerUnit));
  return {
    districts: [...new Set(matches.flatMap(({ name }) => name.districts))],
    formal: false,
    provincial: matches.every(({ name }) => name.provincial),
    staysInLabel: false,
    newerUnit: otherUnits.length === 0 ? newerUnit : undefined,
  };
}
