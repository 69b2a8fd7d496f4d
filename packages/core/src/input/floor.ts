import { z } from 'zod';
import { limits } from '../limits';
import { problem } from '../problems';
import { plainTyping, typedField } from './typing';

const FLOOR = /^(-|b|지하)?\s*(\d+)\s*(?:층|f)?$/i;

export const floorSchema = z
  .int(problem('floor_range'))
  .min(limits.lowestFloor, problem('floor_range'))
  .max(limits.highestFloor, problem('floor_range'))
  .refine((floor) => floor !== 0, problem('floor_range'));

/** Reads `3`, `3층` or `3F`, and below ground `-1`, `B1`, `지하 1층` or `반지하`. */
function readFloor(typed: string): number | undefined {
  const text = plainTyping(typed);
  if (text === '반지하') return -1;
  const [, below, level] = FLOOR.exec(text) ?? [];
  return level === undefined ? undefined : Number(level) * (below ? -1 : 1);
}

export const typedFloorField = typedField(readFloor, 'floor_range').pipe(floorSchema);
