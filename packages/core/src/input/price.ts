import { z } from 'zod';
import { groupDigits } from '../digits';
import { limits } from '../limits';
import { problem } from '../problems';
import { plainTyping, typedField } from './typing';

const WHOLE = String.raw`\d{1,3}(?:,\d{3})+|\d+`;
const BELOW_MAN = new RegExp(String.raw`^(?:(\d*)천)?(?:(\d*)백)?(${WHOLE})?$`);
// Four places at most, so that the product is a whole number of won.
const DECIMAL_MAN = /^\d+\.\d{1,4}$/;

/** Reads `5000`, `5,000` or `5천5백`. A unit with no digit before it counts once. */
function readBelowMan(text: string): number {
  const match = BELOW_MAN.exec(text);
  if (!match) return NaN;
  const [, thousands, hundreds, ones = '0'] = match;
  const times = (digits: string | undefined): number => (digits === '' ? 1 : Number(digits ?? 0));
  return times(thousands) * 1000 + times(hundreds) * 100 + Number(ones.replaceAll(',', ''));
}

function readMan(text: string): number {
  return Math.round((DECIMAL_MAN.test(text) ? Number(text) : readBelowMan(text || '1')) * 10_000);
}

/** Reads a price as people write it: `250,000`, `₩250,000`, `25만 5천 원`, `25.5만`. */
export function readPrice(typed: string): number | undefined {
  // Korean keyboards type the won sign as a backslash.
  const text = plainTyping(typed)
    .replace(/\s/g, '')
    .replace(/^(₩|\\|krw)|(원|won|krw)$/gi, '');
  const [first = '', second, ...more] = text.split('만');
  if (text === '' || more.length > 0) return undefined;
  const price = second === undefined ? readBelowMan(first) : readMan(first) + readBelowMan(second);
  return Number.isFinite(price) ? price : undefined;
}

/** A price in the units that Koreans say it in: `25만 원`, `25만 5,000원`. */
export function priceInWords(priceKrw: number): string {
  const man = Math.floor(priceKrw / 10_000);
  const rest = priceKrw % 10_000;
  if (man === 0) return `${groupDigits(rest)}원`;
  return `${groupDigits(man)}만 ${rest === 0 ? '' : groupDigits(rest)}원`;
}

export const priceSchema = z
  .number()
  .min(limits.lowestPriceKrw, problem('price_range'))
  .max(limits.highestPriceKrw, problem('price_range'))
  .refine((price) => price % limits.priceStepKrw === 0, problem('price_step'));

export const typedPriceField = typedField(readPrice, 'price_format').pipe(priceSchema);
