import type { Language } from './vocabulary';
import type { Notifications } from './wire/account';

interface NoticeEntry extends Record<Language, string> {
  /** The user's switch that silences its push and toast. The inbox holds it either way. */
  toggle: keyof Notifications;
  opens: 'request' | 'verification' | 'inquiries';
  /** Goes to many at once, and so waits behind personal notices. */
  bulk?: true;
  /** Follows an edit, so a burst of them makes one push. */
  coalesced?: true;
}

const quote = { toggle: 'quotes', opens: 'request' } as const;
const move = { toggle: 'status', opens: 'request' } as const;
const verification = { toggle: 'status', opens: 'verification' } as const;

// A push shows on a locked screen, so no text names a person, place or price.
const entries = {
  newRequest: {
    toggle: 'requests',
    opens: 'request',
    bulk: true,
    ko: '내 지역에 새 이사 요청이 올라왔어요.',
    en: 'A new request was posted in your area.',
  },
  requestEdited: {
    ...move,
    coalesced: true,
    ko: '고객이 이사 내용을 바꿨어요. 견적을 다시 확인해 주세요.',
    en: 'The customer changed the move. Confirm or reprice your quote.',
  },
  newQuote: { ...quote, ko: '새 견적이 도착했어요.', en: 'A new quote has arrived.' },
  quoteChanged: {
    ...quote,
    coalesced: true,
    ko: '받은 견적의 내용이 바뀌었어요.',
    en: 'One of your quotes has changed.',
  },
  quoteConfirmed: {
    ...quote,
    coalesced: true,
    ko: '업체가 바뀐 내용을 보고 견적을 그대로 유지했어요.',
    en: 'A partner confirmed their quote for your changed move.',
  },
  quoteWithdrawn: { ...quote, ko: '업체가 견적을 취소했어요.', en: 'A quote was withdrawn.' },
  won: { ...move, ko: '고객이 내 견적을 선택했어요.', en: 'The customer chose your quote.' },
  lost: { ...move, ko: '고객이 다른 견적을 선택했어요.', en: 'The customer chose another quote.' },
  completed: { ...move, ko: '이사가 완료됐어요.', en: 'The move is completed.' },
  reopened: {
    ...move,
    ko: '고객이 아직 이사 전이라고 알려 와서 완료 처리가 취소됐어요.',
    en: 'The customer says that the move has not happened yet.',
  },
  cancelled: { ...move, ko: '이사 요청이 취소됐어요.', en: 'A request was cancelled.' },
  backedOut: {
    ...move,
    ko: '업체가 이사를 취소했어요. 같은 내용으로 다시 견적을 받을 수 있어요.',
    en: 'The partner backed out. You can post the move again.',
  },
  expired: {
    ...move,
    ko: '이사 요청의 견적 기간이 끝났어요.',
    en: 'A request has passed its quote deadline.',
  },
  partnerSuspended: {
    ...move,
    ko: '선택한 업체의 활동이 정지됐어요. 이사를 취소할 수 있어요.',
    en: 'The partner you chose was suspended. You can cancel the move.',
  },
  partnerReinstated: {
    ...move,
    ko: '선택한 업체의 활동 정지가 풀렸어요.',
    en: 'The partner you chose was reinstated.',
  },
  outcomeUnknown: {
    ...move,
    ko: '이사는 잘 마치셨나요? 어떻게 됐는지 알려 주세요.',
    en: 'Did your move take place? Please tell us.',
  },

  approved: {
    ...verification,
    ko: '업체 인증이 승인됐어요.',
    en: 'Your verification was approved.',
  },
  rejected: {
    ...verification,
    ko: '인증 신청에 보완이 필요해요.',
    en: 'Your application needs a fix.',
  },
  suspended: {
    ...verification,
    ko: '업체 활동이 정지됐어요.',
    en: 'Your partner account was suspended.',
  },
  reinstated: {
    ...verification,
    ko: '활동 정지가 풀렸어요.',
    en: 'Your partner account was reinstated.',
  },
  revoked: { ...verification, ko: '업체 인증이 취소됐어요.', en: 'Your verification was revoked.' },
  insuranceEnding: {
    ...verification,
    ko: '적재물 보험이 곧 끝나요. 갱신한 증권을 올려 주세요.',
    en: 'Your cargo insurance ends soon. Send the renewed policy.',
  },
  insuranceEnded: {
    ...verification,
    ko: '‘보험 가입’ 배지가 내려갔어요. 유효한 증권을 올리면 다시 받을 수 있어요.',
    en: 'Your “Insured” badge is gone. Send a valid policy to get it back.',
  },

  answered: {
    toggle: 'status',
    opens: 'inquiries',
    ko: '문의에 답변이 달렸어요.',
    en: 'Your inquiry has a reply.',
  },
} satisfies Record<string, NoticeEntry>;

export type NoticeKind = keyof typeof entries;

/** Everything that a user can be told. The inbox, the toast and the push all read from here. */
export const noticeTable: Record<NoticeKind, NoticeEntry> = entries;
export const noticeKinds = Object.keys(entries) as NoticeKind[];
