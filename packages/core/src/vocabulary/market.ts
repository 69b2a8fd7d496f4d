export const moveTypes = ['small', 'home'] as const;
export type MoveType = (typeof moveTypes)[number];

export const timeSlots = ['am', 'pm', 'flexible'] as const;

export const vehicleTypes = ['1t', '2.5t', '5t', 'other'] as const;
export type VehicleType = (typeof vehicleTypes)[number];

export const services = [
  'packing',
  'unpacking',
  'loading',
  'ladder_truck',
  'furniture_assembly',
  'aircon_install',
  'disposal',
  'extra_helper',
] as const;
export type Service = (typeof services)[number];

/** Whether a truck can park at an address. */
export const truckAccesses = ['yes', 'no', 'unknown'] as const;

export const extraChargeKinds = [
  'stairs',
  'long_carry',
  'waiting',
  'extra_items',
  'ladder_truck',
  'other',
] as const;
export type ExtraChargeKind = (typeof extraChargeKinds)[number];

/** Who ended a cancelled move. */
export const cancelReasons = [
  'customer',
  'partner_backed_out',
  'partner_left',
  'operator',
] as const;
export type CancelReason = (typeof cancelReasons)[number];

/** A draft lives only on the customer's device, so the server has no status for it. */
export const requestStatuses = ['open', 'matched', 'completed', 'cancelled', 'expired'] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export const quoteStatuses = ['submitted', 'withdrawn', 'won', 'lost'] as const;
export type QuoteStatus = (typeof quoteStatuses)[number];

export const lossReasons = ['other_chosen', 'request_cancelled', 'request_expired'] as const;
export type LossReason = (typeof lossReasons)[number];

export const quoteSorts = ['price', 'rating'] as const;
export type QuoteSort = (typeof quoteSorts)[number];

export const jobGroups = ['quoted', 'matched', 'completed', 'closed'] as const;
export type JobGroup = (typeof jobGroups)[number];
