import type { ProblemTable } from './table';

export const verificationProblems = {
  business_phone: [400, 'Enter a Korean mobile, landline, 070 or 15xx number.'],
  registration_length: [400, 'A business registration number has 10 digits.'],
  registration_structure: [400, 'No business registration number has this form.'],
  registration_check_digit: [400, 'The check digit does not match. Look for a typo.'],
  opened_in_future: [400, 'The opening date cannot be in the future.'],
  choose_one: [400, 'Choose at least one.'],
  unknown_region: [400, 'This is not a known province or district.'],
  business_registration_missing: [400, 'Add the business registration certificate.'],
  transport_permit_missing: [400, 'Add the transport permit.'],
  document_repeated: [400, 'Each kind of document can be added once.'],
  checks_missing: [400, 'Tick the registration, business and permit checks to approve.'],
  verification_required: [403, 'Get verified to see requests and send quotes.'],
  verification_pending: [403, 'Verification pending'],
  verification_rejected: [403, 'Your application was rejected. Fix and resubmit it to quote.'],
  partner_suspended: [403, 'This partner account is suspended.'],
  submission_replaced: [409, 'The partner has replaced this application with a newer one.'],
  submission_decided: [409, 'Another operator has already decided this application.'],
  registration_taken: [409, 'Another verified partner holds this registration number.'],
  already_suspended: [409, 'This partner is suspended.'],
  not_suspended: [409, 'This partner is not suspended.'],
} as const satisfies ProblemTable;
