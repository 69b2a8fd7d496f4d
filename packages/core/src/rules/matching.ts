import type { MoveType } from '../vocabulary';

const JOBS_FOR_FULL_SCORE = 500;

export function provinceOf(region: string): string {
  return region.slice(0, 2);
}

/** `served` holds district codes, province codes, or both. */
export function servesDistrict(served: readonly string[], district: string): boolean {
  return served.includes(district) || served.includes(provinceOf(district));
}

/** 1 when both ends of a move are served, 0.5 when one is, and 0 when neither is. */
export function regionFit(
  served: readonly string[],
  move: { originRegion: string; destinationRegion: string },
): number {
  const ends = [move.originRegion, move.destinationRegion];
  return ends.filter((end) => servesDistrict(served, end)).length / ends.length;
}

/** Whether a partner takes this type of move and serves at least one end of it. */
export function servesMove(
  partner: { regions: readonly string[]; moveTypes: readonly MoveType[] },
  move: { moveType: MoveType; originRegion: string; destinationRegion: string },
): boolean {
  return partner.moveTypes.includes(move.moveType) && regionFit(partner.regions, move) > 0;
}

export function matchScore(
  partner: { ratingAvg: number; jobsCompleted: number },
  fit: number,
): number {
  const experience = Math.min(partner.jobsCompleted, JOBS_FOR_FULL_SCORE) / JOBS_FOR_FULL_SCORE;
  return 0.5 * (partner.ratingAvg / 5) + 0.3 * experience + 0.2 * fit;
}
