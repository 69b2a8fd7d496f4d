import { groupDigits } from '../digits';
import { limits } from '../limits';
import type { ProblemTable } from './table';

export const supportProblems = {
  inquiry_too_long: [400, `Use at most ${groupDigits(limits.inquiryLength)} characters.`],
  review_length: [400, `Write ${limits.shortestReview} to ${limits.noteLength} characters.`],
  stars_range: [400, 'Choose 1 to 5 stars.'],
  move_not_completed: [409, 'A review can be written once the move is completed.'],
  already_reviewed: [409, 'You have already reviewed this move.'],
  already_reported: [409, 'You have already reported this review.'],
  already_answered: [409, 'This inquiry has already been answered.'],
} as const satisfies ProblemTable;
