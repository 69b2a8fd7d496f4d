export interface Province {
  code: string;
  name: string;
  nameEn: string;
  /** What stands before a district's name in a list: 서울 for 서울특별시. */
  shortName: string;
  /** Former, informal and translated names that people type. */
  aliases: string[];
  /** Tells apart two codes that share one name. */
  part?: { name: string; nameEn: string };
}

function city(code: string, name: string, nameEn: string): Province {
  const shortName = name.slice(0, 2);
  const aliases = [
    ...['시', '직할시'].map((suffix) => shortName + suffix),
    ...['si', 'City', 'Metropolitan City', 'Special City', 'gwangyeoksi', 'teukbyeolsi'].map(
      (suffix) => `${nameEn} ${suffix}`,
    ),
  ];
  return { code, name, nameEn, shortName, aliases };
}

function province(
  code: string,
  name: string,
  nameEn: string,
  shortName: string,
  aliases: string[],
): Province {
  const stemEn = nameEn.replace(/-do$/, '');
  return { code, name, nameEn, shortName, aliases: [...aliases, stemEn, `${stemEn} Province`] };
}

/** 광주 and 전남 merged in July 2026. The boundary data is older, so each keeps its code. */
function merged(former: Province): Province {
  return {
    code: former.code,
    name: '전남광주통합특별시',
    nameEn: 'Jeonnam-Gwangju',
    shortName: '전남광주',
    aliases: [
      ...[former.name, former.nameEn, former.shortName, ...former.aliases],
      ...['전남광주특별시', '광주특별시', '광주전남'],
    ],
    part: { name: former.shortName, nameEn: former.nameEn },
  };
}

export const provinces: readonly Province[] = [
  city('11', '서울특별시', 'Seoul'),
  city('26', '부산광역시', 'Busan'),
  city('27', '대구광역시', 'Daegu'),
  city('28', '인천광역시', 'Incheon'),
  merged(city('29', '광주광역시', 'Gwangju')),
  city('30', '대전광역시', 'Daejeon'),
  city('31', '울산광역시', 'Ulsan'),
  city('36', '세종특별자치시', 'Sejong'),
  province('41', '경기도', 'Gyeonggi-do', '경기', []),
  province('43', '충청북도', 'Chungcheongbuk-do', '충북', [
    '충청도',
    'Chungbuk',
    'North Chungcheong',
  ]),
  province('44', '충청남도', 'Chungcheongnam-do', '충남', [
    '충청도',
    'Chungnam',
    'South Chungcheong',
  ]),
  merged(province('46', '전라남도', 'Jeollanam-do', '전남', ['전라도', 'Jeonnam', 'South Jeolla'])),
  province('47', '경상북도', 'Gyeongsangbuk-do', '경북', [
    '경상도',
    'Gyeongbuk',
    'North Gyeongsang',
  ]),
  province('48', '경상남도', 'Gyeongsangnam-do', '경남', [
    '경상도',
    'Gyeongnam',
    'South Gyeongsang',
  ]),
  province('50', '제주특별자치도', 'Jeju-do', '제주', ['제주도', 'Jeju Island']),
  province('51', '강원특별자치도', 'Gangwon-do', '강원', ['강원도', 'Gangwon State']),
  province('52', '전북특별자치도', 'Jeonbuk-do', '전북', [
    '전라북도',
    '전라도',
    'Jeollabuk-do',
    'North Jeolla',
  ]),
];
