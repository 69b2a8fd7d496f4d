import type { NoticeKind } from '../notices';
import type {
  QuoteStatus,
  RequestStatus,
  SubmissionStatus,
  VerificationStatus,
} from '../vocabulary';

interface QuoteNews {
  requestId: string;
  quoteId: string;
  status: QuoteStatus;
}

/** What the server emits. Events hold ids and a status and nothing personal; the app refetches. */
export interface SocketEvents {
  /** To the customer. */
  'quote:new': (news: QuoteNews) => void;
  /** To the customer and the quote's partner, when it is edited or withdrawn. */
  'quote:updated': (news: QuoteNews) => void;
  /** To the customer and the partners whose quotes it concerns. */
  'request:status': (news: {
    requestId: string;
    status: RequestStatus;
    partnerSuspended?: true;
  }) => void;
  /** To the partner and the operators. */
  'verification:status': (news: {
    partnerId: string;
    status: VerificationStatus;
    submissionStatus?: SubmissionStatus;
  }) => void;
  /** A notice was stored in this user's inbox. The other events only say that data has changed. */
  notice: (notice: { kind: NoticeKind; requestId?: string }) => void;
  /** To the operators. */
  'queues:changed': () => void;
}
