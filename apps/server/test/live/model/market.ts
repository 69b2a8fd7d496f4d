import { expect } from 'vitest';
import type { AnyCall, Api } from '../../support/api';
import type { Actor, Partner } from '../../support/builders';
import type { ClockedServer } from '../../support/clocked-server';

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
  /** The revision of the request that it was made for. */
  madeFor: number;
}

export interface Move {
  id: string;
  owner: Actor;
  status: 'open' | 'matched' | 'completed' | 'cancelled' | 'expired';
  moveDate: string;
  postedAt: number;
  deadline: number;
  revision: number;
  onHold?: boolean;
  /** It was completed before its date, and that stands or was undone. */
  early?: 'stands' | 'undone';
  bids: Bid[];
  review?: { id: string; of: Mover; stars: number; hidden: boolean };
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
export type Action = (market: Market, dice: Dice) => Promise<void>;

export const reason = '확인이 필요해요.';
export const pick = <Item>(items: Item[], die: number): Item => items[die % items.length]!;
export const bidsIn = (move: Move, ...statuses: Bid['status'][]) =>
  move.bids.filter(({ status }) => statuses.includes(status));
export const winnerOf = (move: Move) => bidsIn(move, 'won')[0]?.mover;

/** Makes a call that must succeed exactly if the rules allow it. Gives the reply if they do. */
export async function play<Name extends Parameters<Api['attempt']>[0]>(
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

export function close(move: Move, status: 'cancelled' | 'expired') {
  move.status = status;
  for (const bid of bidsIn(move, 'submitted', 'won')) bid.status = 'lost';
}

export function withdrawAll({ moves }: Market, mover: Mover) {
  for (const bid of moves.flatMap((move) => bidsIn(move, 'submitted')))
    if (bid.mover === mover) bid.status = 'withdrawn';
}

export const onMove =
  (act: (market: Market, move: Move, dice: Dice) => Promise<void>): Action =>
  async (market, dice) =>
    market.moves[0] && act(market, pick(market.moves, dice.which), dice);

export const onBid = (act: (market: Market, move: Move, bid: Bid, dice: Dice) => Promise<void>) =>
  onMove(
    async (market, move, dice) =>
      move.bids[0] && act(market, move, pick(move.bids, dice.who), dice),
  );

export const jobsOf = ({ moves }: Market, mover: Mover) =>
  moves.filter((move) => move.status === 'matched' && winnerOf(move) === mover);

export const onJob =
  (act: (market: Market, move: Move, mover: Mover) => Promise<void>): Action =>
  async (market, { which }) => {
    const move = pick(market.moves.filter(winnerOf), which);
    if (move) await act(market, move, winnerOf(move)!);
  };

export const onMover =
  (act: (market: Market, mover: Mover) => Promise<void>): Action =>
  (market, { who }) =>
    act(market, pick(market.movers, who));
