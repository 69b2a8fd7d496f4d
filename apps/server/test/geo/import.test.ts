import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import iconv from 'iconv-lite';
import pg from 'pg';
import { afterAll, describe, expect, inject, it, onTestFinished } from 'vitest';
import type { Database } from '../../src/db/database';
import { openPostgres } from '../../src/db/postgres';
import { listEntranceFiles } from '../../src/geo/entrance-files';
import { fromGrid } from '../../src/geo/grid';
import { createLogger } from '../../src/logger';
import { importAddresses } from '../../src/services/addresses/import';
import { searchAddresses } from '../../src/services/addresses/search';
import { builders } from '../support/builders';
import { freshDatabase } from '../support/database';
import { entranceBytes, entranceFolder, entranceLine } from '../support/entrance-file';
import { launch, runCli, startServer } from '../support/server-process';
import { gyeonggi, jeonnamGwangju, oldGwangju, oldJeonnam, seoul } from './sample-entrances';

const { folder, write, remove } = await entranceFolder();
afterAll(remove);

const lines = seoul.map(entranceLine);
const withColumn = (index: number, value: string) =>
  lines[0].split('|').with(index, value).join('|');

async function open(url: string) {
  const database = await openPostgres(url, createLogger('silent'));
  onTestFinished(() => database.close());
  return database;
}

/** Imports as the command does, and gives what it would print. */
async function load(database: Database, ...paths: string[]) {
  const printed: string[] = [];
  await importAddresses(database, await listEntranceFiles(paths), (line) => printed.push(line));
  return printed;
}

async function confirmed({ db }: Database, query: string) {
  const places = await searchAddresses(db, query);
  return places.filter(({ kind }) => kind === 'address').map(({ label }) => label);
}

it('reads the grid as the government does', () => {
  expect(fromGrid({ x: 983296.17, y: 1833330.97 })).toEqual({ lat: 36.497491, lon: 127.313486 });
});

it('reports the rows that it took and skipped', async () => {
  const atSea = entranceLine({ ...seoul[0], lat: 36, lon: 125 });
  const file = await write(
    'gaps.txt',
    entranceBytes([...lines, withColumn(16, ''), withColumn(17, '0'), atSea, '']),
  );
  expect(await load(await open(await freshDatabase()), file)).toEqual([
    'Reading gaps.txt',
    'Indexing',
    '  서울특별시: 16 addresses',
    'Imported: 17 rows taken, 3 skipped (2 without coordinates, 1 outside every district).',
  ]);
});

it('takes a folder, and replaces only the provinces that come again', async () => {
  const database = await open(await freshDatabase());
  await mkdir(path.join(folder, 'download'));
  await write('download/entrc_seoul.txt', seoul);
  await write('download/entrc_gyunggi.txt', gyeonggi);
  await write('download/readme.txt', Buffer.from('Notes'));
  await load(database, path.join(folder, 'download'));

  await load(database, await write('newer.txt', [{ ...seoul[0], building: '새이름' }]));

  expect(await confirmed(database, '테헤란로 152')).toEqual([
    '서울특별시 강남구 테헤란로 152 (새이름)',
  ]);
  expect(await confirmed(database, '강남예시타워')).toEqual([]);
  expect(await confirmed(database, '판교역로 235')).toHaveLength(1);
});

it('lets the file of a merged province replace both of the older ones', async () => {
  const database = await open(await freshDatabase());
  await load(database, await write('29.txt', oldGwangju), await write('46.txt', oldJeonnam));
  expect(await confirmed(database, '옛길 1')).toHaveLength(2);

  await load(database, await write('12.txt', jeonnamGwangju));

  expect(await confirmed(database, '옛길 1')).toEqual([]);
  expect(await searchAddresses(database.db, '새길 1')).toMatchObject([
    { label: '전남광주통합특별시 동구 새길 1', region: '29110' },
    { label: '전남광주통합특별시 목포시 새길 1', region: '46110' },
  ]);
});

