import { groupDigits, limits, type supportProblems } from '@moving-quotes/core';

export const support: Record<keyof typeof supportProblems, string> = {
  inquiry_too_long: `${groupDigits(limits.inquiryLength)}자 이내로 입력해 주세요.`,
  review_length: `${limits.shortestReview}자 이상 ${limits.noteLength}자 이내로 적어 주세요.`,
  stars_range: '별점을 1~5개 중에서 골라 주세요.',
  move_not_completed: '후기는 이사가 끝난 뒤에 쓸 수 있어요.',
  already_reviewed: '이미 후기를 남긴 이사예요.',
  already_reported: '이미 신고한 후기예요.',
  already_answered: '이미 답변한 문의예요.',
};
