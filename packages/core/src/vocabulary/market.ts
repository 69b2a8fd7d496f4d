export const moveTypes = ['small', 'home'] as const;
export type MoveType = (typeof moveTypes)[number];

export const timeSlots = ['am', 'pm', 'flexible'] as const;
export type TimeSlot = (typeof timeSlots)[number];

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
