import { groupDigits } from '../digits';
import { limits } from '../limits';
import type { ProblemTable } from './table';

export const marketProblems = {
  same_address: [400, 'Origin and destination must be different addresses.'],
  date_too_soon: [400, 'The move date must be tomorrow or later.'],
  date_too_far: [400, `The move date must be within ${limits.daysAhead} days.`],
  deadline_passed: [
    400,
    `Quotes for tomorrow closed at ${limits.eveCutoffHour}:00 today. Pick a later date.`,
  ],
  no_items: [400, 'Add at least 1 item.'],
  too_many_items: [400, `A move holds at most ${limits.items} items.`],
  quantity_range: [400, `Each item's quantity is 1 to ${limits.itemQuantity}.`],
  small_move_items: [
    400,
    `A small move holds at most ${limits.smallMoveItems} items. Switch to Home.`,
  ],
  small_move_appliances: [
    400,
    `A small move holds at most ${limits.smallMoveAppliances} large appliances. Switch to Home.`,
  ],
  too_many_photos: [400, `Add at most ${limits.photos} photos.`],
  too_many_open_requests: [409, `You can have at most ${limits.openRequests} open requests.`],
  idempotency_mismatch: [409, 'This Idempotency-Key was already used for another request.'],
  request_open: [409, 'No quote has been chosen for this request yet.'],
  request_matched: [409, 'A quote has already been chosen for this request.'],
  request_completed: [409, 'This move is already completed.'],
  request_cancelled: [409, 'This request was cancelled.'],
  request_expired: [409, 'The quote deadline of this request has passed.'],
  cancel_too_late: [409, 'A move can be cancelled until the day before it. Call the partner.'],
  price_format: [400, 'Enter the price in won, such as 250000 or 25만.'],
  price_range: [
    400,
    `The price must be from ${groupDigits(limits.lowestPriceKrw)} to ${groupDigits(limits.highestPriceKrw)} KRW.`,
  ],
  price_step: [400, 'Enter the price in whole hundreds.'],
  request_full: [409, `This request already has ${limits.quotesPerRequest} quotes.`],
  already_quoted: [409, 'You already have a quote on this request. Edit it instead.'],
  quote_withdrawn: [409, 'This quote was withdrawn.'],
  quote_changed: [409, 'The partner has changed this quote. Check the new terms.'],
  size_unknown: [400, 'This item does not come in that size.'],
  home_size_range: [400, `Enter a size from 1 to ${limits.homeSizePyeong} pyeong.`],
  crew_range: [400, `The crew is 1 to ${limits.crew} people.`],
  trucks_range: [400, `A job takes 1 to ${limits.trucks} trucks.`],
  charge_range: [
    400,
    `An extra charge is from ${limits.priceStepKrw} to ${groupDigits(limits.highestPriceKrw)} KRW.`,
  ],
  charge_repeated: [400, 'Each kind of extra charge can be listed once.'],
  request_changed: [409, 'This request has just been changed. Check the new details.'],
  quote_outdated: [
    409,
    'This quote was made before your last edit. Wait for the partner to confirm it.',
  ],
  quote_edited_elsewhere: [
    409,
    'This quote was changed on another device. Check it before you save.',
  ],
  move_not_served: [409, 'This move is now outside your regions or move types.'],
  complete_too_early: [
    409,
    'The customer says that this move has not happened. Complete it on or after its date.',
  ],
  cannot_reopen: [409, 'Only a move that was completed early and has no review can be reopened.'],
} as const satisfies ProblemTable;
