import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { districtOfAddress, regions, searchRegions } from '../../src/geo';
import { placeAt } from '../../src/geo/places';
import { searchPlaces } from './without-import';

const districts = regions.filter(({ code }) => code.length === 5);
const codesFor = (query) => searchPlaces(query).map(({ region }) => region);

describe('an address that names one district', () => {
  it.each([
    ['서울특별시 강남구 테헤란로 152', '11680'],
    ['서울시 강남구', '11680'],
    ['강남구 역삼동 737', '11680'],
    ['성남시 분당구', '41135'],
    ['성남시분당구', '41135'],
    ['분당', '41135'],
    ['경기 광주', '41610'],
    ['광주시 북구', '29170'],
    ['부산 진구', '26230'],
    ['중구 중앙동 부산', '26110'],
    ['독도', '47940'],
  ])('%s is %s', (query, code) => expect(codesFor(query)).toEqual([code]));

  it.each([
    ['Gangnam-gu, Seoul', '11680'],
    ['110 Sejong-daero, Jung-gu, Seoul', '11140'],
    ['bundang gu, seongnam si, gyeonggi do', '41135'],
    ['Goseong County, South Gyeongsang Province', '48820'],
    ['2130 Hannuri-daero, Sejong', '36110'],
  ])('in English, %s is %s', (query, code) => expect(codesFor(query)).toEqual([code]));

  it.each([
    ['강원도 춘천시', '51110'],
    ['전라북도 군산시', '52130'],
    ['경북 군위군', '27720'],
    ['세종시 한누리대로 2130', '36110'],
    ['충남 연기군 조치원읍', '36110'],
    ['여주군', '41670'],
    ['인천 남구 주안동', '28177'],
    ['인천 영종구', '28110'],
    ['인천광역시 서해구', '28260'],
    ['검단구', '28260'],
    ['인천 제물포구', '28140'],
    ['화성시 병점구', '41590'],
    ['광주광역시 북구', '29170'],
    ['전남광주통합특별시 북구 용봉로 77', '29170'],
    ['전남광주통합특별시 목포시', '46110'],
  ])('by an older or newer name, %s is %s', (query, code) =>
    expect(codesFor(query)).toEqual([code]),
  );

  it.each([
    ['부산 강서구', '26440'],
    ['남양주시', '41360'],
    ['해운대구', '26350'],
    ['인천남동구', '28200'],
    ['서울 중구 세종대로 110', '11140'],
    ['서울 서초구 강남대로 201', '11650'],
    ['금천구 구로디지털단지', '11545'],
    ['래미안 강남 부산 중구 중앙동', '26110'],
    ['마포구 부산 식당', '11440'],
    ['강남 타워 세종특별자치시 나성동', '36110'],
    ['청주시청원구오창읍', '43114'],
    ['경상북도청도군화양읍', '47820'],
  ])('with another name inside it, %s is %s', (query, code) =>
    expect(codesFor(query)).toEqual([code]),
  );

  it.each([
    '서울특별시강남구테헤란로152',
    '서울강남역삼동',
    '  서울 \t 특별시  강남 구\n테헤란로',
    '서울\u3000강\u200b남구\ufeff 테헤란로 １５２',
    '서울 강남구'.normalize('NFD'),
    'Ｇａｎｇｎａｍ－ｇｕ',
    '강나',
    '강ㄴ',
    '서울 강남ㄱ',
    'Seoul Gangnam-g',
  ])('typed as %j, is still 강남구', (query) => expect(codesFor(query)).toEqual(['11680']));
});

describe('an ambiguous address', () => {
  it.each([
    ['중구', ['11140', '26110', '27110', '28110', '30140', '31110']],
    ['광주', ['41610', '29110', '29140', '29155', '29170', '29200']],
    ['고성군', ['48820', '51820']],
    ['성남시 정자동', ['41131', '41133', '41135']],
    ['일산', ['41285', '41287']],
    ['서울 서', ['11200', '11290', '11410', '11650']],
  ])('%s gives every candidate', (query, codes) => expect(codesFor(query)).toEqual(codes));

  it('names the province of each candidate', () => {
    expect(searchPlaces('강서구')).toMatchObject([
      { label: '서울특별시 강서구', regionName: '서울 강서구', regionNameEn: 'Gangseo-gu, Seoul' },
      { label: '부산광역시 강서구', regionName: '부산 강서구', regionNameEn: 'Gangseo-gu, Busan' },
    ]);
  });

  it('gives at most 20', () => expect(searchPlaces('경기도')).toHaveLength(20));
});

it.each([
  '',
  ' ',
  '06236',
  '역삼동',
  '테헤란로 152',
  '서울 테헤란로 152',
  '세종대로 110',
  '강남 대로 396',
  '남구로역',
  '동구릉로 12',
  '성남시장',
  'Gangnam-daero 396',
  "'; --",
])('finds no district in %j', (query) => expect(searchPlaces(query)).toEqual([]));

