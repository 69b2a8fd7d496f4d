import { type verificationProblems } from '@moving-quotes/core';

export const verification: Record<keyof typeof verificationProblems, string> = {
  business_phone: '국내 휴대폰, 유선, 070 또는 15xx 번호를 입력해 주세요.',
  registration_length: '사업자등록번호는 숫자 10자리예요.',
  registration_structure: '사업자등록번호 형식에 맞지 않아요.',
  registration_check_digit: '검증 숫자가 맞지 않아요. 잘못 입력한 곳이 없는지 확인해 주세요.',
  opened_in_future: '개업일은 오늘이나 그 이전이어야 해요.',
  choose_one: '하나 이상 골라 주세요.',
  unknown_region: '알 수 없는 지역이에요.',
  business_registration_missing: '사업자등록증을 올려 주세요.',
  transport_permit_missing: '운송사업 또는 운송주선사업 허가증을 올려 주세요.',
  document_repeated: '서류는 종류마다 하나만 올릴 수 있어요.',
  checks_missing: '사업자등록, 영업 상태, 허가증을 모두 확인해야 승인할 수 있어요.',
  verification_required: '인증을 받으면 요청을 보고 견적을 보낼 수 있어요.',
  verification_pending: '인증 심사 중',
  verification_rejected: '신청이 반려됐어요. 보완해서 다시 제출해 주세요.',
  partner_suspended: '활동이 정지된 파트너 계정이에요.',
  submission_replaced: '파트너가 이 신청을 새 신청으로 바꿨어요.',
  submission_decided: '다른 운영자가 이미 처리한 신청이에요.',
  registration_taken: '이 사업자등록번호로 인증받은 다른 파트너가 있어요.',
  already_suspended: '정지된 파트너예요.',
  not_suspended: '정지 상태가 아닌 파트너예요.',
};
