import { addDays, koreanDay, type Day, type Instant, type MoveType } from '@moving-quotes/core';

/** How many days ahead a mover can look in one tap. */
export const spans = [7, 30] as const;

export type FeedChoice = {
  /** One day, or a number of days from today. */
  when?: Day | (typeof spans)[number];
  moveType?: MoveType;
  hideQuoted?: boolean;
};

export function isFiltered(choice: FeedChoice): boolean {
  return Object.values(choice).some(Boolean);
}

export function feedQuery(
  { when, moveType, hideQuoted }: FeedChoice,
  now: Instant,
): { dateFrom?: Day; dateTo?: Day; moveType?: MoveType; hideQuoted?: string } {
  const dates =
    typeof when === 'number'
      ? { dateTo: addDays(koreanDay(now), when) }
      : { dateFrom: when, dateTo: when };
  return { ...dates, moveType, hideQuoted: hideQuoted ? 'true' : undefined };
}
