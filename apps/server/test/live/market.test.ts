import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { withdrawQuotes } from '../../src/services/quotes/changes';
import type { Actor, Partner } from '../support/builders';
import { startClockedServer, type ClockedServer } from '../support/clocked-server';
import { addresses } from '../support/samples';
import { times } from './harness';
import { accountActions } from './model/account-actions';
import {
  PHONE_IN_NOTE,
  winnerOf,
  type Dice,
  type Market,
  type Move,
  type Mover,
} from './model/market';
import { moveActions } from './model/move-actions';

vi.mock('../../src/services/quotes/changes', { spy: true });

const actions = {
  ...moveActions,
  ...accountActions,
  /** A short cut to a booked job, where most of the rules are. */
  async book(market: Market, { who, amount }: Dice) {
    await moveActions.post(market, { who, which: 0, amount });
    await moveActions.quote(market, { who: who % 2, which: 0, amount });
    await moveActions.choose(market, { who: 0, which: 0, amount: 0 });
  },
};

type Step = Dice & { action: keyof typeof actions };

const weights: Record<Step['action'], number> = {
  book: 10,
  post: 6,
  quote: 12,
  crowdQuotes: 3,
  edit: 2,
  withdraw: 2,
  editRequest: 3,
  confirmQuote: 4,
  reopen: 5,
  confirmMove: 5,
  backOut: 1,
  operatorCancels: 2,
  choose: 10,
  cancel: 2,
  complete: 12,
  review: 7,
  hideReview: 3,
  apply: 2,
  approve: 3,
  reject: 2,
  suspend: 3,
  reinstate: 4,
  partnerLeaves: 1,
  customerLeaves: 1,
  wait: 6,
};
const anyStep = fc.record<Step>(
  {
    action: fc.noShrink(
      fc.noBias(
        fc.constantFrom(
          ...Object.entries(weights).flatMap(([action, weight]) => Array(weight).fill(action)),
        ),
      ),
    ),
    who: fc.nat(11),
    which: fc.constantFrom(0, 0, 0, 1, 1, 2),
    amount: fc.nat(4),
  },
  { noNullPrototype: true },
);
const anyHistory = fc.array(anyStep, { maxLength: 80, size: 'max' });

const seen = new Set<string>();
let server: ClockedServer;
let operator: Actor;
let customers: Actor[];
let partners: Partner[];
let crowd: Partner[];
let rewind: () => Promise<void>;

/** Returns the way back to this moment, so that each history starts from the same market. */
async function snapshot({ context: { db }, clock }: ClockedServer) {
  const time = clock.now();
  const forEachTable = (statements: string) =>
    db.execute(
      sql.raw(`do $$ declare name text; begin
      set local session_replication_role = replica;
      for name in select tablename from pg_tables where schemaname = 'public' loop
        execute format('${statements}', name);
      end loop; end $$`),
    );
  await db.execute(sql`create schema saved`);
  await forEachTable('create table saved.%1$I as table %1$I');
  return async () => {
    clock.set(time);
    await forEachTable('delete from %1$I; insert into %1$I table saved.%1$I');
  };
}

async function checkQuotes(market: Market, move: Move) {
  if (market.gone.has(move.owner)) return;
  const { status } = await move.owner.call('getRequest', { id: move.id });
  expect(status, 'request status').toBe(move.status);
  const { items } = await move.owner.call('listReceivedQuotes', { id: move.id });
  const live = items.filter(({ status }) => status === 'submitted');
  const unapproved = market.movers.filter(({ state }) => state !== 'approved');
  expect(items.filter(({ status }) => status === 'won').length, 'winners').toBeLessThanOrEqual(1);
  expect(live.length, 'live quotes').toBeLessThanOrEqual(10);
  expect(
    live.filter(({ partnerId }) => unapproved.some(({ actor }) => actor.id === partnerId)),
    'live quotes from unapproved partners',
  ).toEqual([]);

  const statuses = (quotes: { id: string; status: string }[]) =>
    quotes.flatMap(({ id, status }) => (status === 'withdrawn' ? [] : `${id} ${status}`)).sort();
  expect(statuses(items), 'quote statuses').toEqual(statuses(move.bids));
}

async function checkRating({ moves }: Market, mover: Mover) {
  if (mover.state === 'deleted') return;
  const stars = moves.flatMap((move) =>
    move.review?.of === mover && !move.review.hidden ? move.review.stars : [],
  );
  const { ratingCount, ratingAvg } = await mover.actor.call('getVerification');
  expect([ratingCount, ratingAvg], 'rating').toEqual([
    stars.length,
    expect.closeTo(stars.reduce((sum, each) => sum + each / stars.length, 0)),
  ]);
}

