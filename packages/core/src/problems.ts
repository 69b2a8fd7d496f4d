import { limits } from './limits';

const won = (amount: number): string => amount.toLocaleString('en-US');

/** Everything that the server can refuse: the HTTP status and the English message of each code. */
export const problems = {
  required: [400, 'This is required.'],
  invalid: [400, 'This value is not valid.'],
  malformed_request: [400, 'The request could not be read.'],
  malformed_cursor: [400, 'The page cursor is not valid.'],
  forbidden_character: [400, 'The text holds a character that cannot be stored.'],
  name_too_long: [400, `Use at most ${limits.nameLength} characters.`],
  address_too_long: [400, `Use at most ${limits.addressLength} characters.`],
  note_too_long: [400, `Use at most ${limits.noteLength} characters.`],
  inquiry_too_long: [400, `Use at most ${won(limits.inquiryLength)} characters.`],
  review_length: [400, `Write ${limits.shortestReview} to ${limits.noteLength} characters.`],
  stars_range: [400, 'Choose 1 to 5 stars.'],
  date_format: [400, 'Enter a real date as year, month and day, such as 2019-03-05.'],

  mobile_number: [400, 'Enter a Korean mobile number, such as 010-1234-5678.'],
  code_format: [400, `Enter the ${limits.codeDigits}-digit code.`],
  wrong_code: [400, 'That code is wrong, used or expired. Check it or ask for a new one.'],
  social_token_refused: [400, 'The sign-in could not be confirmed. Please try again.'],
  number_locked: [429, `Too many wrong codes. Try again in ${limits.lockMinutes} minutes.`],
  too_many_codes: [429, 'Too many codes were requested. Please try again later.'],
  sms_failed: [503, 'The text message could not be sent. Please try again shortly.'],
  role_already_chosen: [409, 'The role of an account cannot be changed.'],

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

  floor_range: [
    400,
    `Enter a floor from B${-limits.lowestFloor} to ${limits.highestFloor}, not 0.`,
  ],
  outside_korea: [400, 'The pin is not inside a Korean district.'],
  same_address: [400, 'Origin and destination must be different addresses.'],
  date_too_soon: [400, 'The move date must be tomorrow or later.'],
  date_too_far: [400, `The move date must be within ${limits.daysAhead} days.`],
  deadline_passed: [
    400,
    `Quotes for tomorrow closed at ${limits.eveCutoffHour}:00 today. Pick a later date.`,
  ],
  no_items: [400, 'Add at least 1 item.'],
  too_many_items: [400, `A move holds at most ${limits.items} items.`],
  quantity_range: [400, `Each item's quantity is 1 to ${limits.itemQuantity}.`],
  small_move_items: [
    400,
    `A small move holds at most ${limits.smallMoveItems} items. Switch to Home.`,
  ],
  small_move_appliances: [
    400,
    `A small move holds at most ${limits.smallMoveAppliances} large appliances. Switch to Home.`,
  ],
  too_many_photos: [400, `Add at most ${limits.photos} photos.`],
  too_many_open_requests: [409, `You can have at most ${limits.openRequests} open requests.`],
  idempotency_mismatch: [409, 'This Idempotency-Key was already used for another request.'],
  request_open: [409, 'No quote has been chosen for this request yet.'],
  request_matched: [409, 'A quote has already been chosen for this request.'],
  request_completed: [409, 'This move is already completed.'],
  request_cancelled: [409, 'This request was cancelled.'],
  request_expired: [409, 'The quote deadline of this request has passed.'],
  cancel_too_late: [409, 'A move can be cancelled until the day before it. Call the partner.'],

  price_format: [400, 'Enter the price in won, such as 250,000 or 25만.'],
  price_range: [
    400,
    `The price must be from ${won(limits.lowestPriceKrw)} to ${won(limits.highestPriceKrw)} KRW.`,
  ],
  price_step: [400, 'Enter the price in whole hundreds.'],
  request_full: [409, `This request already has ${limits.quotesPerRequest} quotes.`],
  already_quoted: [409, 'You already have a quote on this request. Edit it instead.'],
  quote_withdrawn: [409, 'This quote was withdrawn.'],
  quote_changed: [409, 'The partner has changed this quote. Check the new terms.'],

  move_not_completed: [409, 'A review can be written once the move is completed.'],
  already_reviewed: [409, 'You have already reviewed this move.'],
  already_reported: [409, 'You have already reported this review.'],
  already_answered: [409, 'This inquiry has already been answered.'],

  upload_missing: [400, 'This photo is no longer stored. Please add it again.'],
  upload_too_large: [413, `A photo can be at most ${limits.uploadMegabytes} MB.`],
  upload_too_many_pixels: [
    413,
    `This photo is too large to read. The limit is ${limits.uploadMegapixels} megapixels, and less if it is progressive.`,
  ],
  upload_format: [415, 'Use a JPEG, PNG or WebP photo. HEIC and damaged files cannot be read.'],
  too_many_uploads: [429, `You can upload ${limits.uploadsPerDay} photos a day.`],

  signed_out: [401, 'Please sign in again.'],
  wrong_role: [403, 'This account cannot do that.'],
  not_found: [404, 'This was not found, or is no longer available.'],
  body_too_large: [413, `A request body can be at most ${limits.bodyKilobytes} KB.`],
  unsupported_media_type: [415, 'The request body has an unsupported content type.'],
  rate_limited: [429, 'Too many requests. Please wait a minute.'],
  internal_error: [500, 'Something went wrong on our side. Please try again.'],
  unavailable: [503, 'The service is briefly unavailable. Please try again shortly.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ProblemCode = keyof typeof problems;

/** Problem codes by the dotted path of the faulty field, such as `items.0.qty`. */
export type FieldProblems = Record<string, ProblemCode>;

export function isProblemCode(text: string): text is ProblemCode {
  return Object.hasOwn(problems, text);
}

/** Schemas report a problem code as the message; this keeps that code type-checked. */
export function problem(code: ProblemCode): { error: ProblemCode } {
  return { error: code };
}

/** Parse options that give a problem code to the issues for which a schema names none. */
export const withProblemCodes = {
  error: ({ input }: { input?: unknown }): ProblemCode => (input == null ? 'required' : 'invalid'),
};
