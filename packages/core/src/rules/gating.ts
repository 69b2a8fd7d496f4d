import type { ProblemCode } from '../problems';
import type { VerificationStatus } from '../vocabulary';

interface Gate {
  seesRequests: boolean;
  seesPhotosAndNotes: boolean;
  /** Why the partner may not quote; absent when they may. */
  quoteProblem?: ProblemCode;
}

const closed = (quoteProblem: ProblemCode): Gate => ({
  seesRequests: false,
  seesPhotosAndNotes: false,
  quoteProblem,
});

const gates: Record<VerificationStatus | 'none', Gate> = {
  none: closed('verification_required'),
  rejected: closed('verification_rejected'),
  suspended: closed('partner_suspended'),
  pending: { ...closed('verification_pending'), seesRequests: true },
  approved: { seesRequests: true, seesPhotosAndNotes: true },
};

/** What a partner may see and do. One who has not applied has no status. */
export function gateFor(verification: VerificationStatus | null | undefined): Gate {
  return gates[verification ?? 'none'];
}
