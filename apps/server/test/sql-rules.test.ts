import {
  gateFor,
  lapseEvents,
  limits,
  moveTypes,
  newQuoteProblem,
  requestStatuses,
  servesMove,
  statusAt,
  verificationStatuses,
} from '@moving-quotes/core';
import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packed } from '../src/db/packed';
import { partners, quotes, requests } from '../src/db/schema';
import { hasStatus, isLive, mayQuote, takesQuotes } from '../src/services/sql-rules';
import { serverForFile } from './api/setup';

const { context } = await serverForFile();
const now = context.now();
const district = fc.constantFrom('11680', '11440', '41135', '26350');
const anyRequest = fc.record({
  status: fc.constantFrom(...requestStatuses),
  lapsesAt: fc.constantFrom(null, now - 1, now, now + 1),
  onHold: fc.boolean(),
  quoteCount: fc.constantFrom(0, limits.quotesPerRequest - 1, limits.quotesPerRequest),
  moveType: fc.constantFrom(...moveTypes),
  originRegion: district,
  destinationRegion: district,
});
const anyPartner = fc.record({
  verification: fc.constantFrom(...verificationStatuses),
  regions: fc.subarray(['11', '11680', '41', '26350']),
  moveTypes: fc.subarray([...moveTypes]),
  deletedAt: fc.constantFrom(null, null, now),
});

/** One made-up row, under its table's name. */
function rowOf(table: Table, values: Record<string, unknown>): SQL {
  const fields = Object.entries(values).map(([name, value]) => {
    const column = getTableColumns(table)[name]!;
    const sqlName = name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
    return sql`${sql.param(value, column)}::${sql.raw(column.getSQLType())} as ${sql.identifier(sqlName)}`;
  });
  return sql`(select ${sql.join(fields, sql`, `)}) as ${table}`;
}

test('each rule in SQL agrees with its original in core', async () => {
  const agrees = fc.asyncProperty(anyRequest, anyPartner, async (request, partner) => {
    const status = statusAt(request, now);
    const rules: [SQL, boolean][] = [
      ...requestStatuses.map((each): [SQL, boolean] => [hasStatus([each], now), each === status]),
      [isLive(now), lapseEvents[status] !== null],
      [takesQuotes(now), !newQuoteProblem({ ...request, status })],
      [
        mayQuote,
        !gateFor(partner.verification).quoteProblem &&
          !partner.deletedAt &&
          servesMove(partner, request),
      ],
    ];
    const [row] = await context.db
      .select({
        answers: sql<boolean[]>`array[${sql.join(
          rules.map(([rule]) => rule),
          sql`, `,
        )}]`,
      })
      .from(sql`${rowOf(requests, request)}, ${rowOf(partners, partner)}`);
    expect(row?.answers).toEqual(rules.map(([, expected]) => expected));
  });
  await fc.assert(agrees, { seed: 1, numRuns: 500 });
});

test.each([requests, quotes, partners])(
  'a packed row reads as the plain one does',
  async (table) => {
    const rows = await context.db
      .select({ plain: table, packed: packed(getTableColumns(table)) })
      .from(table);
    expect(rows.length).toBeGreaterThan(0);
    for (const row of rows) expect(row.packed).toEqual(row.plain);
  },
);
