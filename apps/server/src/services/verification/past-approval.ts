import type { PartnerRecord } from '../partners/records';

/** Whether customers may have dealt with this partner. It stays true once the approval is revoked. */
export function wasEverApproved({ verifiedAt, formerNumberHash }: PartnerRecord): boolean {
  return verifiedAt !== null || formerNumberHash !== null;
}
