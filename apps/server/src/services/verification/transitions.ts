import {
  nextState,
  verificationLifecycle,
  type Actor,
  type ProblemCode,
  type VerificationEvent,
  type VerificationStatus,
} from '@moving-quotes/core';
import { refuse } from '../../errors';
import type { PartnerRecord } from '../partners/records';

/** What the caller is told when the lifecycle has no row for an event. */
const refusals: Record<VerificationEvent, ProblemCode> = {
  submit: 'partner_suspended',
  withdraw: 'not_approved',
  approve: 'already_suspended',
  reject: 'already_suspended',
  suspend: 'already_suspended',
  reinstate: 'not_suspended',
  revoke: 'not_approved',
  recheck: 'not_approved',
};

/** The status that an event gives a partner. Refuses an event that the lifecycle forbids. */
export function statusAfter(
  partner: PartnerRecord | undefined,
  event: VerificationEvent,
  actor: Actor,
): VerificationStatus {
  const next = nextState(verificationLifecycle, partner?.verification ?? null, event, actor);
  return (next === 'earlier' ? partner?.suspension?.earlier : next) ?? refuse(refusals[event]);
}
