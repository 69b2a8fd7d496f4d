import type { VerificationEvent, VerificationStatus } from '../vocabulary';
import type { Lifecycle } from './table';

/** An approved partner stays approved while a change of theirs is reviewed, and if it fails. */
export const verificationLifecycle: Lifecycle<
  VerificationStatus | null,
  VerificationEvent,
  VerificationStatus | 'earlier'
> = [
  [null, 'submit', 'partner', 'pending'],
  ['pending', 'submit', 'partner', 'pending'],
  ['rejected', 'submit', 'partner', 'pending'],
  ['approved', 'submit', 'partner', 'approved'],
  ['pending', 'approve', 'operator', 'approved'],
  ['approved', 'approve', 'operator', 'approved'],
  ['pending', 'reject', 'operator', 'rejected'],
  ['approved', 'reject', 'operator', 'approved'],
  ['pending', 'suspend', 'operator', 'suspended'],
  ['approved', 'suspend', 'operator', 'suspended'],
  ['rejected', 'suspend', 'operator', 'suspended'],
  ['suspended', 'reinstate', 'operator', 'earlier'],
];
