import type {
  NoticeKind,
  QuoteStatus,
  RequestStatus,
  SubmissionStatus,
  VerificationEvent,
  VerificationStatus,
} from '@moving-quotes/core';

/** What happened. Use cases raise these, and listeners hear them only after the commit. */
export type DomainEvent =
  | { type: 'requestPosted'; requestId: string }
  | {
      type: 'requestChanged';
      requestId: string;
      status: RequestStatus;
      userIds?: string[];
      partnerSuspended?: true;
      customerId?: string;
      winnerId?: string;
      /** Partners whose quotes this change made Lost. */
      loserIds?: string[];
      /** Who did it; absent when a deadline did. */
      actorId?: string;
    }
  | {
      type: 'quoteSubmitted' | 'quoteChanged';
      requestId: string;
      quoteId: string;
      status: QuoteStatus;
      customerId: string;
      partnerId: string;
    }
  | {
      type: 'verificationChanged';
      event?: VerificationEvent;
      partnerId: string;
      status: VerificationStatus;
      submissionStatus?: SubmissionStatus;
    }
  | { type: 'chosenPartnerSuspended'; requestId: string; customerId: string }
  | { type: 'inquiryAnswered'; userId: string }
  | { type: 'notified'; kind: NoticeKind; userIds: string[]; requestId?: string }
  | { type: 'queuesChanged' }
  | { type: 'sessionsEnded'; sessionHashes: string[] };

export type EventListener = (event: DomainEvent) => void;
