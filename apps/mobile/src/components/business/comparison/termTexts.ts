import type { QuoteTerms } from '@moving-quotes/core';

import type { Formats } from '@/i18n/formats';

export const namedTerms = ['extraCharges', 'crew', 'trucks', 'includes'] as const;

/** Each term in words, beside the price and the note. */
export function termTexts(
  { extraCharges, crew, trucks, includes }: QuoteTerms,
  format: Formats,
): Record<(typeof namedTerms)[number], string> {
  return {
    extraCharges: format.extraCharges(extraCharges),
    crew: format.crew(crew),
    trucks: format.trucks(trucks),
    includes: format.services(includes),
  };
}
