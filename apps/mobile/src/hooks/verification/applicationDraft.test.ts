import type { PartnerProfile, Submission } from '@moving-quotes/core';

import { salvage } from '../forms/salvage';
import { valuesOf } from './applicationForm';
import { editsTo } from './edits';
import { APPLICATION_DRAFT, resume } from './applicationDraft';

const service = { vehicleType: '1t', moveTypes: ['small'], regions: ['11'] } as const;
const submission = {
  ...service,
  submissionId: 'first',
  businessName: '한결이사',
  bizRegNo: '1248100998',
  representativeName: '박도윤',
  openedOn: '2019-03-05',
  businessPhone: '+8221234567',
  permitNo: null,
  permitType: null,
  documents: [{ kind: 'transport_permit', url: '/uploads/permit' }],
} as unknown as Submission;
const rejected = {
  ...submission,
  submission,
  verification: 'rejected',
} as unknown as PartnerProfile;
const newService: Partial<PartnerProfile> = { vehicleType: '5t', regions: ['26'] };

/** As the first release stored it: no permit fields, and no record of what it was based on. */
function releasedDraft(edits: object, basedOn?: string) {
  const { permitNo, permitType, ...values } = valuesOf(basedOn ? rejected : null);
  const stored = { basedOn, step: 'documents', values: { ...values, ...edits } };
  const { value, isWhole } = salvage(APPLICATION_DRAFT.schema, stored, APPLICATION_DRAFT.blank);
  expect(isWhole).toBe(true);
  return value;
}

test('a released draft of a first application opens whole', () => {
  const typed = { businessName: '새봄', bizRegNo: '124-81', ...service };
  expect(resume(releasedDraft(typed), null)).toEqual({
    step: 'documents',
    values: { ...valuesOf(null), ...typed },
  });
});

test('a released draft keeps its edits, and takes a service that was saved since', () => {
  const draft = releasedDraft({ businessName: '새봄' }, 'first');
  expect(resume(draft, { ...rejected, ...newService })?.values).toMatchObject({
    businessName: '새봄',
    ...newService,
  });
  expect(resume(draft, { ...rejected, submissionId: 'second' })).toBeUndefined();
});

test('a service saved later beats even one that the draft had edited', () => {
  const base = valuesOf(rejected);
  const values = { ...base, vehicleType: '2.5t' as const, moveTypes: ['home' as const] };
  expect(
    resume({ step: 'review', base, values }, { ...rejected, ...newService })?.values,
  ).toMatchObject({
    moveTypes: ['home'],
    ...newService,
  });
});

test('retyping is no edit, and a service saved since the rejection is one', () => {
  const profile = { ...rejected, ...newService };
  const retyped = {
    ...valuesOf(profile),
    bizRegNo: '1248100998',
    openedOn: '2019.3.5',
    businessPhone: '021234567',
    transport_permit: { url: '/uploads/again', expiresOn: '' },
  };
  expect(editsTo(profile, retyped, ['transport_permit'])).toEqual(['vehicleType', 'regions']);
  expect(editsTo(profile, retyped, [])).toContain('transport_permit');
});
