import { automaticCompletion, endOfDay, HOUR, requiredChecks } from '@moving-quotes/core';
import {
  reason,
  pick,
  play,
  close,
  withdrawAll,
  jobsOf,
  onMover,
  type Action,
  type Mover,
} from './market';

const decide = (name: 'approveSubmission' | 'rejectSubmission', state: Mover['state']) =>
  onMover(async (market, mover) => {
    const id = mover.waitingSubmission ?? mover.actor.profile.submissionId;
    const isAllowed = !!mover.waitingSubmission && ['pending', 'approved'].includes(mover.state);
    const body = state === 'approved' ? { checks: requiredChecks } : { reason, issues: [] };
    if (!(await play(market, isAllowed, market.operator, name, { id, body }))) return;
    mover.waitingSubmission = undefined;
    if (mover.state === 'pending') mover.state = state;
  });

export const accountActions = {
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
    for (const job of jobsOf(market, mover)) job.onHold = true;
  }),
  reinstate: onMover(async (market, mover) => {
    const call = { id: mover.actor.id, body: { reason } };
    if (
      !(await play(market, mover.state === 'suspended', market.operator, 'reinstatePartner', call))
    )
      return;
    mover.state = mover.beforeSuspension!;
    for (const job of jobsOf(market, mover))
      job.onHold = market.server.clock.now() >= endOfDay(job.moveDate);
  }),
  partnerLeaves: onMover(async (market, mover) => {
    if (!(await play(market, mover.state !== 'deleted', mover.actor, 'deleteAccount'))) return;
    mover.state = 'deleted';
    withdrawAll(market, mover);
    for (const job of jobsOf(market, mover)) close(job, 'cancelled');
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
      if (move.status === 'matched' && !move.onHold && now >= automaticCompletion(move.moveDate))
        move.status = 'completed';
    }
  },
} satisfies Record<string, Action>;
