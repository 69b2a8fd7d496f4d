export const verificationStatuses = ['pending', 'approved', 'rejected', 'suspended'] as const;
export type VerificationStatus = (typeof verificationStatuses)[number];

export const submissionStatuses = [
  'pending',
  'approved',
  'rejected',
  'replaced',
  'withdrawn',
] as const;
export type SubmissionStatus = (typeof submissionStatuses)[number];

export const verificationEvents = [
  'submit',
  'withdraw',
  'approve',
  'reject',
  'suspend',
  'reinstate',
  'revoke',
  'recheck',
] as const;
export type VerificationEvent = (typeof verificationEvents)[number];

/** 운송사업, which carries goods itself, and 운송주선사업, which arranges carriage. */
export const permitTypes = ['carrier', 'broker'] as const;
export type PermitType = (typeof permitTypes)[number];

export const businessFields = [
  'businessName',
  'bizRegNo',
  'representativeName',
  'openedOn',
  'businessPhone',
  'permitNo',
  'permitType',
] as const;
export type BusinessField = (typeof businessFields)[number];

export const offeringFields = ['vehicleType', 'moveTypes', 'regions'] as const;

export const requiredDocumentKinds = ['business_registration', 'transport_permit'] as const;
export const documentKinds = [
  ...requiredDocumentKinds,
  'vehicle_registration',
  'cargo_insurance',
] as const;
export type DocumentKind = (typeof documentKinds)[number];

export const issueTargets = [...businessFields, ...offeringFields, ...documentKinds] as const;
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

/** What two accounts can have in common that two businesses cannot. */
export const sharedDetails = ['bizRegNo', 'permitNo', 'businessPhone', 'document'] as const;
export type SharedDetail = (typeof sharedDetails)[number];

export const requiredChecks = [
  'registration_matches',
  'business_active',
  'permit_matches',
] as const;
export const approvalChecks = [...requiredChecks, 'insurance_valid'] as const;
export type ApprovalCheck = (typeof approvalChecks)[number];
