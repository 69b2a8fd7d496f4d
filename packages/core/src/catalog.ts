export const catalogGroups = ['furniture', 'appliances', 'other'] as const;
export type CatalogGroup = (typeof catalogGroups)[number];

export const itemSizes = {
  single: { ko: '싱글', en: 'Single' },
  super_single: { ko: '슈퍼싱글', en: 'Super single' },
  double: { ko: '더블', en: 'Double' },
  queen: { ko: '퀸', en: 'Queen' },
  king: { ko: '킹', en: 'King' },
  under_200l: { ko: '200L 미만', en: 'Under 200 L' },
  up_to_500l: { ko: '200~500L', en: '200–500 L' },
  over_500l: { ko: '500L 초과 (양문형)', en: 'Over 500 L' },
  up_to_15kg: { ko: '15kg 이하', en: 'Up to 15 kg' },
  over_15kg: { ko: '15kg 초과', en: 'Over 15 kg' },
  stacked: { ko: '건조기 일체형', en: 'With dryer on top' },
  under_100cm: { ko: '너비 100cm 미만', en: 'Under 100 cm wide' },
  up_to_200cm: { ko: '너비 100~200cm', en: '100–200 cm wide' },
  over_200cm: { ko: '너비 200cm 초과', en: 'Over 200 cm wide' },
  two_seats: { ko: '1~2인용', en: '1–2 seats' },
  three_seats: { ko: '3인용', en: '3 seats' },
  four_seats: { ko: '4인용 이상', en: '4 seats or more' },
  under_50in: { ko: '50인치 미만', en: 'Under 50 in' },
  up_to_65in: { ko: '50~65인치', en: '50–65 in' },
  over_65in: { ko: '65인치 초과', en: 'Over 65 in' },
};
export type ItemSize = keyof typeof itemSizes;
export const itemSizeIds = Object.keys(itemSizes) as ItemSize[];

const bedSizes = ['single', 'super_single', 'double', 'queen', 'king'] as const;

interface CatalogEntry {
  group: CatalogGroup;
  ko: string;
  en: string;
  /** Counts towards a small move's limit on large appliances. */
  large?: true;
  /** Given for the items whose size sets the price. */
  sizes?: readonly ItemSize[];
}

const entries = {
  bed: { group: 'furniture', ko: '침대', en: 'Bed', sizes: bedSizes },
  mattress: { group: 'furniture', ko: '매트리스', en: 'Mattress', sizes: bedSizes },
  desk: { group: 'furniture', ko: '책상', en: 'Desk' },
  chair: { group: 'furniture', ko: '의자', en: 'Chair' },
  wardrobe: {
    group: 'furniture',
    ko: '옷장',
    en: 'Wardrobe',
    sizes: ['under_100cm', 'up_to_200cm', 'over_200cm'],
  },
  drawers: { group: 'furniture', ko: '서랍장', en: 'Drawers' },
  bookcase: { group: 'furniture', ko: '책장', en: 'Bookcase' },
  sofa: {
    group: 'furniture',
    ko: '소파',
    en: 'Sofa',
    sizes: ['two_seats', 'three_seats', 'four_seats'],
  },
  dining_table: { group: 'furniture', ko: '식탁', en: 'Dining table' },
  dressing_table: { group: 'furniture', ko: '화장대', en: 'Dressing table' },
  tv_stand: { group: 'furniture', ko: '거실장', en: 'TV stand' },
  clothes_rack: { group: 'furniture', ko: '행거', en: 'Clothes rack' },
  fridge: {
    group: 'appliances',
    ko: '냉장고',
    en: 'Fridge',
    large: true,
    sizes: ['under_200l', 'up_to_500l', 'over_500l'],
  },
  kimchi_fridge: { group: 'appliances', ko: '김치냉장고', en: 'Kimchi fridge', large: true },
  washer: {
    group: 'appliances',
    ko: '세탁기',
    en: 'Washer',
    large: true,
    sizes: ['up_to_15kg', 'over_15kg', 'stacked'],
  },
  dryer: { group: 'appliances', ko: '건조기', en: 'Dryer', large: true },
  standing_aircon: { group: 'appliances', ko: '스탠드 에어컨', en: 'Standing AC', large: true },
  wall_aircon: { group: 'appliances', ko: '벽걸이 에어컨', en: 'Wall AC' },
  tv: { group: 'appliances', ko: 'TV', en: 'TV', sizes: ['under_50in', 'up_to_65in', 'over_65in'] },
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
