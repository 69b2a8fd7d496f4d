import type { VerificationEvent, VerificationStatus } from '../vocabulary';
import type { Lifecycle } from './table';

/**
 * An approved partner stays approved while a change of theirs is reviewed, and if it fails. A
 * revoked one is suspended, with `rejected` as the earlier state that reinstating returns them to.
 */
export const verificationLifecycle: Lifecycle<
  VerificationStatus | null,
  VerificationEvent,
  VerificationStatus | 'earlier'
> = [
  [null, 'submit', 'partner', 'pending'],
  ['pending', 'submit', 'partner', 'pending'],
  ['rejected', 'submit', 'partner', 'pending'],
  ['approved', 'submit', 'partner', 'approved'],
  ['approved', 'withdraw', 'partner', 'approved'],
  ['pending', 'approve', 'operator', 'approved'],
  ['approved', 'approve', 'operator', 'approved'],
  ['pending', 'reject', 'operator', 'rejected'],
  ['approved', 'reject', 'operator', 'approved'],
  ['approved', 'recheck', 'operator', 'approved'],
  ['pending', 'suspend', 'operator', 'suspended'],
  ['approved', 'suspend', 'operator', 'suspended'],
  ['rejected', 'suspend', 'operator', 'suspended'],
  ['approved', 'revoke', 'operator', 'suspended'],
  ['suspended', 'revoke', 'operator', 'suspended'],
  ['suspended', 'reinstate', 'operator', 'earlier'],
];
