import { limits, type accountProblems } from '@moving-quotes/core';

export const account: Record<keyof typeof accountProblems, string> = {
  mobile_number: '010-1234-5678처럼 국내 휴대폰 번호를 입력해 주세요.',
  code_format: `인증번호 ${limits.codeDigits}자리를 입력해 주세요.`,
  wrong_code: '인증번호가 틀렸거나 만료됐어요. 다시 확인하거나 새로 받아 주세요.',
  social_token_refused: '소셜 로그인에 실패했어요. 다시 시도해 주세요.',
  operator_not_deletable: '운영자 계정은 앱에서 탈퇴할 수 없어요.',
  number_locked: `인증번호를 여러 번 틀렸어요. ${limits.lockMinutes}분 뒤에 다시 시도해 주세요.`,
  too_many_codes: '인증번호를 너무 자주 요청했어요. 나중에 다시 시도해 주세요.',
  sms_failed: '문자를 보내지 못했어요. 잠시 뒤에 다시 시도해 주세요.',
  role_already_chosen: '회원 유형은 바꿀 수 없어요.',
};
