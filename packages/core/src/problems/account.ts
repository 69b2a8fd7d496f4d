import { limits } from '../limits';
import type { ProblemTable } from './table';

export const accountProblems = {
  mobile_number: [400, 'Enter a Korean mobile number, such as 010-1234-5678.'],
  code_format: [400, `Enter the ${limits.codeDigits}-digit code.`],
  wrong_code: [400, 'That code is wrong, used or expired. Check it or ask for a new one.'],
  social_token_refused: [400, 'The sign-in could not be confirmed. Please try again.'],
  operator_not_deletable: [403, "An operator's account cannot be deleted from the app."],
  number_locked: [429, `Too many wrong codes. Try again in ${limits.lockMinutes} minutes.`],
  too_many_codes: [429, 'Too many codes were requested. Please try again later.'],
  sms_failed: [503, 'The text message could not be sent. Please try again shortly.'],
  role_already_chosen: [409, 'The role of an account cannot be changed.'],
} as const satisfies ProblemTable;
