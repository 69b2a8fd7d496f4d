import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { describe, expect, it } from 'vitest';
import { findRegion, outlinesAround, regions } from '../../src/geo';
import { placeAt } from '../../src/geo/places';

const districts = regions.filter(({ code }) => code.length === 5);

describe('regions', () => {
  it('lists 17 provinces, each followed by its districts', () => {
    const codes = regions.map(({ code }) => code);
    expect(districts).toHaveLength(252);
    expect(codes).toHaveLength(252 + 17);
    expect(codes).toEqual(codes.toSorted());
  });

  it('gives each a name of its own in both languages', () => {
    expect(new Set(regions.map(({ name }) => name)).size).toBe(regions.length);
    expect(new Set(regions.map(({ nameEn }) => nameEn)).size).toBe(regions.length);
  });

  it.each([
    ['11', '서울특별시', 'Seoul'],
    ['29', '전남광주통합특별시 (광주)', 'Jeonnam-Gwangju (Gwangju)'],
    ['11110', '서울 종로구', 'Jongno-gu, Seoul'],
    ['11320', '서울 도봉구', 'Dobong-gu, Seoul'],
    ['27710', '대구 달성군', 'Dalseong-gun, Daegu'],
    ['36110', '세종시', 'Sejong-si'],
    ['41135', '경기 성남시 분당구', 'Bundang-gu, Seongnam-si, Gyeonggi-do'],
    ['41281', '경기 고양시 덕양구', 'Deogyang-gu, Goyang-si, Gyeonggi-do'],
    ['41360', '경기 남양주시', 'Namyangju-si, Gyeonggi-do'],
    ['48270', '경남 밀양시', 'Miryang-si, Gyeongsangnam-do'],
  ])('names %s %s', (code, name, nameEn) =>
    expect(findRegion(code)).toEqual({ code, name, nameEn }),
  );

  it('knows no other code', () => expect(findRegion('99999')).toBeUndefined());
});

describe('the district at a point', () => {
  it.each([
    ['Seoul City Hall', 37.5663, 126.9779, '11140'],
    ['춘천', 37.8813, 127.7298, '51110'],
    ['전주, which 완주군 surrounds', 35.8242, 127.148, '52111'],
    ['우도, an island of 제주시', 33.505, 126.955, '50110'],
    ['water that 인천 중구 encloses', 37.466, 126.6134, undefined],
    ['the Yellow Sea', 36, 125, undefined],
    ['Tokyo', 35.68, 139.77, undefined],
  ])('%s', (_place, lat, lon, code) => expect(placeAt({ lat, lon })?.region).toBe(code));

  it('keeps the point and labels it with the district', () => {
    expect(placeAt({ lat: 37.5, lon: 127.0365 })).toEqual({
      label: '서울특별시 강남구',
      lat: 37.5,
      lon: 127.0365,
      region: '11680',
      regionName: '서울 강남구',
      regionNameEn: 'Gangnam-gu, Seoul',
      kind: 'area',
      atDistrictCenter: false,
    });
    expect(placeAt({ lat: 0, lon: 0 })).toBeUndefined();
  });
});

describe('outlines', () => {
  it('start with the district and go on to its neighbours', () => {
    const [first, ...neighbours] = outlinesAround('11680');
    expect(first).toMatchObject({ code: '11680', name: '강남구', nameEn: 'Gangnam-gu' });
    const names = neighbours.map(({ name }) => name);
    expect(names).toEqual(expect.arrayContaining(['서초구', '송파구', '수정구']));
    expect(names).not.toContain('도봉구');
  });

  it('keep 독도, where a pin can be placed', () => {
    const islets = outlinesAround('47940')[0].rings.filter(([[lon]]) => lon > 131.8);
    expect(islets).not.toHaveLength(0);
    expect(placeAt({ lat: 37.2417, lon: 131.8648 })?.region).toBe('47940');
  });

  it('are small and drawn around their centre for every district', () => {
    for (const { code, name } of districts) {
      const outlines = outlinesAround(code);
      const [{ center, rings }] = outlines;
      const shape = { type: 'MultiPolygon' as const, coordinates: rings.map((ring) => [ring]) };
      expect(booleanPointInPolygon([center.lon, center.lat], shape), name).toBe(true);
      expect(JSON.stringify(outlines).length, name).toBeLessThan(100_000);
    }
  });

  it.each(['11', '99999'])('do not exist for %s', (code) =>
    expect(outlinesAround(code)).toEqual([]),
  );
});
