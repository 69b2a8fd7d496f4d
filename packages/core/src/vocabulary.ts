export const roles = ['customer', 'partner', 'operator'] as const;
export type Role = (typeof roles)[number];

export const languages = ['ko', 'en'] as const;
export type Language = (typeof languages)[number];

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

export const verificationStatuses = ['pending', 'approved', 'rejected', 'suspended'] as const;
export type VerificationStatus = (typeof verificationStatuses)[number];

export const submissionStatuses = ['pending', 'approved', 'rejected', 'replaced'] as const;
export type SubmissionStatus = (typeof submissionStatuses)[number];

export const verificationEvents = ['submit', 'approve', 'reject', 'suspend', 'reinstate'] as const;
export type VerificationEvent = (typeof verificationEvents)[number];

export const businessFields = [
  'businessName',
  'bizRegNo',
  'representativeName',
  'openedOn',
  'businessPhone',
] as const;
export type BusinessField = (typeof businessFields)[number];

export const requiredDocumentKinds = ['business_registration', 'transport_permit'] as const;
export const documentKinds = [
  ...requiredDocumentKinds,
  'vehicle_registration',
  'cargo_insurance',
] as const;
export type DocumentKind = (typeof documentKinds)[number];

export const issueTargets = [
  ...businessFields,
  'vehicleType',
  'regions',
  'moveTypes',
  ...documentKinds,
] as const;
export type IssueTarget = (typeof issueTargets)[number];

export const issueCodes = [
  'unreadable',
  'cropped',
  'wrong_document',
  'expired',
  'name_mismatch',
  'number_mismatch',
  'business_closed',
  'duplicate',
  'other',
] as const;
export type IssueCode = (typeof issueCodes)[number];

export const requiredChecks = [
  'registration_matches',
  'business_active',
  'permit_matches',
] as const;
export const approvalChecks = [...requiredChecks, 'insurance_valid'] as const;
export type ApprovalCheck = (typeof approvalChecks)[number];

/** Stands in for the name of a deleted account; replies carry a flag beside it for translation. */
export const FORMER_USER = 'Former user';
