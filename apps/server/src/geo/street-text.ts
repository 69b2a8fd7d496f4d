import { searchKey } from './search-key';

/** One way to part typed text into a name and what follows it. */
export interface Cut {
  key: string;
  rest: string;
}

export interface HouseNumber {
  number: string;
  underground: boolean;
  /** The text after it. */
  rest: string;
}

/** No name is longer, and none has more ways to end; the bounds keep a pasted page cheap. */
const LONGEST_NAME = 50;
const MOST_CUTS = 4;

const UNIT =
  /(?:(?:지하\s*|제|\b[a-z])?\d+(?:-\d+)?\s*[동호층]|(?<![가-힣a-z])[a-z가나다라]동|\d+-\d+)/gi;

const NAME_ENDS = {
  road: /(?<=[로길]|거리)/g,
  neighbourhood: /(?<=\S[동읍면가])/g,
  // A building's name has no ending of its own, so it ends where a unit or a remark starts.
  building: new RegExp(String.raw`(?<![\d-])(?=${UNIT.source}|\d+$)|(?=아파트|apt|[(,])`, 'gi'),
};

/** The 7 of 테헤란로 7길 is still the road's name, and that of 테헤란로 7층 a floor. */
const HOUSE_NUMBER =
  /^[\s,]*(지하)?\s*(\d+)(?:\s*[-의]\s*(\d+))?(?!\d|-\d|\s*(?:번\s*)?[가-힣]{0,2}[길로](?![가-힣])|[가동층](?![가-힣]))/;
const LATER_ROAD = /(?<=[\s,)])[^\s,()]+[로길]\s*(?:지하\s*)?\d/;

/** Where a name of this kind may end before the text does, longest name first. */
export function cutsOf(text: string, kind: keyof typeof NAME_ENDS): Cut[] {
  return [...text.slice(0, LONGEST_NAME).matchAll(NAME_ENDS[kind])]
    .map(({ index }) => ({ key: searchKey(text.slice(0, index)), rest: text.slice(index).trim() }))
    .filter(({ key, rest }) => key && rest)
    .slice(0, MOST_CUTS)
    .reverse();
}

/** Reads the number that follows a road's name. */
export function readHouseNumber(text: string): HouseNumber | undefined {
  const [whole, underground, main, sub] = HOUSE_NUMBER.exec(text) ?? [];
  if (!whole) return undefined;
  return {
    number: houseNumber(Number(main), Number(sub)),
    underground: Boolean(underground),
    rest: text.slice(whole.length),
  };
}

export function houseNumber(main: number, sub: number): string {
  return sub ? `${main}-${sub}` : `${main}`;
}

/** The block, floor and door among the words that trail an address. */
export function unitIn(text: string): string | undefined {
  // Brackets hold the neighbourhood, which may look like a block: 역삼1동.
  return text
    .replace(/\([^)]*\)?/g, '')
    .match(UNIT)
    ?.join(' ');
}

/** The text from its road on, when something else was put first, such as the building. */
export function fromLaterRoad(text: string): string | undefined {
  const at = text.search(LATER_ROAD);
  return at > 0 ? text.slice(at) : undefined;
}
