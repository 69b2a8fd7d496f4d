import {
  nextState,
  verificationLifecycle,
  type ProblemCode,
  type VerificationEvent,
  type VerificationStatus,
} from '@moving-quotes/core';
import { refuse } from '../../errors';
import type { PartnerRecord } from '../partners/records';

/** The status that an event gives a partner, or the given refusal if the lifecycle forbids it. */
export function statusAfter(
  partner: PartnerRecord | undefined,
  event: VerificationEvent,
  otherwise: ProblemCode,
): VerificationStatus {
  const next = nextState(
    verificationLifecycle,
    partner?.verification ?? null,
    event,
    event === 'submit' ? 'partner' : 'operator',
  );
  return (next === 'earlier' ? partner?.suspension?.earlier : next) ?? refuse(otherwise);
}