/** Only the timer counts a job that time has completed. */
async function checkJobCounts({ moves, movers }: Market) {
  await server.runTimers();
  for (const mover of movers.filter(({ state }) => state !== 'deleted')) {
    const done = moves.filter((move) => move.status === 'completed' && winnerOf(move) === mover);
    expect((await mover.actor.call('getVerification')).jobsCompleted, 'jobs').toBe(done.length);
  }
}

async function checkPrivacy({ moves }: Market, mover: Mover) {
  const [feed, jobs, newest] = await Promise.all([
    mover.actor.attempt('listRequests'),
    mover.actor.attempt('listJobs'),
    moves[0] && mover.actor.attempt('getRequest', { id: moves[0].id }),
  ]);
  const won = moves.filter((move) => winnerOf(move) === mover && mover.state === 'approved');
  const shown = [
    feed.body.items ?? feed.body,
    jobs.body.items?.map(({ request }) => request),
    newest?.body,
  ]
    .flat()
    .filter((record) => !won.some(({ id }) => record && 'id' in record && record.id === id));

  const secrets = [
    PHONE_IN_NOTE,
    ...customers.flatMap(({ id, user }) => [id, user.displayName, user.phone]),
    ...[addresses.gangnam, addresses.mapo].flatMap(({ label, detail, lon }) => [
      label,
      detail,
      String(lon),
    ]),
  ];
  const text = JSON.stringify(shown);
  expect(
    secrets.filter((secret) => text.includes(secret)),
    'private details',
  ).toEqual([]);
}

async function playHistory(history: Step[]) {
  await rewind();
  const toMover = (actor: Partner): Mover => {
    const { verification: state, submissionId } = actor.profile;
    return { actor, state, waitingSubmission: state === 'pending' ? submissionId : undefined };
  };
  const market: Market = {
    server,
    operator,
    customers,
    seen,
    gone: new Set(),
    movers: partners.map(toMover),
    crowd: crowd.map(toMover),
    moves: [],
  };
  for (const step of history) {
    await actions[step.action](market, step);
    const reviewed = market.moves.flatMap((move) => move.review?.of ?? []);
    const checks = await Promise.allSettled([
      ...market.moves.map((move) => checkQuotes(market, move)),
      ...[...new Set(reviewed)].map((mover) => checkRating(market, mover)),
      ...market.movers.map((mover) => checkPrivacy(market, mover)),
    ]);
    for (const check of checks) if (check.status === 'rejected') throw check.reason;
  }
  await checkJobCounts(market);
}

const rulesHold = fc.asyncProperty(anyHistory, playHistory);

/** Histories that chance seldom finds. `wait` lasts two days, and `stale` names an old revision. */
function story(text: string): [Step[]] {
  const steps = text.split(' ').map((word) => {
    const [action, mark] = word.split(':') as [Step['action'], string?];
    const amount = action === 'wait' ? 4 : Number(mark === 'stale') * (action === 'choose' ? 1 : 2);
    return { action, who: 0, which: 0, amount };
  });
  return [steps];
}
const examples = [
  'post quote editRequest choose confirmQuote:stale confirmQuote choose:stale choose backOut',
  'post quote suspend reinstate book suspend wait wait reinstate wait confirmMove review hideReview',
  'book complete reopen complete wait complete reopen operatorCancels post quote wait choose',
].map(story);
const runs = { seed: 20270301, numRuns: 18, examples };

beforeAll(async () => {
  server = await startClockedServer();
  const { make } = server;
  operator = await make.operator();
  customers = [await make.customer('김하늘'), await make.customer('이서준')];
  partners = [await make.approvedPartner(), await make.approvedPartner(), await make.applicant()];
  crowd = await times(10, () => make.approvedPartner());
  rewind = await snapshot(server);
});

afterAll(() => server.close());

it('keeps every rule through random actions by all three roles, as time passes', async () => {
  await fc.assert(rulesHold, runs);
  // The histories must reach the states in which the rules matter.
  const wanted = [
    ...['chooseQuote', 'completeRequest', 'createReview', 'hideReview', 'reinstatePartner'],
    ...['approveSubmission', 'rejectSubmission', 'deleteAccount', 'request_full'],
    ...['editRequest', 'quote_outdated', 'request_changed', 'reopenRequest', 'backOut'],
    ...['cancelRequestAsOperator', 'complete_too_early', 'cannot_reopen', 'confirmMove'],
    ...['request_expired', 'quote_changed', 'partner_suspended', 'verification_pending'],
  ];
  expect(wanted.filter((outcome) => !seen.has(outcome))).toEqual([]);
});

it('would notice if a partner who leaves the market kept their quotes', async () => {
  vi.mocked(withdrawQuotes).mockResolvedValue([]);
  const { errorInstance } = await fc.check(rulesHold, { ...runs, endOnFailure: true });
  expect(String(errorInstance)).toMatch(/live quotes from unapproved partners|quote statuses/);
});
