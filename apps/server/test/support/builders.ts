import { randomBytes, randomInt } from 'node:crypto';
import {
  addDays,
  FULL_CONSENT,
  koreanDay,
  requiredChecks,
  requiredDocumentKinds,
  type Application,
  type MoveRequest,
  type newRequestSchema,
  type PartnerProfile,
  type QuoteTerms,
  type Session,
} from '@moving-quotes/core';
import type { z } from 'zod';
import { apiClient, uploadForm, type Api } from './api';
import {
  addresses,
  demoPhones,
  sampleImage,
  uniquePhone,
  uniqueRegistrationNumber,
} from './samples';

/** A signed-in user with a client of their own. */
export type Actor = Api & Session & { id: string };
export type Partner = Actor & { profile: PartnerProfile };
export type RequestBody = z.input<typeof newRequestSchema>;
export type Builders = ReturnType<typeof builders>;

export interface BuilderOptions {
  /** The server's clock, where it is not this machine's. */
  now?: () => number;
  /** The code that a live server just sent to `phone`. The demo's by default. */
  codeFor?: (phone: string) => string | Promise<string>;
  /** An existing operator. The demo's by default. */
  operatorPhone?: string;
}

/** The same user, calling another server or one that came back on another port. */
export function via<A extends Actor>(baseUrl: string, actor: A): A {
  return { ...actor, ...apiClient(baseUrl, actor.token) };
}

/** Arranges data through the public API, as users would. Every call makes new records. */
export function builders(baseUrl: string, options: BuilderOptions = {}) {
  const { now = Date.now, codeFor = () => '000000', operatorPhone = demoPhones.operator } = options;
  const anonymous = apiClient(baseUrl);
  let operatorSession: Promise<Actor> | undefined;

  /** A new number gives a user who has no role yet. */
  async function signIn(phone = uniquePhone()): Promise<Actor> {
    await anonymous.call('startPhoneSignIn', { body: { phone } });
    const body = { phone, code: await codeFor(phone) };
    const session = await anonymous.call('verifyPhoneSignIn', { body });
    return { ...apiClient(baseUrl, session.token), ...session, id: session.user.id };
  }

  async function signUp(role: 'customer' | 'partner', displayName: string): Promise<Actor> {
    const actor = await signIn();
    return {
      ...actor,
      user: await actor.call('updateMe', { body: { role, displayName, consent: FULL_CONSENT } }),
    };
  }

  const operator = () => (operatorSession ??= signIn(operatorPhone));
  const customer = (displayName = '김하늘') => signUp('customer', displayName);
  /** A partner who has not applied. */
  const newPartner = (displayName = '박도윤') => signUp('partner', displayName);

  async function upload(owner: Api, image?: Uint8Array) {
    const body = uploadForm(image ?? (await sampleImage()));
    const reply = await owner.attempt('createUpload', { body });
    if (!reply.ok) throw new Error(`The upload was refused: ${JSON.stringify(reply.body)}`);
    return reply.body.url;
  }

  /** A valid application for all of Seoul, with its documents uploaded but nothing submitted. */
  async function application(owner: Api, changes: Partial<Application> = {}): Promise<Application> {
    const bizRegNo = uniqueRegistrationNumber();
    const document = async (kind: (typeof requiredDocumentKinds)[number]) => ({
      kind,
      // Identical files would be flagged as borrowed.
      url: await upload(
        owner,
        await sampleImage({
          color: `#${randomBytes(3).toString('hex')}`,
          width: randomInt(300, 340),
        }),
      ),
    });
    return {
      businessName: `한결이사 ${bizRegNo.slice(5)}`,
      bizRegNo,
      representativeName: '박도윤',
      openedOn: '2019-03-05',
      businessPhone: uniquePhone(),
      permitNo: `2019-${bizRegNo}`,
      permitType: 'carrier',
      vehicleType: '1t',
      moveTypes: ['small', 'home'],
      regions: ['11'],
      documents: changes.documents ?? (await Promise.all(requiredDocumentKinds.map(document))),
      ...changes,
    };
  }

  /** A partner whose verification is pending. */
  async function applicant(changes?: Partial<Application>): Promise<Partner> {
    const partner = await newPartner();
    const body = await application(partner, changes);
    return { ...partner, profile: await partner.call('submitVerification', { body }) };
  }

  async function withProfile(partner: Actor): Promise<Partner> {
    return { ...partner, profile: await partner.call('getVerification') };
  }

  /** Ticks the insurance too, when the partner sent it. */
  async function approve(partner: Partner) {
    const { submissionId: id, documents } = partner.profile.submission;
    const insured = documents.some(({ kind }) => kind === 'cargo_insurance');
    const checks = [...requiredChecks, ...(insured ? (['insurance_valid'] as const) : [])];
    await (await operator()).call('approveSubmission', { id, body: { checks } });
    return withProfile(partner);
  }

  /** Rejects the transport permit as unreadable. */
  async function reject(partner: Partner) {
    const issues = [{ target: 'transport_permit', code: 'unreadable' } as const];
    const body = { reason: '허가증 사진이 흐려요.', issues };
    await (await operator()).call('rejectSubmission', { id: partner.profile.submissionId, body });
    return withProfile(partner);
  }

  async function suspend(partner: Partner) {
    const body = { reason: '고객 신고를 확인하고 있어요.' };
    await (await operator()).call('suspendPartner', { id: partner.id, body });
    return withProfile(partner);
  }

  const approvedPartner = async (changes?: Partial<Application>) =>
    approve(await applicant(changes));

  /** A valid small move of three items from 강남구 to 마포구, a week from now. */
  function requestBody(changes: Partial<RequestBody> = {}): RequestBody {
    return {
      moveType: 'small',
      origin: addresses.gangnam,
      destination: addresses.mapo,
      moveDate: addDays(koreanDay(now()), 7),
      timeSlot: 'am',
      items: (['bed', 'fridge', 'desk'] as const).map((catalogId) => ({ catalogId, qty: 1 })),
      ...changes,
    };
  }

  const openRequest = (owner: Api, changes?: Partial<RequestBody>) =>
    owner.call('createRequest', { body: requestBody(changes) });

  const quote = (partner: Api, { id }: Pick<MoveRequest, 'id'>, terms?: Partial<QuoteTerms>) =>
    partner.call('submitQuote', { id, body: { priceKrw: 250_000, ...terms } });

  /** A request whose one quote was chosen. Parties that are not given are made. */
  async function matchedJob(
    given: { customer?: Actor; partner?: Partner; request?: Partial<RequestBody> } = {},
  ) {
    const owner = given.customer ?? (await customer());
    const partner = given.partner ?? (await approvedPartner());
    const { id } = await openRequest(owner, given.request);
    const offer = await quote(partner, { id });
    const body = { quoteId: offer.id, revision: offer.revision };
    const request = await owner.call('chooseQuote', { id, body });
    return { customer: owner, partner, request, quoteId: offer.id };
  }

  async function completedJob(given?: Parameters<typeof matchedJob>[0]) {
    const job = await matchedJob(given);
    const { id } = job.request;
    await job.partner.call('completeRequest', { id });
    return { ...job, request: await job.customer.call('getRequest', { id }) };
  }

  return {
    anonymous,
    signIn,
    operator,
    customer,
    newPartner,
    upload,
    application,
    applicant,
    approve,
    reject,
    suspend,
    approvedPartner,
    requestBody,
    openRequest,
    quote,
    matchedJob,
    completedJob,
  };
}
