import {
  businessPhoneField,
  changesBetween,
  findDocument,
  issueTargets,
  typedDayField,
  ungrouped,
  type Application,
  type DocumentKind,
  type IssueTarget,
  type PartnerProfile,
} from '@moving-quotes/core';

import { documentsIn, offeringOf, valuesOf, type ApplicationValues } from './applicationForm';

/** Half-filled values in their stored forms, so that only real differences are left to compare. */
function normalised(values: ApplicationValues): Application {
  const day = (typed: string): string => typedDayField.safeParse(typed).data ?? typed;
  return {
    ...values,
    businessName: values.businessName.trim(),
    bizRegNo: ungrouped(values.bizRegNo),
    representativeName: values.representativeName.trim(),
    openedOn: day(values.openedOn),
    businessPhone: businessPhoneField.safeParse(values.businessPhone).data ?? values.businessPhone,
    documents: documentsIn(values).map(({ expiresOn, ...document }) => ({
      ...document,
      expiresOn: expiresOn && day(expiresOn),
    })),
    // A vehicle that is still to be chosen differs from every other, which is all that counts here.
    vehicleType: values.vehicleType as Application['vehicleType'],
  };
}

/** The fields that differ in meaning: a number retyped without its dashes does not. */
export function differences(before: ApplicationValues, after: ApplicationValues): IssueTarget[] {
  return changesBetween(normalised(before), normalised(after));
}

/** The fields that differ at all. */
export function touchedFields(before: ApplicationValues, after: ApplicationValues): IssueTarget[] {
  return issueTargets.filter(
    (name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]),
  );
}

/** What the operator last saw. A service saved since a rejection is therefore a change to it. */
export function sentValues(profile: PartnerProfile): ApplicationValues {
  const isApproved = profile.verification === 'approved';
  return valuesOf(isApproved ? profile : { ...profile, ...offeringOf(profile.submission) });
}

/** What an application changes. `repeated` documents are new uploads of the file already sent. */
export function editsTo(
  profile: PartnerProfile,
  values: ApplicationValues,
  repeated: DocumentKind[],
): IssueTarget[] {
  const sameFiles = repeated.map((kind) => [
    kind,
    { ...values[kind], url: findDocument(profile.submission, kind)?.url ?? '' },
  ]);
  return differences(sentValues(profile), { ...values, ...Object.fromEntries(sameFiles) });
}

/** Whether the server holds this application, and has not turned it down. */
export function hasReceived(profile: PartnerProfile | null, application: Application): boolean {
  if (!profile || profile.rejectReason) return false;
  return changesBetween(profile.submission, application).length === 0;
}

/** Carries edits made on `base` over to `latest`. Where the server has changed too, it wins. */
export function rebase(
  values: ApplicationValues,
  base: ApplicationValues,
  latest: ApplicationValues,
): ApplicationValues {
  const newer = touchedFields(base, latest).map((name) => [name, latest[name]]);
  return { ...values, ...Object.fromEntries(newer) };
}
