import {
  addDays,
  automaticCompletion,
  HOUR,
  koreanDay,
  requiredChecks,
  startOfDay,
} from '@moving-quotes/core';
import { expect } from 'vitest';
import type { AnyCall, Api } from '../support/api';
import type { Actor, Partner } from '../support/builders';
import type { ClockedServer } from '../support/clocked-server';

/** Typed into a note, where partners who were not chosen must not see it. */
export const PHONE_IN_NOTE = '010-9876-5432';

export interface Mover {
  actor: Partner;
  state: 'pending' | 'approved' | 'rejected' | 'suspended' | 'deleted';
  beforeSuspension?: Mover['state'];
  waitingSubmission?: string;
}

export interface Bid {
  id: string;
  mover: Mover;
  status: 'submitted' | 'withdrawn' | 'won' | 'lost';
  revision: number;
}

export interface Move {
  id: string;
  owner: Actor;
  status: 'open' | 'matched' | 'completed' | 'cancelled' | 'expired';
  moveDate: string;
  deadline: number;
  bids: Bid[];
  review?: { id: string; stars: number; hidden: boolean };
}

/** What the rules say the market holds, kept apart from the server's own account of it. */
export interface Market {
  server: ClockedServer;
  operator: Actor;
  customers: Actor[];
  gone: Set<Actor>;
  movers: Mover[];
  /** Approved partners who only ever quote together, to fill a request. */
  crowd: Mover[];
  /** Newest first. */
  moves: Move[];
  /** `endpoint` for each call that succeeded and the code of each refusal, over all runs. */
  seen: Set<string>;
}

/** Dice that an action reads as it needs: who acts, on what, and how much. */
export type Dice = Record<'who' | 'which' | 'amount', number>;
type Action = (market: Market, dice: Dice) => Promise<void>;

const reason = '확인이 필요해요.';
const pick = <Item>(items: Item[], die: number): Item => items[die % items.length]!;
const bidsIn = (move: Move, ...statuses: Bid['status'][]) =>
  move.bids.filter(({ status }) => statuses.includes(status));
export const winnerOf = (move: Move) => bidsIn(move, 'won')[0]?.mover;

/** Makes a call that must succeed exactly if the rules allow it. Gives the reply if they do. */
async function play<Name extends Parameters<Api['attempt']>[0]>(
  { seen }: Market,
  isAllowed: boolean,
  actor: Actor,
  name: Name,
  call?: AnyCall,
) {
  const { ok, status, body } = await actor.attempt(name, call);
  expect(status).toBeLessThan(500);
  expect(ok, `${name} answered ${body.code ?? status}`).toBe(isAllowed);
  seen.add(body.code ?? name);
  return ok ? body : undefined;
}

function close(move: Move, status: 'cancelled' | 'expired') {
  move.status = status;
  for (const bid of bidsIn(move, 'submitted', 'won')) bid.status = 'lost';
}

function withdrawAll({ moves }: Market, mover: Mover) {
  for (const bid of moves.flatMap((move) => bidsIn(move, 'submitted')))
    if (bid.mover === mover) bid.status = 'withdrawn';
}

const onMove =
  (act: (market: Market, move: Move, dice: Dice) => Promise<void>): Action =>
  async (market, dice) =>
    market.moves[0] && act(market, pick(market.moves, dice.which), dice);

const onBid = (act: (market: Market, move: Move, bid: Bid, dice: Dice) => Promise<void>) =>
  onMove(
    async (market, move, dice) =>
      move.bids[0] && act(market, move, pick(move.bids, dice.who), dice),
  );

const onMover =
  (act: (market: Market, mover: Mover) => Promise<void>): Action =>
  (market, { who }) =>
    act(market, pick(market.movers, who));

async function quote(market: Market, move: Move, mover: Mover) {
  const live = bidsIn(move, 'submitted');
  const isAllowed =
    mover.state === 'approved' &&
    move.status === 'open' &&
    live.length < 10 &&
    live.every((bid) => bid.mover !== mover);
  const reply = await play(market, isAllowed, mover.actor, 'submitQuote', {
    id: move.id,
    body: { priceKrw: 250_000 },
  });
  if (!reply) return;
  move.bids = move.bids.filter((bid) => bid.mover !== mover);
  move.bids.unshift({ id: reply.id, mover, status: 'submitted', revision: reply.revision });
}

const decide = (name: 'approveSubmission' | 'rejectSubmission', state: Mover['state']) =>
  onMover(async (market, mover) => {
    const id = mover.waitingSubmission ?? mover.actor.profile.submissionId;
    const isAllowed = !!mover.waitingSubmission && ['pending', 'approved'].includes(mover.state);
    const body = state === 'approved' ? { checks: requiredChecks } : { reason, issues: [] };
    if (!(await play(market, isAllowed, market.operator, name, { id, body }))) return;
    mover.waitingSubmission = undefined;
    if (mover.state === 'pending') mover.state = state;
  });

