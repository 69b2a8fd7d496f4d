import path from 'node:path';
import { Readable } from 'node:stream';
import { groupDigits } from '@moving-quotes/core';
import { eq, inArray, sql } from 'drizzle-orm';
import { advisoryLock, type Database, type Db } from '../../db/database';
import { addresses, addressImports, addressNames } from '../../db/schema';
import { firstOrNotFound, SetupError } from '../../errors';
import { findRegion } from '../../geo';
import { readEntrances } from '../../geo/entrance-files';
import type { Entrance, SkipReason } from '../../geo/entrances';
import { createStaging, publishProvince, stage } from './staging';

const BATCH_ROWS = 500;
const PROGRESS_ROWS = 200_000;

type Report = (line: string) => void;

interface Tally {
  taken: number;
  skipped: Map<SkipReason, number>;
  provinces: Set<string>;
}

function summary({ taken, skipped }: Tally): string {
  const total = [...skipped.values()].reduce((sum, count) => sum + count, 0);
  const reasons = [...skipped]
    .map(([reason, count]) => `${groupDigits(count)} ${reason}`)
    .join(', ');
  return `${groupDigits(taken)} rows taken, ${groupDigits(total)} skipped${reasons && ` (${reasons})`}`;
}

async function* batchesOf(file: string, tally: Tally): AsyncGenerator<Entrance[]> {
  let batch: Entrance[] = [];
  for await (const row of readEntrances(file)) {
    if (typeof row === 'string') {
      tally.skipped.set(row, (tally.skipped.get(row) ?? 0) + 1);
      continue;
    }
    tally.provinces.add(row.province);
    if (batch.push(row) < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function stageFile(db: Db, file: string, tally: Tally, report: Report): Promise<void> {
  const before = tally.taken;
  report(`Reading ${path.basename(file)}`);
  // The stream reads one batch ahead, so that parsing goes on while the database works.
  const batches: AsyncIterable<Entrance[]> = Readable.from(batchesOf(file, tally));
  for await (const batch of batches) {
    await stage(db, batch);
    tally.taken += batch.length;
    if ((tally.taken - before) % PROGRESS_ROWS === 0)
      report(`  ${groupDigits(tally.taken)} rows so far`);
  }
  if (tally.taken === before) {
    throw new SetupError(`${file} has no row with EPSG:5179 coordinates inside Korea.`);
  }
}

async function removeProvinces(db: Db, provinces: string[]): Promise<void> {
  for (const table of [addresses, addressNames, addressImports]) {
    await db.delete(table).where(inArray(table.province, provinces));
  }
}

/**
 * Replaces the provinces that the files hold, in one transaction: running servers search the old
 * data until it commits, and a failure leaves that data as it was.
 */
export async function importAddresses(
  database: Database,
  files: string[],
  report: Report,
): Promise<void> {
  const tally: Tally = { taken: 0, skipped: new Map(), provinces: new Set() };
  await database.transaction(async (db) => {
    await db.execute(sql`set local statement_timeout = 0`);
    await db.execute(sql`set local lock_timeout = 0`);
    await db.execute(sql`set local idle_in_transaction_session_timeout = 0`);
    await db.execute(sql`set local work_mem = '64MB'`);
    await advisoryLock(db, 'address import');
    await createStaging(db);
    for (const file of files) await stageFile(db, file, tally, report);

    report('Indexing');
    await db.execute(sql`analyze entrances`);
    await removeProvinces(db, [...tally.provinces]);
    for (const province of tally.provinces) {
      await publishProvince(db, province);
      const { addresses: count } = firstOrNotFound(
        await db.select().from(addressImports).where(eq(addressImports.province, province)),
      );
      report(`  ${findRegion(province)?.name ?? province}: ${groupDigits(count)} addresses`);
    }
    // New statistics also make running servers plan their prepared statements again.
    await db.execute(sql`analyze ${addresses}, ${addressNames}, ${addressImports}`);
  });
  report(`Imported: ${summary(tally)}.`);
}
