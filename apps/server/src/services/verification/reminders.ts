import { insuranceNoticeDays, isInsured, koreanDay } from '@moving-quotes/core';
import { and, eq, lte } from 'drizzle-orm';
import { isInBusiness, partners } from '../../db/schema';
import type { Context, Transaction } from '../context';
import { notify } from '../notices/notify';
import { findPartnerForUpdate } from '../partners/records';

/** The partner's lock makes each notice go once, however many servers look. */
async function remind(tx: Transaction, partnerId: string): Promise<void> {
  const today = koreanDay(tx.now());
  const partner = await findPartnerForUpdate(tx, partnerId);
  if (!partner?.insuredUntil || !partner.remindOn || partner.remindOn > today) return;

  const { insuredUntil } = partner;
  const remindOn = insuranceNoticeDays(insuredUntil).find((day) => day > today) ?? null;
  await tx.db.update(partners).set({ remindOn }).where(eq(partners.userId, partnerId));
  const kind = isInsured(insuredUntil, today) ? 'insuranceEnding' : 'insuranceEnded';
  await notify(tx, kind, [partnerId]);
  tx.raise({ type: 'queuesChanged' });
}

/** Tells partners that their insurance is ending or has ended. After an outage, only the latest. */
export async function remindOfInsurance({ db, now, transaction }: Context): Promise<void> {
  const due = await db
    .select({ id: partners.userId })
    .from(partners)
    .where(and(isInBusiness, lte(partners.remindOn, koreanDay(now()))));
  for (const { id } of due) await transaction((tx) => remind(tx, id));
}
