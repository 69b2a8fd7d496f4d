import { DAY, limits } from '@moving-quotes/core';
import { and, eq, lte, not } from 'drizzle-orm';
import { deletions, requests, uploads } from '../db/schema';
import { finishDeletion } from './accounts/erasure';
import { dropStaleSignIns } from './accounts/stale-sign-ins';
import type { Context, Transaction } from './context';
import { eraseOldNotices } from './notices/inbox';
import { settleLapsedRequest } from './requests/holds';
import { remindOfInsurance } from './verification/reminders';

async function dropStaleRows(context: Context): Promise<void> {
  const { db } = context;
  const now = context.now();
  await dropStaleSignIns(context);
  await eraseOldNotices(context);
  await db
    .delete(uploads)
    .where(
      and(not(uploads.attached), lte(uploads.createdAt, now - limits.unattachedUploadDays * DAY)),
    );
}

/**
 * Does all that has come due. It reads only the database, so it catches up after any outage, and
 * what `signal` cuts short is done on the next run.
 */
export async function runDueWork(context: Context, signal?: AbortSignal): Promise<void> {
  const { db, now, transaction } = context;
  async function forEach(
    rows: { id: string }[],
    work: (tx: Transaction, id: string) => Promise<unknown>,
  ): Promise<void> {
    for (const { id } of rows) if (!signal?.aborted) await transaction((tx) => work(tx, id));
  }

  const lapsed = await db
    .select({ id: requests.id })
    .from(requests)
    .where(lte(requests.lapsesAt, now()));
  await forEach(lapsed, settleLapsedRequest);

  const due = await db
    .select({ id: deletions.id })
    .from(deletions)
    .where(and(eq(deletions.status, 'pending'), lte(deletions.dueAt, now())));
  await forEach(due, finishDeletion);

  if (signal?.aborted) return;
  await remindOfInsurance(context);
  await dropStaleRows(context);
}
