import { bilingual } from '../bilingual';

/** In-app notices for socket events. */
export const news = bilingual({
  en: {
    partnerSuspended: 'The partner you chose was suspended. You can cancel the move.',
    newQuote: 'A new quote has arrived.',
    quoteEdited: 'A partner has edited their quote.',
    quoteWithdrawn: 'A partner has withdrawn their quote.',
    won: 'The customer chose your quote.',
    lost: 'The customer chose another quote.',
    completed: 'A move was marked completed.',
    cancelled: 'A request was cancelled.',
    expired: 'A request has passed its quote deadline.',
    approved: 'You are verified and can send quotes.',
    rejected: 'Your application needs a fix.',
    suspended: 'Your partner account was suspended.',
  },
  ko: {
    partnerSuspended: '선택한 파트너의 활동이 정지됐어요. 이사를 취소할 수 있어요.',
    newQuote: '새 견적이 도착했어요.',
    quoteEdited: '파트너가 견적을 수정했어요.',
    quoteWithdrawn: '파트너가 견적을 철회했어요.',
    won: '고객이 내 견적을 선택했어요.',
    lost: '고객이 다른 견적을 선택했어요.',
    completed: '이사가 완료됐어요.',
    cancelled: '요청이 취소됐어요.',
    expired: '견적 마감 시간이 지난 요청이 있어요.',
    approved: '인증이 승인됐어요. 이제 견적을 보낼 수 있어요.',
    rejected: '인증 신청에 보완할 내용이 있어요.',
    suspended: '파트너 활동이 정지됐어요.',
  },
});
