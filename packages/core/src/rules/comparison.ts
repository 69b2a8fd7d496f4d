import type { QuoteSort, Service } from '../vocabulary';
import type { Quote } from '../wire/quote';

interface Comparable {
  priceKrw: number;
  createdAt: string;
  partner: { ratingAvg: number; ratingCount: number };
}

type Order = (a: Comparable, b: Comparable) => number;

const cheaper: Order = (a, b) => a.priceKrw - b.priceKrw;
// A partner without reviews has an average of 0, and so comes last.
const betterRated: Order = (a, b) => b.partner.ratingAvg - a.partner.ratingAvg;
const moreReviewed: Order = (a, b) => b.partner.ratingCount - a.partner.ratingCount;
const earlier: Order = (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt);

const orders: Record<QuoteSort, Order> = {
  price: (a, b) => cheaper(a, b) || betterRated(a, b) || earlier(a, b),
  rating: (a, b) => betterRated(a, b) || moreReviewed(a, b) || cheaper(a, b) || earlier(a, b),
};

export function sortQuotes<Item extends Comparable>(
  quotes: readonly Item[],
  sort: QuoteSort,
): Item[] {
  return [...quotes].sort(orders[sort]);
}

/** The services that the customer asked for and a quote leaves out. */
export function missingServices(
  wants: readonly Service[],
  includes: readonly Service[],
): Service[] {
  return wants.filter((service) => !includes.includes(service));
}

export function gapToLowest(priceKrw: number, quotes: readonly { priceKrw: number }[]): number {
  return priceKrw - Math.min(priceKrw, ...quotes.map((quote) => quote.priceKrw));
}

export interface Appraisal {
  gap: number;
  missing: Service[];
  /** The lowest of the quotes that hold no surprise. A lone quote is the best of nothing. */
  isBestDeal: boolean;
}

type Offer = Pick<Quote, 'priceKrw' | 'includes' | 'extraCharges' | 'outdated'>;

/** Whether a quote's price is the whole price: it is current, complete, and rules out extras. */
export function isAllIn(quote: Offer, wants: readonly Service[]): boolean {
  return (
    !quote.outdated &&
    quote.extraCharges?.length === 0 &&
    missingServices(wants, quote.includes).length === 0
  );
}

/** How one quote stands among all of a request's quotes. */
export function appraise(
  quote: Offer,
  quotes: readonly Offer[],
  wants: readonly Service[],
): Appraisal {
  const allIn = quotes.filter((other) => isAllIn(other, wants));
  return {
    gap: gapToLowest(
      quote.priceKrw,
      quotes.filter((other) => !other.outdated),
    ),
    missing: missingServices(wants, quote.includes),
    isBestDeal:
      quotes.length > 1 && isAllIn(quote, wants) && gapToLowest(quote.priceKrw, allIn) === 0,
  };
}
