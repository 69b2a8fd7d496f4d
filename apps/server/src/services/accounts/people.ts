import { FORMER_USER, type Person } from '@moving-quotes/core';
import { eq, inArray } from 'drizzle-orm';
import { partners, users } from '../../db/schema';
import { refuse } from '../../errors';
import type { Scope } from '../context';

/** Reads some users as an operator sees them, and gives a lookup by id. */
export async function loadPeople({ db }: Scope, ids: string[]): Promise<(id: string) => Person> {
  const rows = await db
    .select({
      id: users.id,
      role: users.role,
      displayName: users.displayName,
      phone: users.phone,
      businessName: partners.businessName,
      businessPhone: partners.businessPhone,
      deletedAt: users.deletedAt,
    })
    .from(users)
    .leftJoin(partners, eq(partners.userId, users.id))
    .where(inArray(users.id, ids));

  return (id) => {
    const { deletedAt, ...person } = rows.find((row) => row.id === id) ?? refuse('not_found');
    if (deletedAt === null) return { ...person, deleted: false };
    const businessName = person.businessName === null ? null : FORMER_USER;
    return {
      ...person,
      displayName: FORMER_USER,
      businessName,
      businessPhone: null,
      deleted: true,
    };
  };
}
