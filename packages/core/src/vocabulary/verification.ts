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
