import type { Language, Notifications, PushTarget } from '@moving-quotes/core';
import { eq } from 'drizzle-orm';
import { partners, requests } from '../../db/schema';
import type { Scope } from '../context';
import type { DomainEvent } from '../events';
import { partnersServing } from '../partners/records';

/** A push shows on a locked screen, so none names a person, place or price. */
export const headlines = {
  newRequest: {
    toggle: 'requests',
    ko: '내 지역에 새 이사 요청이 올라왔어요.',
    en: 'A new request was posted in your area.',
  },
  newQuote: { toggle: 'quotes', ko: '새 견적이 도착했어요.', en: 'A new quote has arrived.' },
  quoteChanged: {
    toggle: 'quotes',
    ko: '받은 견적에 변경이 있어요.',
    en: 'One of your quotes has changed.',
  },
  won: {
    toggle: 'status',
    ko: '고객이 내 견적을 선택했어요.',
    en: 'The customer chose your quote.',
  },
  lost: {
    toggle: 'status',
    ko: '고객이 다른 견적을 선택했어요.',
    en: 'The customer chose another quote.',
  },
  completed: { toggle: 'status', ko: '이사가 완료됐어요.', en: 'The move is completed.' },
  cancelled: { toggle: 'status', ko: '이사 요청이 취소됐어요.', en: 'A request was cancelled.' },
  expired: {
    toggle: 'status',
    ko: '이사 요청의 견적 기간이 끝났어요.',
    en: 'A request has passed its quote deadline.',
  },
  partnerSuspended: {
    toggle: 'status',
    ko: '선택한 파트너의 활동이 정지됐어요. 이사를 취소할 수 있어요.',
    en: 'The partner you chose was suspended. You can cancel the move.',
  },
  approve: {
    toggle: 'status',
    ko: '업체 인증이 승인됐어요.',
    en: 'Your verification was approved.',
  },
  reject: {
    toggle: 'status',
    ko: '인증 신청에 보완이 필요해요.',
    en: 'Your application needs a fix.',
  },
  suspend: {
    toggle: 'status',
    ko: '파트너 활동이 정지됐어요.',
    en: 'Your partner account was suspended.',
  },
  reinstate: {
    toggle: 'status',
    ko: '활동 정지가 해제됐어요.',
    en: 'Your partner account was reinstated.',
  },
  answered: { toggle: 'status', ko: '문의에 답변이 달렸어요.', en: 'Your inquiry has a reply.' },
} satisfies Record<string, { toggle: keyof Notifications } & Record<Language, string>>;

export interface Notice {
  userId: string;
  headline: keyof typeof headlines;
  target: PushTarget;
}

function tell(
  userIds: (string | undefined)[],
  headline: Notice['headline'],
  target: PushTarget,
): Notice[] {
  return userIds.flatMap((userId) => (userId ? { userId, headline, target } : []));
}

function request({ requestId }: { requestId: string }): PushTarget {
  return { opens: 'request', requestId };
}

async function matchingPartners({ db }: Scope, requestId: string): Promise<string[]> {
  const [posted] = await db.select().from(requests).where(eq(requests.id, requestId));
  if (posted?.status !== 'open') return [];
  const rows = await db
    .select({ id: partners.userId })
    .from(partners)
    .where(partnersServing(posted));
  return rows.map(({ id }) => id);
}

/** Who should hear of an event, and in which words. Nobody is told of their own action. */
export async function noticesOf(scope: Scope, event: DomainEvent): Promise<Notice[]> {
  switch (event.type) {
    case 'requestPosted':
      return tell(await matchingPartners(scope, event.requestId), 'newRequest', request(event));
    case 'quoteSubmitted':
      return tell([event.customerId], 'newQuote', request(event));
    case 'quoteChanged':
      return tell([event.customerId], 'quoteChanged', request(event));
    case 'requestChanged': {
      const { status, customerId, winnerId, loserIds, actorId } = event;
      if (status === 'open') return [];
      if (status === 'matched')
        return [
          ...tell([winnerId], 'won', request(event)),
          ...tell(loserIds, 'lost', request(event)),
        ];
      return tell(
        [customerId, winnerId, ...loserIds].filter((id) => id !== actorId),
        status,
        request(event),
      );
    }
    case 'chosenPartnerSuspended':
      return tell([event.customerId], 'partnerSuspended', request(event));
    case 'verificationChanged':
      return event.event === 'submit'
        ? []
        : tell([event.partnerId], event.event, { opens: 'verification' });
    case 'inquiryAnswered':
      return tell([event.userId], 'answered', { opens: 'inquiries' });
    case 'notified':
    case 'queuesChanged':
    case 'sessionsEnded':
      return [];
  }
}