export const actions = {
  async post(market, { who, amount }) {
    const { make, clock } = market.server;
    const owner = pick(market.customers, who);
    const moveDate = addDays(koreanDay(clock.now()), pick([2, 3, 1], amount));
    const deadline = Math.min(clock.now() + 48 * HOUR, startOfDay(moveDate) - 6 * HOUR);
    const open = market.moves.filter((move) => move.owner === owner && move.status === 'open');
    const isAllowed = !market.gone.has(owner) && open.length < 3 && clock.now() < deadline;
    const body = make.requestBody({
      moveDate,
      items: [{ catalogId: 'bed', qty: 1, note: PHONE_IN_NOTE }],
    });
    const reply = await play(market, isAllowed, owner, 'createRequest', { body });
    if (reply)
      market.moves.unshift({ id: reply.id, owner, status: 'open', moveDate, deadline, bids: [] });
  },
  quote: onMove((market, move, { who }) => quote(market, move, pick(market.movers, who))),
  crowdQuotes: onMove(async (market, move) => {
    for (const mover of market.crowd) await quote(market, move, mover);
  }),
  edit: onBid(async (market, _move, bid) => {
    const call = { id: bid.id, body: { priceKrw: 300_000 } };
    if (await play(market, bid.status === 'submitted', bid.mover.actor, 'updateQuote', call))
      bid.revision++;
  }),
  withdraw: onBid(async (market, _move, bid) => {
    const call = { id: bid.id, body: { status: 'withdrawn' } };
    if (await play(market, bid.status === 'submitted', bid.mover.actor, 'updateQuote', call))
      bid.status = 'withdrawn';
  }),
  choose: onBid(async (market, move, bid, { amount }) => {
    const revision = bid.revision - pick([0, 1, 0], amount);
    const isAllowed =
      !market.gone.has(move.owner) &&
      ['submitted', 'won'].includes(bid.status) &&
      revision === bid.revision;
    const call = { id: move.id, body: { quoteId: bid.id, revision } };
    if (!(await play(market, isAllowed, move.owner, 'chooseQuote', call)) || bid.status === 'won')
      return;
    move.status = 'matched';
    for (const each of bidsIn(move, 'submitted')) each.status = each === bid ? 'won' : 'lost';
  }),
  cancel: onMove(async (market, move) => {
    const isInTime =
      market.server.clock.now() < startOfDay(move.moveDate) ||
      winnerOf(move)?.state === 'suspended';
    const isAllowed = ['open', 'matched'].includes(move.status) && isInTime;
    if (await play(market, isAllowed, move.owner, 'cancelRequest', { id: move.id }))
      close(move, 'cancelled');
  }),
  complete: onMove(async (market, move, { who }) => {
    const mover = (who > 0 && winnerOf(move)) || market.movers[0]!;
    const isAllowed =
      move.status === 'matched' && winnerOf(move) === mover && mover.state === 'approved';
    if (await play(market, isAllowed, mover.actor, 'completeRequest', { id: move.id }))
      move.status = 'completed';
  }),
  async review(market, { which, amount }) {
    const move = pick(market.moves.filter(winnerOf), which);
    if (!move) return;
    const isAllowed = move.status === 'completed' && !move.review && !market.gone.has(move.owner);
    const body = {
      requestId: move.id,
      stars: pick([1, 2, 3, 4, 5], amount),
      text: '꼼꼼하게 잘 옮겨 주셨어요.',
    };
    const reply = await play(market, isAllowed, move.owner, 'createReview', { body });
    if (reply) move.review = { id: reply.id, stars: body.stars, hidden: false };
  },
  async hideReview(market, { which }) {
    const review = pick(
      market.moves.flatMap((move) => (move.review?.hidden === false ? move.review : [])),
      which,
    );
    if (!review) return;
    await play(market, true, market.operator, 'hideReview', { id: review.id, body: { reason } });
    review.hidden = true;
  },
  apply: onMover(async (market, mover) => {
    const { submissionId, partnerId, status, submittedAt, ...body } =
      mover.actor.profile.submission;
    const isAllowed = !['suspended', 'deleted'].includes(mover.state);
    const reply = await play(market, isAllowed, mover.actor, 'submitVerification', { body });
    if (!reply) return;
    mover.waitingSubmission = reply.submissionId;
    if (mover.state === 'rejected') mover.state = 'pending';
  }),
  approve: decide('approveSubmission', 'approved'),
  reject: decide('rejectSubmission', 'rejected'),
  suspend: onMover(async (market, mover) => {
    const isAllowed = !['suspended', 'deleted'].includes(mover.state);
    if (
      !(await play(market, isAllowed, market.operator, 'suspendPartner', {
        id: mover.actor.id,
        body: { reason },
      }))
    )
      return;
    [mover.beforeSuspension, mover.state] = [mover.state, 'suspended'];
    withdrawAll(market, mover);
  }),
  reinstate: onMover(async (market, mover) => {
    const call = { id: mover.actor.id, body: { reason } };
    if (await play(market, mover.state === 'suspended', market.operator, 'reinstatePartner', call))
      mover.state = mover.beforeSuspension!;
  }),
  partnerLeaves: onMover(async (market, mover) => {
    if (!(await play(market, mover.state !== 'deleted', mover.actor, 'deleteAccount'))) return;
    mover.state = 'deleted';
    withdrawAll(market, mover);
    for (const move of market.moves)
      if (move.status === 'matched' && winnerOf(move) === mover) close(move, 'cancelled');
  }),
  async customerLeaves(market, { who }) {
    const owner = pick(market.customers, who);
    await play(market, !market.gone.has(owner), owner, 'deleteAccount');
    market.gone.add(owner);
    for (const move of market.moves)
      if (move.owner === owner && ['open', 'matched'].includes(move.status))
        close(move, 'cancelled');
  },
  /** Deadlines must hold whether or not the timer has run since. */
  async wait({ server, moves }, { amount, who }) {
    server.clock.advance(pick([8, 1, 14, 24, 48], amount) * HOUR);
    if (who % 2) await server.runTimers();
    const now = server.clock.now();
    for (const move of moves) {
      if (move.status === 'open' && now >= move.deadline) close(move, 'expired');
      if (move.status === 'matched' && now >= automaticCompletion(move.moveDate))
        move.status = 'completed';
    }
  },
} satisfies Record<string, Action>;
