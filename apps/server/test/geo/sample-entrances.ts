import type { SampleEntrance } from '../support/entrance-file';

// Sample data: the streets are real, but their points, postcodes and buildings are made up.

type Street = Omit<SampleEntrance, 'code' | 'province' | 'district'>;

function inDistrict(code: string, name: string, streets: Street[]): SampleEntrance[] {
  const [province = '', ...district] = name.split(' ');
  return streets.map((street) => ({ code, province, district: district.join(' '), ...street }));
}

function at(address: string, lat: number, lon: number, more: Partial<Street> = {}): Street {
  const [neighbourhood = '', road = '', number = ''] = address.split(' ');
  return { neighbourhood, road, number, lat, lon, ...more };
}

const tower = { building: '강남예시타워', postcode: '06236', ward: '역삼1동' };

export const seoul = [
  ...inDistrict('11680', '서울특별시 강남구', [
    at('역삼동 테헤란로 152', 37.50003, 127.03651, tower),
    at('역삼동 테헤란로 152', 37.50011, 127.03672, tower),
    at('역삼동 테헤란로 152-1', 37.5004, 127.0371),
    at('역삼동 테헤란로 7', 37.4985, 127.0301),
    at('역삼동 테헤란로7길 22', 37.5007, 127.0309),
    at('역삼동 강남대로 396', 37.4987, 127.0285),
    at('역삼동 강남대로 396', 37.498, 127.0282, { underground: true }),
    at('개포동 개포로 10', 37.4801, 127.0601, { building: '현대아파트' }),
    at('대치동 삼성로 150', 37.4951, 127.0621, { building: '현대아파트' }),
    at('대치동 삼성로 212', 37.4975, 127.0653, { building: '더샾 예시마을' }),
    at('대치동 삼성로 300', 37.5011, 127.0591, { building: 'SK뷰' }),
  ]),
  ...inDistrict('11650', '서울특별시 서초구', [
    at('서초동 강남대로 399', 37.4984, 127.0266, { building: '서초그랑예시' }),
  ]),
  ...inDistrict('11110', '서울특별시 종로구', [
    at('명륜2가 명륜4길 20-3', 37.5862, 126.9981),
    at('명륜2가 명륜4길 20', 37.5861, 126.9977),
    at('종로1가 종로 1', 37.5709, 126.9779),
  ]),
  ...inDistrict('11620', '서울특별시 관악구', [
    at('신림동 신림로 330', 37.4842, 126.9297),
    at('신림동 신림로 340', 37.4852, 126.9293),
  ]),
];

export const gyeonggi = [
  ...inDistrict('41135', '경기도 성남시 분당구', [at('삼평동 판교역로 235', 37.402, 127.1086)]),
  ...inDistrict('41830', '경기도 양평군', [at('양평읍 중앙로 1', 37.4917, 127.4875)]),
  ...inDistrict('41290', '경기도 과천시', [at('별양동 중앙로 1', 37.4262, 126.9898)]),
];

export const incheon = [
  ...inDistrict('28290', '인천광역시 검단구', [at('원당동 원당대로 1025', 37.5945, 126.7151)]),
  ...inDistrict('28125', '인천광역시 제물포구', [
    at('관동1가 신포로27번길 80', 37.4738, 126.6217),
    // In a dock, outside the boundary data's shoreline.
    at('항동7가 부두로 1', 37.466, 126.6134),
  ]),
];

export const sejong = inDistrict('36110', '세종특별자치시', [
  at('보람동 한누리대로 2130', 36.48, 127.289),
]);

export const oldGwangju = inDistrict('29110', '광주광역시 동구', [
  at('대인동 옛길 1', 35.154, 126.915),
]);
export const oldJeonnam = inDistrict('46110', '전라남도 목포시', [
  at('용당동 옛길 1', 34.8, 126.395),
]);
export const jeonnamGwangju = [
  ...inDistrict('12210', '전남광주통합특별시 동구', [at('대인동 새길 1', 35.154, 126.915)]),
  ...inDistrict('12110', '전남광주통합특별시 목포시', [at('용당동 새길 1', 34.8, 126.395)]),
];
