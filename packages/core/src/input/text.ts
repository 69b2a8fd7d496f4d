import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { limits } from '../limits';
import { problem, type ProblemCode } from '../problems';
import { plainTyping } from './typing';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
// In UTF-16 units; the longest emoji takes 15. Marks can be piled on one letter without end.
const LONGEST_CHARACTER = 16;

/** Counts as a person does: a family emoji or a decomposed syllable is one character. */
export function characterCount(text: string): number {
  return countGraphemes(text.trim());
}

/** Free text, kept as typed apart from the space around it. */
function freeText(maxLength: number, tooLong: ProblemCode): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE.test(text), problem('forbidden_character'))
    .refine(
      (text) =>
        text.length <= maxLength ||
        (text.length <= maxLength * LONGEST_CHARACTER && characterCount(text) <= maxLength),
      problem(tooLong),
    );
}

function filled(schema: z.ZodString): z.ZodString {
  return schema.refine((text) => plainTyping(text) !== '', problem('required'));
}

export const nameText = filled(freeText(limits.nameLength, 'name_too_long'));
export const addressText = freeText(limits.addressLength, 'address_too_long');
export const addressLabelText = filled(addressText);
export const noteText = freeText(limits.noteLength, 'note_too_long');
export const reasonText = filled(noteText);
export const inquiryText = filled(freeText(limits.inquiryLength, 'inquiry_too_long'));
export const reviewText = freeText(limits.noteLength, 'review_length').refine(
  (text) => characterCount(text) >= limits.shortestReview,
  problem('review_length'),
);