describe('the label', () => {
  it.each([
    ['강남구 역삼동 737', '서울특별시 강남구 역삼동 737'],
    ['(06236) 서울 강남구 테헤란로 152', '서울특별시 강남구 테헤란로 152'],
    ['우)135-080 대한민국서울 강남구 역삼동', '서울특별시 강남구 역삼동'],
    [
      '분당구 정자일로 95 (정자동, 가람빌) 101동 202호',
      '경기도 성남시 분당구 정자일로 95 (정자동, 가람빌) 101동 202호',
    ],
    ['152 Teheran-ro, Gangnam-gu, Seoul 06236, South Korea', '서울특별시 강남구 152 Teheran-ro'],
    ['세종시 한누리대로 2130', '세종특별자치시 한누리대로 2130'],
    ['서울 종로구 종로 1', '서울특별시 종로구 종로 1'],
    ['서울 종로 3가', '서울특별시 종로구 종로 3가'],
    ['강남구청역 3번 출구', '서울특별시 강남구 강남구청역 3번 출구'],
    ['강남구청담동 1', '서울특별시 강남구 청담동 1'],
    ['화성시 동탄구 동탄대로 1', '경기도 화성시 동탄구 동탄대로 1'],
    ['전남 목포시', '전남광주통합특별시 목포시'],
    ['부산 강남구 역삼동', '서울특별시 강남구 역삼동'],
    ['강남구 <b>hi</b> 😀', '서울특별시 강남구 <b>hi</b> 😀'],
  ])('of %s is %s', (query, label) => expect(searchPlaces(query)[0].label).toBe(label));
});

describe('what cannot be confirmed', () => {
  it.each([
    ['분당구 없는길 99999', ['typed']],
    ['경기도 성남시 판교역로 235', ['typed', 'typed', 'typed']],
    ['분당구', ['area']],
    ['화성시 동탄구', ['area']],
  ])('%s is marked as %j, at a district’s centre', (query, kinds) => {
    expect(searchPlaces(query)).toMatchObject(
      kinds.map((kind) => ({ kind, atDistrictCenter: true })),
    );
  });
});

describe('a district made in 2026', () => {
  it.each([
    [
      '인천 검단구 원당대로 1025',
      '인천광역시 검단구 원당대로 1025',
      '인천 검단구',
      'Geomdan-gu, Incheon',
    ],
    [
      '인천 영종구 영종대로 100',
      '인천광역시 영종구 영종대로 100',
      '인천 영종구',
      'Yeongjong-gu, Incheon',
    ],
    ['서해구 서곶로 307', '인천광역시 서해구 서곶로 307', '인천 서해구', 'Seohae-gu, Incheon'],
    ['인천 제물포구', '인천광역시 제물포구', '인천 제물포구', 'Jemulpo-gu, Incheon'],
    [
      '동탄 순환대로 1',
      '경기도 화성시 동탄구 동탄 순환대로 1',
      '경기 화성시 동탄구',
      'Dongtan-gu, Hwaseong-si, Gyeonggi-do',
    ],
  ])('keeps its name in %s, for bidders too', (query, label, name, nameEn) => {
    const places = searchPlaces(query);
    expect(places).toMatchObject([{ label, regionName: name }]);
    expect(districtOfAddress(places[0])).toEqual({ code: places[0].region, name, nameEn });
  });

  it('is not taken from a label whose pin lies elsewhere', () => {
    const address = { label: '인천 검단구 원당대로 1025', lat: 37.5, lon: 127.0365 };
    expect(districtOfAddress(address)?.name).toBe('서울 강남구');
  });
});

describe('a search for regions', () => {
  const namesFor = (query: string) => searchRegions(query).map(({ name }) => name);

  it.each([
    ['검단구', ['인천 서구 (검단구)']],
    ['동탄', ['경기 화성시 (동탄구)']],
    ['강나', ['서울 강남구']],
    ['Bundang', ['경기 성남시 분당구']],
    ['제주도', ['제주특별자치도', '제주 제주시', '제주 서귀포시']],
    ['없는곳', []],
  ])('%s finds %j', (query, names) => expect(namesFor(query)).toEqual(names));

  it.each([
    ['전라북도', '52'],
    ['서울시', '11'],
    ['경기', '41'],
  ])('%s finds its province and then only its districts', (query, province) => {
    expect(searchRegions(query)).toEqual(regions.filter(({ code }) => code.startsWith(province)));
  });
});

describe('every district', () => {
  it('is found by its own names and label, at a point inside it', () => {
    for (const { code, name, nameEn } of districts) {
      const [place] = searchPlaces(name);
      for (const query of [name, nameEn, place.label]) {
        expect(codesFor(query), query).toEqual([code]);
      }
      expect(placeAt(place)?.region, name).toBe(code);
    }
  });

  it('stays among the results at each letter typed after its province', () => {
    for (const { code, name } of districts) {
      const address = `${name} 역삼동 장미길 1`;
      for (let typed = name.indexOf(' ') + 2; typed <= address.length; typed++) {
        const query = address.slice(0, Math.max(typed, 2));
        expect(codesFor(query), query).toContain(code);
      }
    }
  });

  it('is found whatever the spacing, prefix and street', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...districts),
        fc.constantFrom('', ' ', '  ', '\u00a0', ', '),
        fc.constantFrom('', '12345 ', '[12345]', '대한민국 '),
        fc.constantFrom('중앙로 1', '세종대로 110', '강남대로 5 부산빌딩', '남구로3길 7'),
        fc.constantFrom('NFC', 'NFD'),
        ({ code, name }, gap, prefix, street, form) => {
          const query = prefix + [...name.split(' '), street].join(gap);
          const [{ label }] = searchPlaces(name);
          expect(searchPlaces(query.normalize(form))).toMatchObject([
            { region: code, label: `${label} ${street}` },
          ]);
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

it('answers any text with distinct districts', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom('서울', '중구', '광주', 'ㄳ', 'ㅘ', 'Seoul', '-', ' '),
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const codes = codesFor(fragments.join(''));
      expect(new Set(codes).size).toBe(codes.length);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
