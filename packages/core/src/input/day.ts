import { z } from 'zod';
import type { Day } from '../calendar';
import { problem } from '../problems';
import { plainTyping, typedField } from './typing';

const SEPARATED = /^(\d{4})\s*[-./년\s]\s*(\d{1,2})\s*[-./월\s]\s*(\d{1,2})\s*[.일]?$/;
const RUN_TOGETHER = /^(\d{4})(\d{2})(\d{2})$/;

export const daySchema = z.iso
  .date(problem('date_format'))
  .refine((day) => day >= '1900', problem('date_format'));

/** Reads `2019-03-05`, `2019. 3. 5.`, `20190305` or `2019년 3월 5일`. */
function readDay(typed: string): Day | undefined {
  const text = plainTyping(typed);
  const parts = (SEPARATED.exec(text) ?? RUN_TOGETHER.exec(text))?.slice(1);
  return parts?.map((part) => part.padStart(2, '0')).join('-');
}

export const typedDayField = typedField(readDay, 'date_format').pipe(daySchema);
