import { koreanDay, type Day, type Instant } from '../calendar';
import type { ProblemCode } from '../problems';
import {
  businessFields,
  documentKinds,
  requiredDocumentKinds,
  type DocumentKind,
  type IssueTarget,
} from '../vocabulary';
import type { Business, PartnerDocument } from '../wire/verification';

export function openingDateProblem(openedOn: Day, now: Instant): ProblemCode | undefined {
  return openedOn > koreanDay(now) ? 'opened_in_future' : undefined;
}

/** A policy covers the whole of its last day. */
export function isInsured(insuredUntil: Day | null, today: Day): boolean {
  return insuredUntil !== null && today <= insuredUntil;
}

export function isRequiredDocument(kind: DocumentKind): boolean {
  return requiredDocumentKinds.some((required) => required === kind);
}

type Reviewed = Business & { documents: PartnerDocument[] };

export function findDocument(
  { documents }: Pick<Reviewed, 'documents'>,
  kind: DocumentKind,
): PartnerDocument | undefined {
  return documents.find((document) => document.kind === kind);
}

/** The reviewed fields and documents in which an application differs from an earlier one. */
export function changesBetween(before: Reviewed, after: Reviewed): IssueTarget[] {
  const documentChanged = (kind: DocumentKind): boolean => {
    const [old, current] = [findDocument(before, kind), findDocument(after, kind)];
    return old?.url !== current?.url || old?.expiresOn !== current?.expiresOn;
  };
  return [
    ...businessFields.filter((field) => before[field] !== after[field]),
    ...documentKinds.filter(documentChanged),
  ];
}
