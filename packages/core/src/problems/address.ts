import { limits } from '../limits';
import type { ProblemTable } from './table';

export const addressProblems = {
  floor_range: [
    400,
    `Enter a floor from B${-limits.lowestFloor} to ${limits.highestFloor}, not 0.`,
  ],
  rooftop_floor: [400, 'Which floor is the rooftop room on? Above three storeys, enter 4.'],
  street_required: [400, 'Add the street and building number.'],
  outside_korea: [400, 'The pin is not inside a Korean district.'],
} as const satisfies ProblemTable;
