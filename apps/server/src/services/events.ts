import type {
  NoticeKind,
  QuoteStatus,
  RequestStatus,
  SubmissionStatus,
  VerificationStatus,
} from '@moving-quotes/core';

/** What open apps must hear of. Use cases raise these, and they go out only after the commit. */
export type DomainEvent =
  | {
      type: 'requestChanged';
      requestId: string;
      status: RequestStatus;
      userIds: string[];
      partnerSuspended?: true;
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
      partnerId: string;
      status: VerificationStatus;
      submissionStatus?: SubmissionStatus;
    }
  | { type: 'notified'; kind: NoticeKind; userIds: string[]; requestId?: string }
  | { type: 'queuesChanged' }
  | { type: 'sessionsEnded'; sessionHashes: string[] };

export type EventListener = (event: DomainEvent) => void;
