import { koreanDay, type Day, type Instant } from '../calendar';
import { permitKey } from '../input/permit-number';
import type { ProblemCode } from '../problems';
import {
  businessFields,
  documentKinds,
  issueTargets,
  requiredDocumentKinds,
  type BusinessField,
  type DocumentKind,
  type IssueTarget,
} from '../vocabulary';
import type { Application, PartnerDocument } from '../wire/verification';

export function openingDateProblem(openedOn: Day, now: Instant): ProblemCode | undefined {
  return openedOn > koreanDay(now) ? 'opened_in_future' : undefined;
}

export function isRequiredDocument(kind: DocumentKind): boolean {
  return requiredDocumentKinds.some((required) => required === kind);
}

export function isBusinessField(target: IssueTarget): target is BusinessField {
  return businessFields.some((field) => field === target);
}

export function isDocumentKind(target: IssueTarget): target is DocumentKind {
  return documentKinds.some((kind) => kind === target);
}

export function findDocument(
  { documents }: Pick<Application, 'documents'>,
  kind: DocumentKind,
): PartnerDocument | undefined {
  return documents.find((document) => document.kind === kind);
}

/** A file is known by its digest where that is at hand, since each upload of it has a new URL. */
export type ComparedApplication = Application & { digests?: Partial<Record<DocumentKind, string>> };

function comparable(application: ComparedApplication, target: IssueTarget): string {
  if (isDocumentKind(target)) {
    const document = findDocument(application, target);
    return [application.digests?.[target] ?? document?.url, document?.expiresOn].join();
  }
  if (target === 'permitNo') return permitKey(application.permitNo ?? '');
  return [application[target] ?? ''].flat().sort().join();
}

/** Where an application differs from an earlier one in more than how it was typed or uploaded. */
export function changesBetween(
  before: ComparedApplication,
  after: ComparedApplication,
): IssueTarget[] {
  return issueTargets.filter((target) => comparable(before, target) !== comparable(after, target));
}
