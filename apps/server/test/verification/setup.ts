import { randomInt } from 'node:crypto';
import {
  addDays,
  applicationSchema,
  koreanDay,
  requiredChecks,
  type Application,
  type ApprovalCheck,
} from '@moving-quotes/core';
import { serverForFile } from '../api/setup';
import type { Actor, Partner } from '../support/builders';
import { sampleImage } from '../support/samples';

export const distinctImage = () =>
  sampleImage({ width: randomInt(100, 400), height: randomInt(100, 400) });

/** A server for a file's tests, and the steps of verification that they share. */
export async function verificationServer() {
  const server = await serverForFile();
  const { make, clock } = server;
  const operator = await make.operator();

  /** Sends the newest submission again, with some fields changed. */
  async function resubmit(partner: Actor, changes: Partial<Application> = {}): Promise<Partner> {
    const { submission } = await partner.call('getVerification');
    const body = { ...applicationSchema.parse(submission), ...changes };
    return { ...partner, profile: await partner.call('submitVerification', { body }) };
  }

  /** Sends the newest submission again, with one document added or replaced. */
  async function resend(
    partner: Partner,
    document: Omit<Application['documents'][number], 'url'>,
    image?: Buffer,
  ) {
    const url = await make.upload(partner, image ?? (await distinctImage()));
    const others = partner.profile.submission.documents.filter(
      ({ kind }) => kind !== document.kind,
    );
    return resubmit(partner, { documents: [...others, { ...document, url }] });
  }

  const inDays = (days: number) => addDays(koreanDay(clock.now()), days);
  const sendPolicy = (partner: Partner, days: number) =>
    resend(partner, { kind: 'cargo_insurance', expiresOn: inDays(days) });

  return {
    ...server,
    operator,
    resubmit,
    resend,
    inDays,
    sendPolicy,
    insuredPartner: async (days: number) =>
      make.approve(await sendPolicy(await make.applicant(), days)),
    review: ({ profile }: Partner) =>
      operator.call('getSubmissionReview', { id: profile.submissionId }),
    approveWith: ({ profile }: Partner, checks: readonly ApprovalCheck[] = requiredChecks) =>
      operator.call('approveSubmission', {
        id: profile.submissionId,
        body: { checks: [...checks] },
      }),
    /** The kinds in a user's inbox, oldest first. */
    noticesOf: async (user: Actor) =>
      (await user.call('listNotices')).items.map(({ kind }) => kind).reverse(),
  };
}