describe('a file that is not as downloaded', () => {
  const text = lines.join('\r\n');
  const cases: [string, Buffer, RegExp][] = [
    ['UTF-8', Buffer.from(text), /is UTF-8, but .* CP949/],
    ['UTF-16', iconv.encode(text, 'utf16'), /is UTF-16/],
    ['a zip archive', Buffer.from('PK\x03\x04'), /Unpack it first/],
    [
      'commas',
      entranceBytes([lines[0].replaceAll('|', ',')]),
      /line 1: expected 18 columns .* found 1\./,
    ],
    ['a monthly list of changes', entranceBytes([`${lines[0]}|31`]), /found 19/],
    [
      'a header',
      entranceBytes([withColumn(0, '시군구코드')]),
      /line 1: column 1 should be 시군구코드/,
    ],
    ['a cut download', entranceBytes([...lines, '11680|1|11']), /line 18: .* found 3/],
    ['a word for a number', entranceBytes([withColumn(17, 'NULL')]), /column 18 should be Y좌표/],
    ['degrees', entranceBytes([withColumn(16, '127.03')]), /has no row with EPSG:5179/],
    ['no rows', Buffer.alloc(0), /has no row/],
  ];

  it('is refused with the cause, and nothing changes', async () => {
    const database = await open(await freshDatabase());
    await load(database, await write('before.txt', gyeonggi));
    const good = await write('good.txt', [{ ...gyeonggi[0], number: '1' }]);

    for (const [name, bytes, cause] of cases) {
      await expect(load(database, good, await write('bad.txt', bytes)), name).rejects.toThrow(
        cause,
      );
    }
    await expect(load(database, path.join(folder, 'missing'))).rejects.toThrow(/does not exist/);

    expect(await confirmed(database, '판교역로 235')).toHaveLength(1);
    expect(await confirmed(database, '테헤란로 152')).toEqual([]);
  });
});

it('needs no superuser, and minds neither the collation nor a statement timeout', async () => {
  const admin = new pg.Client(inject('postgresUrl'));
  await admin.connect();
  onTestFinished(() => admin.end());
  await admin.query('create role importer login');
  await admin.query(`create database korean owner importer template template0
    locale_provider icu icu_locale 'ko-KR'`);
  const url = new URL('korean', inject('postgresUrl').replace('postgres@', 'importer@')).href;
  const database = await open(url);
  const file = await write('seoul.txt', seoul);

  // The import waits for a lock for longer than its connection's statements may last.
  const impatient = await open(`${url}?statement_timeout=2000`);
  const { loaded } = await database.transaction(async (db) => {
    await db.execute('lock table addresses');
    const started = { loaded: load(impatient, file) };
    await db.execute('select pg_sleep(3)');
    return started;
  });
  await loaded;

  expect(await confirmed(database, '강남예시')).toHaveLength(1);
  expect(await confirmed(database, '테헤란로 15')).toHaveLength(2);
});

it('leaves a running server searching, changes nothing when killed, and counts at once', async () => {
  const env = { DATABASE_URL: await freshDatabase() };
  const server = await startServer({ env });
  onTestFinished(async () => void (await server.stop()));
  const customer = await builders(server.url).customer();
  const first = async () =>
    (await customer.call('searchPlaces', { query: { q: '강남구 테헤란로 152' } })).items[0];
  expect(await first()).toMatchObject({ kind: 'typed', atDistrictCenter: true });

  const args = ['addresses', 'import', await write('seoul.txt', seoul)];
  expect(await runCli({ args, env })).toMatchObject({
    exitCode: 0,
    output: expect.stringContaining('17 rows taken'),
  });
  const found = await first();
  expect(found).toMatchObject({ kind: 'address', atDistrictCenter: false });

  // Holds the next import at its last step, when it has already removed the old rows.
  const database = await open(env.DATABASE_URL);
  await database.transaction(async (db) => {
    await db.execute('lock table address_imports in share mode');
    const { child, exited } = launch({
      args: args.with(2, await write('other.txt', seoul.slice(3))),
      env,
    });
    const waiting = () =>
      database.executeSql(
        `select from pg_locks where not granted and relation = 'address_imports'::regclass`,
      );
    await expect.poll(async () => (await waiting()).rows).toHaveLength(1);
    expect(await first()).toEqual(found);
    child.kill('SIGKILL');
    await exited;
  });
  expect(await first()).toEqual(found);
});
