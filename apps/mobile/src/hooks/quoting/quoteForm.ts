import {
  extraChargeKinds,
  extraChargeSchema,
  groupDigits,
  problem,
  quoteTermNames,
  quoteTermsSchema,
  readPrice,
  services,
  typedField,
  typedPriceField,
  vehicleTypes,
  type MoveRequest,
  type Quote,
  type QuoteTerms,
} from '@moving-quotes/core';
import { z } from 'zod';

/** What the form holds, right or wrong. Its extra charges are null until the mover answers. */
export const quoteValuesSchema = z.object({
  priceKrw: z.string(),
  crew: z.number(),
  trucks: z.object({ type: z.enum(vehicleTypes), count: z.number() }),
  extraCharges: z
    .array(z.object({ kind: z.enum(extraChargeKinds), priceKrw: z.string() }))
    .nullable(),
  includes: z.array(z.enum(services)),
  note: z.string(),
});
export type QuoteValues = z.infer<typeof quoteValuesSchema>;

const typedChargeSchema = extraChargeSchema.extend({
  priceKrw: typedField(readPrice, 'price_format').pipe(extraChargeSchema.shape.priceKrw.unwrap()),
});

/** The wire lets a quote leave its extra charges unstated. The form does not. */
export const quoteFormSchema: z.ZodType<QuoteTerms, QuoteValues> = quoteValuesSchema.extend({
  priceKrw: typedPriceField,
  extraCharges: z
    .array(typedChargeSchema)
    .nullable()
    .refine((charges) => charges !== null, problem('required')),
  note: quoteTermsSchema.shape.note.unwrap(),
});

/** The answers that a mover gives alike from one job to the next. */
export const usualTermsSchema = quoteValuesSchema.pick({
  crew: true,
  trucks: true,
  extraCharges: true,
});
export type UsualTerms = z.infer<typeof usualTermsSchema>;

const typedPrice = (price: number | undefined): string => (price ? groupDigits(price) : '');

/** Terms as the form shows them, with the usual answer where they state none. */
export function valuesFrom(terms: QuoteTerms, usual: UsualTerms): QuoteValues {
  return {
    priceKrw: typedPrice(terms.priceKrw),
    crew: terms.crew ?? usual.crew,
    trucks: terms.trucks ?? usual.trucks,
    extraCharges:
      terms.extraCharges?.map(({ kind, priceKrw }) => ({ kind, priceKrw: typedPrice(priceKrw) })) ??
      usual.extraCharges,
    includes: terms.includes,
    note: terms.note,
  };
}

export function startingValues({ myQuote, wants }: MoveRequest, usual: UsualTerms): QuoteValues {
  return myQuote
    ? valuesFrom(myQuote, usual)
    : { ...usual, priceKrw: '', includes: wants, note: '' };
}

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Keeps what the mover has changed in the form, and takes the rest from the newer quote. */
export function rebased(typed: QuoteValues, before: QuoteValues, after: QuoteValues): QuoteValues {
  const changed = quoteTermNames.filter((name) => !isSame(typed[name], before[name]));
  return { ...after, ...Object.fromEntries(changed.map((name) => [name, typed[name]])) };
}

export function isChoosable(quote: Quote | undefined): boolean {
  return quote?.status === 'submitted' && !quote.outdated;
}

/** Whether the customer sees these very terms. */
export function standsAt(quote: Quote | undefined, terms: QuoteTerms | undefined): boolean {
  return (
    isChoosable(quote) &&
    isSame(quoteTermsSchema.parse(quote), quoteTermsSchema.safeParse(terms).data)
  );
}
