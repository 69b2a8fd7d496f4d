// The package's index would pull every country's numbers into the app.
import { format, validate } from 'stdnum/lib/cjs/kr/brn.js';
import { z } from 'zod';
import type { ProblemCode } from '../problems';
import { ungrouped } from './typing';

export const REGISTRATION_DIGITS = 10;

function registrationProblem(digits: string): ProblemCode | undefined {
  if (digits === '') return 'required';
  if (digits.length !== REGISTRATION_DIGITS || /\D/.test(digits)) return 'registration_length';
  const result = validate(digits);
  if (result.isValid) return undefined;
  return result.error.name === 'InvalidChecksum'
    ? 'registration_check_digit'
    : 'registration_structure';
}

/** A business registration number (사업자등록번호) however it was typed, as its ten digits. */
export const registrationNumberField = z
  .string()
  .overwrite(ungrouped)
  .superRefine((digits, context) => {
    const message = registrationProblem(digits);
    if (message) context.addIssue({ code: 'custom', message });
  });

export function formatRegistrationNumber(digits: string): string {
  return format(digits);
}
