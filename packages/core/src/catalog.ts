export const catalogGroups = ['furniture', 'appliances', 'other'] as const;
export type CatalogGroup = (typeof catalogGroups)[number];

interface CatalogEntry {
  group: CatalogGroup;
  ko: string;
  en: string;
  /** Counts towards a small move's limit on large appliances. */
  large?: true;
}

const entries = {
  bed: { group: 'furniture', ko: '침대', en: 'Bed' },
  mattress: { group: 'furniture', ko: '매트리스', en: 'Mattress' },
  desk: { group: 'furniture', ko: '책상', en: 'Desk' },
  chair: { group: 'furniture', ko: '의자', en: 'Chair' },
  wardrobe: { group: 'furniture', ko: '옷장', en: 'Wardrobe' },
  drawers: { group: 'furniture', ko: '서랍장', en: 'Drawers' },
  bookcase: { group: 'furniture', ko: '책장', en: 'Bookcase' },
  sofa: { group: 'furniture', ko: '소파', en: 'Sofa' },
  dining_table: { group: 'furniture', ko: '식탁', en: 'Dining table' },
  dressing_table: { group: 'furniture', ko: '화장대', en: 'Dressing table' },
  tv_stand: { group: 'furniture', ko: '거실장', en: 'TV stand' },
  clothes_rack: { group: 'furniture', ko: '행거', en: 'Clothes rack' },
  fridge: { group: 'appliances', ko: '냉장고', en: 'Fridge', large: true },
  kimchi_fridge: { group: 'appliances', ko: '김치냉장고', en: 'Kimchi fridge', large: true },
  washer: { group: 'appliances', ko: '세탁기', en: 'Washer', large: true },
  dryer: { group: 'appliances', ko: '건조기', en: 'Dryer', large: true },
  standing_aircon: { group: 'appliances', ko: '스탠드 에어컨', en: 'Standing AC', large: true },
  wall_aircon: { group: 'appliances', ko: '벽걸이 에어컨', en: 'Wall AC' },
  tv: { group: 'appliances', ko: 'TV', en: 'TV' },
  computer: { group: 'appliances', ko: '컴퓨터', en: 'Computer' },
  microwave: { group: 'appliances', ko: '전자레인지', en: 'Microwave' },
  water_purifier: { group: 'appliances', ko: '정수기', en: 'Water purifier' },
  vacuum: { group: 'appliances', ko: '청소기', en: 'Vacuum cleaner' },
  fan: { group: 'appliances', ko: '선풍기', en: 'Fan' },
  box: { group: 'other', ko: '박스', en: 'Box' },
  suitcase: { group: 'other', ko: '캐리어', en: 'Suitcase' },
  mirror: { group: 'other', ko: '전신 거울', en: 'Mirror' },
  plant: { group: 'other', ko: '화분', en: 'Plant' },
  bicycle: { group: 'other', ko: '자전거', en: 'Bicycle' },
  piano: { group: 'other', ko: '피아노', en: 'Piano' },
  exercise_machine: { group: 'other', ko: '운동 기구', en: 'Exercise machine' },
  misc: { group: 'other', ko: '기타', en: 'Something else' },
} satisfies Record<string, CatalogEntry>;

export type CatalogId = keyof typeof entries;
export const catalog: Record<CatalogId, CatalogEntry> = entries;
export const catalogIds = Object.keys(entries) as CatalogId[];
