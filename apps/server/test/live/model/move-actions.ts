import {
  addDays,
  automaticCompletion,
  endOfDay,
  HOUR,
  koreanDay,
  startOfDay,
} from '@moving-quotes/core';
import {
  PHONE_IN_NOTE,
  reason,
  pick,
  bidsIn,
  winnerOf,
  play,
  close,
  onMove,
  onBid,
  onJob,
  type Action,
  type Market,
  type Move,
  type Mover,
} from './market';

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
  move.bids.unshift({
    id: reply.id,
    mover,
    status: 'submitted',
    revision: reply.revision,
    madeFor: move.revision,
  });
}

export const moveActions = {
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
      market.moves.unshift({
        id: reply.id,
        owner,
        status: 'open',
        moveDate,
        postedAt: clock.now(),
        deadline,
        revision: 1,
        bids: [],
      });
  },
  quote: onMove((market, move, { who }) => quote(market, move, pick(market.movers, who))),
  crowdQuotes: onMove(async (market, move) => {
    for (const mover of market.crowd) await quote(market, move, mover);
  }),
  edit: onBid(async (market, move, bid) => {
    const call = { id: bid.id, body: { priceKrw: 300_000 + bid.revision * 100 } };
    if (!(await play(market, bid.status === 'submitted', bid.mover.actor, 'updateQuote', call)))
      return;
    bid.revision++;
    bid.madeFor = move.revision;
  }),
  editRequest: onMove(async (market, move, { amount }) => {
    const { make, clock } = market.server;
    const moveDate = addDays(koreanDay(clock.now()), pick([2, 3, 4], amount));
    const items = [{ catalogId: 'box' as const, qty: move.revision, note: PHONE_IN_NOTE }];
    const call = { id: move.id, body: make.requestBody({ moveDate, items, note: PHONE_IN_NOTE }) };
    if (!(await play(market, move.status === 'open', move.owner, 'editRequest', call))) return;
    const deadline = Math.min(move.postedAt + 48 * HOUR, startOfDay(moveDate) - 6 * HOUR);
    Object.assign(move, { moveDate, deadline, revision: move.revision + 1 });
  }),
  confirmQuote: onBid(async (market, move, bid, { amount }) => {
    const requestRevision = move.revision - pick([0, 0, 1], amount);
    const isAllowed = bid.status === 'submitted' && requestRevision === move.revision;
    const call = { id: bid.id, body: { requestRevision } };
    if (!(await play(market, isAllowed, bid.mover.actor, 'updateQuote', call))) return;
    if (bid.madeFor !== move.revision) bid.revision++;
    bid.madeFor = move.revision;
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
      revision === bid.revision &&
      bid.madeFor === move.revision;
    const call = { id: move.id, body: { quoteId: bid.id, revision } };
    if (!(await play(market, isAllowed, move.owner, 'chooseQuote', call)) || bid.status === 'won')
      return;
    move.status = 'matched';
    for (const each of bidsIn(move, 'submitted')) each.status = each === bid ? 'won' : 'lost';
  }),
  cancel: onMove(async (market, move) => {
    const isInTime = market.server.clock.now() < startOfDay(move.moveDate) || move.onHold === true;
    const isAllowed = ['open', 'matched'].includes(move.status) && isInTime;
    if (await play(market, isAllowed, move.owner, 'cancelRequest', { id: move.id }))
      close(move, 'cancelled');
  }),
  complete: onMove(async (market, move, { who }) => {
    const mover = (who > 0 && winnerOf(move)) || market.movers[0]!;
    const isEarly = market.server.clock.now() < startOfDay(move.moveDate);
    const isAllowed =
      move.status === 'matched' &&
      winnerOf(move) === mover &&
      mover.state === 'approved' &&
      !(isEarly && move.early);
    if (!(await play(market, isAllowed, mover.actor, 'completeRequest', { id: move.id }))) return;
    move.status = 'completed';
    if (isEarly) move.early = 'stands';
  }),
  reopen: onJob(async (market, move, mover) => {
    const isAllowed =
      move.status === 'completed' &&
      move.early === 'stands' &&
      !move.review &&
      !market.gone.has(move.owner);
    if (!(await play(market, isAllowed, move.owner, 'reopenRequest', { id: move.id }))) return;
    const isOverdue = market.server.clock.now() >= automaticCompletion(move.moveDate);
    Object.assign(move, {
      status: 'matched',
      early: 'undone',
      onHold: isOverdue || mover.state !== 'approved',
    });
    if (mover.state === 'deleted') close(move, 'cancelled');
  }),
  confirmMove: onJob(async (market, move) => {
    const isPast = market.server.clock.now() >= endOfDay(move.moveDate);
    const isAllowed = move.status === 'matched' && move.onHold === true && isPast;
    if (await play(market, isAllowed, move.owner, 'confirmMove', { id: move.id }))
      move.status = 'completed';
  }),
  backOut: onJob(async (market, move, mover) => {
    const isAllowed = move.status === 'matched' && mover.state === 'approved';
    if (await play(market, isAllowed, mover.actor, 'backOut', { id: move.id, body: { reason } }))
      close(move, 'cancelled');
  }),
  operatorCancels: onMove(async (market, move) => {
    const isAllowed = ['matched', 'completed'].includes(move.status);
    const call = { id: move.id, body: { reason } };
    if (await play(market, isAllowed, market.operator, 'cancelRequestAsOperator', call))
      close(move, 'cancelled');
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
    if (reply)
      move.review = { id: reply.id, of: winnerOf(move)!, stars: body.stars, hidden: false };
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
} satisfies Record<string, Action>;
