import { limits, problems as serverProblems, type ProblemCode } from '@moving-quotes/core';

import type { FailureCode } from '@/utils/failure';

const serverEnglish = Object.fromEntries(
  Object.entries(serverProblems).map(([code, [, message]]) => [code, message]),
) as Record<ProblemCode, string>;

const en: Record<FailureCode, string> = {
  ...serverEnglish,
  timeout: 'The server is taking too long to answer.',
  unreachable: 'Could not reach the server. Check your connection.',
};

const grouped = (amount: number): string => amount.toLocaleString('en-US');

const ko: Record<FailureCode, string> = {
  timeout: '서버 응답이 늦어지고 있어요.',
  unreachable: '서버에 연결하지 못했어요. 인터넷 연결을 확인해 주세요.',

  required: '꼭 입력해 주세요.',
  invalid: '올바르지 않은 값이에요.',
  malformed_request: '요청을 읽지 못했어요.',
  malformed_cursor: '목록을 이어서 불러오지 못했어요.',
  forbidden_character: '저장할 수 없는 문자가 들어 있어요.',
  name_too_long: `${limits.nameLength}자 이내로 입력해 주세요.`,
  address_too_long: `${limits.addressLength}자 이내로 입력해 주세요.`,
  note_too_long: `${limits.noteLength}자 이내로 입력해 주세요.`,
  inquiry_too_long: `${grouped(limits.inquiryLength)}자 이내로 입력해 주세요.`,
  review_length: `${limits.shortestReview}자 이상 ${limits.noteLength}자 이내로 적어 주세요.`,
  stars_range: '별점을 1~5개 중에서 골라 주세요.',
  date_format: '2019-03-05처럼 실제 날짜를 연, 월, 일 순서로 입력해 주세요.',

  mobile_number: '010-1234-5678처럼 국내 휴대폰 번호를 입력해 주세요.',
  code_format: `인증번호 ${limits.codeDigits}자리를 입력해 주세요.`,
  wrong_code: '인증번호가 틀렸거나 만료됐어요. 다시 확인하거나 새로 받아 주세요.',
  social_token_refused: '로그인을 확인하지 못했어요. 다시 시도해 주세요.',
  number_locked: `인증번호를 여러 번 틀렸어요. ${limits.lockMinutes}분 뒤에 다시 시도해 주세요.`,
  too_many_codes: '인증번호를 너무 자주 요청했어요. 나중에 다시 시도해 주세요.',
  sms_failed: '문자를 보내지 못했어요. 잠시 뒤에 다시 시도해 주세요.',
  role_already_chosen: '계정 유형은 바꿀 수 없어요.',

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

  floor_range: `B${-limits.lowestFloor}부터 ${limits.highestFloor}층까지 입력해 주세요. 0층은 없어요.`,
  outside_korea: '핀을 국내 시/군/구 안에 놓아 주세요.',
  same_address: '출발지와 도착지가 같아요. 다른 주소를 입력해 주세요.',
  date_too_soon: '이사 날짜는 내일부터 고를 수 있어요.',
  date_too_far: `이사 날짜는 ${limits.daysAhead}일 이내여야 해요.`,
  deadline_passed: `내일 이사 견적은 오늘 ${limits.eveCutoffHour}시에 마감됐어요. 다른 날짜를 골라 주세요.`,
  no_items: '짐을 1개 이상 담아 주세요.',
  too_many_items: `짐은 ${limits.items}개까지 담을 수 있어요.`,
  quantity_range: `수량은 품목마다 1~${limits.itemQuantity}개예요.`,
  small_move_items: `소형 이사는 짐 ${limits.smallMoveItems}개까지예요. 가정 이사로 바꿔 주세요.`,
  small_move_appliances: `소형 이사는 대형 가전 ${limits.smallMoveAppliances}개까지예요. 가정 이사로 바꿔 주세요.`,
  too_many_photos: `사진은 ${limits.photos}장까지 올릴 수 있어요.`,
  too_many_open_requests: `견적은 동시에 ${limits.openRequests}건까지 요청할 수 있어요.`,
  idempotency_mismatch: '이미 다른 내용으로 접수된 요청이에요. 홈에서 확인해 주세요.',
  request_open: '아직 견적을 선택하지 않은 요청이에요.',
  request_matched: '이미 견적이 선택된 요청이에요.',
  request_completed: '이미 완료된 이사예요.',
  request_cancelled: '취소된 요청이에요.',
  request_expired: '견적 마감 시간이 지난 요청이에요.',
  cancel_too_late: '취소는 이사 전날까지만 할 수 있어요. 파트너에게 전화해 주세요.',

  price_format: '250,000이나 25만처럼 원 단위로 입력해 주세요.',
  price_range: `금액은 ${grouped(limits.lowestPriceKrw)}원부터 ${grouped(limits.highestPriceKrw)}원까지예요.`,
  price_step: '금액은 100원 단위로 입력해 주세요.',
  request_full: `이미 견적 ${limits.quotesPerRequest}개가 모두 찬 요청이에요.`,
  already_quoted: '이미 견적을 보낸 요청이에요. 보낸 견적을 수정해 주세요.',
  quote_withdrawn: '철회된 견적이에요.',
  quote_changed: '파트너가 견적을 수정했어요. 바뀐 내용을 확인해 주세요.',

  move_not_completed: '후기는 이사가 끝난 뒤에 쓸 수 있어요.',
  already_reviewed: '이미 후기를 남긴 이사예요.',
  already_reported: '이미 신고한 후기예요.',
  already_answered: '이미 답변한 문의예요.',

  upload_missing: '보관 기간이 지난 사진이에요. 다시 올려 주세요.',
  upload_too_large: `사진은 ${limits.uploadMegabytes}MB까지 올릴 수 있어요.`,
  upload_too_many_pixels: `사진이 너무 커요. ${limits.uploadMegapixels}메가픽셀까지 올릴 수 있고, 프로그레시브 형식은 한도가 더 낮아요.`,
  upload_format: 'JPEG, PNG, WebP 사진을 올려 주세요. HEIC나 손상된 파일은 읽을 수 없어요.',
  too_many_uploads: `사진은 하루에 ${limits.uploadsPerDay}장까지 올릴 수 있어요.`,

  signed_out: '다시 로그인해 주세요.',
  wrong_role: '이 계정으로는 할 수 없어요.',
  not_found: '찾을 수 없거나 더 이상 볼 수 없어요.',
  body_too_large: `한 번에 ${limits.bodyKilobytes}KB까지 보낼 수 있어요.`,
  unsupported_media_type: '지원하지 않는 형식의 요청이에요.',
  rate_limited: '요청이 너무 많아요. 1분 뒤에 다시 시도해 주세요.',
  internal_error: '서버에 문제가 생겼어요. 다시 시도해 주세요.',
  unavailable: '서비스를 잠시 이용할 수 없어요. 조금 뒤에 다시 시도해 주세요.',
};

export const problems = { en, ko };
