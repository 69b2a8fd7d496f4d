import { z } from 'zod';
import { limits } from '../limits';
import { problem } from '../problems';
import { plainTyping, typedField } from './typing';

const FLOOR = /^(?:(-|b|지하)|지상)?\s*(\d+)\s*(?:층|f)?$/i;
const BASEMENT = /^(?:반\s*지[하층]|지하|지층)(?:층|방)?$/;
/** "3층 옥탑" may be the third floor or the roof above it, so a number beside it settles nothing. */
const ROOFTOP = /옥탑|옥상|루프탑|roof/i;

export const floorSchema = z
  .int(problem('floor_range'))
  .min(limits.lowestFloor, problem('floor_range'))
  .max(limits.highestFloor, problem('floor_range'))
  .refine((floor) => floor !== 0, problem('floor_range'));

/** Reads `3`, `3층` or `3F`, and below ground `-1`, `B1`, `지하 1층` or `반지하`. */
function readFloor(typed: string): number | undefined {
  const text = plainTyping(typed);
  if (BASEMENT.test(text)) return -1;
  const [, below, level] = FLOOR.exec(text) ?? [];
  return level === undefined ? undefined : Number(level) * (below ? -1 : 1);
}

export const typedFloorField = z
  .string()
  .refine((typed) => !ROOFTOP.test(plainTyping(typed)), problem('rooftop_floor'))
  .pipe(typedField(readFloor, 'floor_range'))
  .pipe(floorSchema);
