import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { Database } from '../../src/db/database';
import { openDatabase } from '../../src/db/open';
import { districtOfAddress, measureDistance } from '../../src/geo';
import { createLogger } from '../../src/logger';
import { importAddresses } from '../../src/services/addresses/import';
import { nearestPlace, searchAddresses } from '../../src/services/addresses/search';
import { IN_MEMORY } from '../../src/settings';
import { freshDatabase } from '../support/database';
import { entranceFolder } from '../support/entrance-file';
import { gyeonggi, incheon, sejong, seoul } from './sample-entrances';

const TOWER = '서울특별시 강남구 테헤란로 152 (강남예시타워)';

describe.each([
  ['PostgreSQL', freshDatabase],
  ['the embedded database', async () => undefined],
])('with an import into %s', (_name, databaseUrl) => {
  let database: Database;
  const search = (query: string) => searchAddresses(database.db, query);
  const labels = async (query: string) => (await search(query)).map(({ label }) => label);

  beforeAll(async () => {
    const settings = { DATA_DIR: IN_MEMORY, DATABASE_URL: await databaseUrl() };
    database = await openDatabase(settings, createLogger('silent'));
    const { write, remove } = await entranceFolder();
    const file = await write('entrc.txt', [...seoul, ...gyeonggi, ...incheon, ...sejong]);
    await importAddresses(database, [file], () => {});
    await remove();
  });
  afterAll(() => database.close());

  it.each([
    '테헤란로 152',
    '테헤란로152',
    '서울 테헤란로 152',
    '서울특별시강남구테헤란로152',
    '강남구 역삼동 테헤란로 152번지',
    '(06236) 서울 강남구 테헤란로 １５２ (역삼동, 강남예시타워)',
    '테헤란로 152 강남예시타워',
    '예시타워 테헤란로 152'.normalize('NFD'),
    '강남예시타워',
    '강남 예시 타워',
    '역삼1동 강남예시',
    '06236',
    TOWER,
  ])('%s finds the address, with its own point', async (query) => {
    expect((await search(query))[0]).toMatchObject({
      label: TOWER,
      kind: 'address',
      region: '11680',
      postcode: '06236',
      atDistrictCenter: false,
      lat: expect.closeTo(37.5001, 3),
      lon: expect.closeTo(127.0366, 3),
    });
  });

  it.each([
    ['서울시 명륜4길 20-3', '서울특별시 종로구 명륜4길 20-3'],
    ['명륜 4길 20', '서울특별시 종로구 명륜4길 20'],
    ['테헤란로 7길 22', '서울특별시 강남구 테헤란로7길 22'],
    ['테헤란로 7 22층', '서울특별시 강남구 테헤란로 7'],
    ['강남대로 396', '서울특별시 강남구 강남대로 396'],
    ['강남대로 지하 396', '서울특별시 강남구 강남대로 지하 396'],
    ['종로 1', '서울특별시 종로구 종로 1'],
    ['성남시 판교역로 235', '경기도 성남시 분당구 판교역로 235'],
    ['양평읍중앙로1', '경기도 양평군 양평읍 중앙로 1'],
    ['세종시 한누리대로 2130', '세종특별자치시 한누리대로 2130'],
    ['인천 중구 신포로27번길 80', '인천광역시 제물포구 신포로27번길 80'],
    ['더샾예시마을아파트', '서울특별시 강남구 삼성로 212 (더샾 예시마을)'],
    ['역삼동 역삼1동 테헤란로 7', '서울특별시 강남구 테헤란로 7'],
    ['sk 뷰', '서울특별시 강남구 삼성로 300 (SK뷰)'],
    ['서초 그랑예시', '서울특별시 서초구 강남대로 399 (서초그랑예시)'],
    ['대치동 현대아파트', '서울특별시 강남구 삼성로 150 (현대아파트)'],
    ['개포동 현대아파트 3동', '서울특별시 강남구 개포로 10 (현대아파트)'],
  ])('%s is %s', async (query, label) => {
    expect((await search(query))[0]).toMatchObject({ label, kind: 'address' });
  });

  it.each([
    ['테헤란로 152 101동 1203호', '101동 1203호'],
    ['테헤란로152, B102호 (역삼1동)', 'B102호'],
    ['강남예시타워 가동 3층', '가동 3층'],
    ['테헤란로 152 (역삼1동)', undefined],
  ])('%s keeps its unit apart', async (query, unit) => {
    expect((await search(query))[0]).toMatchObject({ label: TOWER, unit });
  });

  it('finds a neighbourhood, in the middle of its addresses', async () => {
    expect((await search('신림동'))[0]).toMatchObject({
      label: '서울특별시 관악구 신림동',
      kind: 'area',
      lat: expect.closeTo(37.4847, 4),
      lon: expect.closeTo(126.9295, 4),
    });
  });

  it.each(['테헤', '테헤ㄹ', '테헬', '테헤라', '강남구 테헤란'])(
    'suggests the road for %s',
    async (query) => {
      expect((await labels(query))[0]).toBe('서울특별시 강남구 테헤란로');
    },
  );

  it('suggests longer numbers after the one that was typed', async () => {
    expect(await labels('테헤란로 152')).toEqual([TOWER, '서울특별시 강남구 테헤란로 152-1']);
    expect(await search('테헤란로 15')).toMatchObject([
      { label: '서울특별시 강남구 테헤란로 15', kind: 'typed' },
      { label: TOWER },
      { label: '서울특별시 강남구 테헤란로 152-1' },
    ]);
  });

  it('tells roads of one name apart by district', async () => {
    const [gwacheon, yangpyeong] = ['경기도 과천시 중앙로 1', '경기도 양평군 양평읍 중앙로 1'];
    expect(await labels('중앙로 1')).toEqual([gwacheon, yangpyeong]);
    expect(await labels('과천 중앙로 1')).toEqual([gwacheon]);
    expect(await labels('양평군 중앙로 1')).toEqual([yangpyeong]);
  });

  it.each([
    ['분당구 없는길 99999', '경기도 성남시 분당구 없는길 99999'],
    ['성남시 판교역로 99999', '경기도 성남시 분당구 판교역로 99999'],
    ['역삼동 737', '서울특별시 강남구 역삼동 737'],
    ['명륜4길 20-9', '서울특별시 종로구 명륜4길 20-9'],
    ['테헤란로 7길 99', '서울특별시 강남구 테헤란로 7길 99'],
    ['테헤란로 7번길 1', '서울특별시 강남구 테헤란로 7번길 1'],
    ['부산 중구 테헤란로 152', '부산광역시 중구 테헤란로 152'],
  ])('%s is not in the data, and stays as typed', async (query, label) => {
    expect(await search(query)).toMatchObject([{ label, kind: 'typed', atDistrictCenter: true }]);
  });

  it('still puts a district first when it is all that was typed', async () => {
    expect(await labels('강남')).toEqual([
      '서울특별시 강남구',
      '서울특별시 서초구 강남대로',
      '서울특별시 강남구 강남대로',
      TOWER,
    ]);
  });

  it('takes the region from the point and the names from the row', async () => {
    expect((await search('원당대로 1025'))[0]).toMatchObject({
      label: '인천광역시 검단구 원당대로 1025',
      region: '28260',
      regionName: '인천 검단구',
    });
  });

  it('gives an address beyond the shoreline a district that it can be posted in', async () => {
    const [pier] = await search('부두로 1');
    expect(pier).toMatchObject({ kind: 'address', regionName: '인천 제물포구' });
    expect(districtOfAddress(pier)?.code).toBe(pier.region);
  });

  it('measures across one road without a range', async () => {
    const [[from], [to]] = await Promise.all([search('강남대로 396'), search('강남대로 399')]);
    expect(await measureDistance(from, to, undefined)).toMatchObject({
      distanceKm: 0.2,
      distanceRangeKm: null,
    });
  });

  it.each([
    ['beside an address', 37.4999, 127.0363, TOWER],
    ['far from any', 37.5263, 127.0401, '서울특별시 강남구'],
    ['at sea', 36, 125.5, undefined],
    ['on the far side of the earth', 0, 37.5, undefined],
  ])('names a point %s', async (_case, lat, lon, label) => {
    expect((await nearestPlace(database.db, { lat, lon }))?.label).toBe(label);
  });

  it('answers any text with distinct places', async () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 3 }),
      fc.constantFrom(
        '서울',
        '역삼동',
        '테헤란로',
        '152',
        '9'.repeat(30),
        '-',
        ' ',
        '(',
        '%',
        'ㄳ',
      ),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(fragment), async (fragments) => {
        const found = await labels(fragments.join(''));
        expect(new Set(found).size).toBe(found.length);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
