import { addDays, type Day } from '../calendar';

/** The partner is reminded this many days before a policy's last day. */
const REMINDER_DAYS = [30, 7] as const;
export const INSURANCE_WARNING_DAYS = REMINDER_DAYS[0];

/** A policy covers the whole of its last day. */
export function isInsured(insuredUntil: Day | null, today: Day): boolean {
  return insuredUntil !== null && today <= insuredUntil;
}

/** The policy is about to end, or has ended. */
export function needsRenewal(insuredUntil: Day | null, today: Day): boolean {
  return insuredUntil !== null && insuredUntil <= addDays(today, INSURANCE_WARNING_DAYS);
}

/** The days of a policy's notices, earliest first: each reminder, then the day that cover is gone. */
export function insuranceNoticeDays(insuredUntil: Day): Day[] {
  return [...REMINDER_DAYS.map((days) => addDays(insuredUntil, -days)), addDays(insuredUntil, 1)];
}

/**
 * The last day of cover once a submission is approved. The operator's tick vouches for its policy;
 * without the tick, no more is kept than was vouched for before.
 */
export function coverAfterApproval(approval: {
  policyEnd: Day | undefined;
  ticked: boolean;
  coverBefore: Day | null;
}): Day | null {
  const { policyEnd, ticked, coverBefore } = approval;
  if (!policyEnd) return null;
  if (ticked) return policyEnd;
  return coverBefore && (coverBefore < policyEnd ? coverBefore : policyEnd);
}
