import { limits, type addressProblems } from '@moving-quotes/core';

export const address: Record<keyof typeof addressProblems, string> = {
  floor_range: `B${-limits.lowestFloor}부터 ${limits.highestFloor}층까지 입력해 주세요. 0층은 없어요.`,
  outside_korea: '핀을 국내 시/군/구 안에 놓아 주세요.',
};
