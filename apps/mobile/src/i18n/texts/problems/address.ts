import { limits, type addressProblems } from '@moving-quotes/core';

export const address: Record<keyof typeof addressProblems, string> = {
  floor_range: `B${-limits.lowestFloor}부터 ${limits.highestFloor}층까지 입력해 주세요. 0층은 없어요.`,
  rooftop_floor: '옥탑방이 몇 층인가요? 3층 건물의 옥탑이면 4층이에요.',
  street_required: '도로명과 건물 번호까지 입력해 주세요.',
  outside_korea: '국내 주소만 이용할 수 있어요.',
};
