import { koreanDay, limits, type ProblemCode } from '@moving-quotes/core';
import { sql } from 'drizzle-orm';
import { dailyUsage } from '../db/schema';
import { firstOrNotFound, refuse } from '../errors';
import type { Transaction } from './context';

const dailyLimits = {
  request: [limits.requestsPerDay, 'too_many_requests'],
  edit: [limits.editsPerDay, 'too_many_edits'],
  application: [limits.applicationsPerDay, 'too_many_applications'],
  upload: [limits.uploadsPerDay, 'too_many_uploads'],
  inquiry: [limits.inquiriesPerDay, 'too_many_inquiries'],
  report: [limits.reportsPerDay, 'too_many_reports'],
} as const satisfies Record<string, [most: number, ProblemCode]>;

/** Counts one action towards the account's limit for today, or refuses it. */
export async function countTowardsDailyLimit(
  { db, now }: Transaction,
  userId: string,
  action: keyof typeof dailyLimits,
): Promise<void> {
  const day = koreanDay(now());
  const { count } = firstOrNotFound(
    await db
      .insert(dailyUsage)
      .values({ userId, action, day, count: 1 })
      .onConflictDoUpdate({
        target: [dailyUsage.userId, dailyUsage.action],
        set: {
          day,
          count: sql`case when ${dailyUsage.day} = ${day} then ${dailyUsage.count} + 1 else 1 end`,
        },
      })
      .returning(),
  );
  const [most, problem] = dailyLimits[action];
  if (count > most) refuse(problem);
}
