import { DAY, endOfDay, type Day, type Instant } from '../calendar';
import { limits } from '../limits';
import type { NewAddress } from '../wire/new-request';

/** Who reads each part of an address. A new field fails to compile until it is listed here. */
const addressPrivacy = {
  floor: 'public',
  hasElevator: 'public',
  truckAccess: 'public',
  label: 'private',
  detail: 'private',
  lat: 'private',
  lon: 'private',
} as const satisfies Record<keyof NewAddress, 'public' | 'private'>;

type Privacy = typeof addressPrivacy;
type AddressPart<Which> = {
  [Field in keyof NewAddress as Privacy[Field] extends Which ? Field : never]: NewAddress[Field];
};

/** What every bidder reads. */
export type PublicAddress = AddressPart<'public'>;
/** What only the customer and the chosen partner read. */
export type PrivateAddress = AddressPart<'private'>;

export function addressPart<Which extends 'public' | 'private'>(
  address: NewAddress,
  which: Which,
): AddressPart<Which> {
  const fields = Object.entries(address).filter(
    ([field]) => addressPrivacy[field as keyof Privacy] === which,
  );
  return Object.fromEntries(fields) as AddressPart<Which>;
}

/** When the chosen partner stops seeing the customer's address and phone number. */
export function contactClosesAt(moveDate: Day, completedAt: Instant | null): Instant {
  return Math.max(endOfDay(moveDate), completedAt ?? 0) + limits.contactDaysAfterCompletion * DAY;
}
