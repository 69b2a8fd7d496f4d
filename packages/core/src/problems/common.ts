import { limits } from '../limits';
import type { ProblemTable } from './table';

export const commonProblems = {
  required: [400, 'This is required.'],
  invalid: [400, 'This value is not valid.'],
  malformed_request: [400, 'The request could not be read.'],
  malformed_cursor: [400, 'The page cursor is not valid.'],
  forbidden_character: [400, 'The text holds a character that cannot be stored.'],
  name_too_long: [400, `Use at most ${limits.nameLength} characters.`],
  address_too_long: [400, `Use at most ${limits.addressLength} characters.`],
  note_too_long: [400, `Use at most ${limits.noteLength} characters.`],
  date_format: [400, 'Enter a real date as year, month and day, such as 2019-03-05.'],
  signed_out: [401, 'Please sign in again.'],
  wrong_role: [403, 'This account cannot do that.'],
  not_found: [404, 'This was not found, or is no longer available.'],
  body_too_large: [413, `A request body can be at most ${limits.bodyKilobytes} KB.`],
  unsupported_media_type: [415, 'The request body has an unsupported content type.'],
  too_many_requests: [429, `You can post ${limits.requestsPerDay} requests a day.`],
  too_many_edits: [429, `You can make ${limits.editsPerDay} edits a day.`],
  too_many_applications: [429, `You can send ${limits.applicationsPerDay} applications a day.`],
  too_many_inquiries: [429, `You can send ${limits.inquiriesPerDay} inquiries a day.`],
  too_many_reports: [429, `You can report ${limits.reportsPerDay} reviews a day.`],
  rate_limited: [429, 'Too many requests. Please wait a minute.'],
  internal_error: [500, 'Something went wrong on our side. Please try again.'],
  unavailable: [503, 'The service is briefly unavailable. Please try again shortly.'],
} as const satisfies ProblemTable;
