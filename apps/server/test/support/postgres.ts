import { execFile, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { chown, mkdtemp, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findPostgresBin } from '../../../../scripts/lib/programs.js';
import { freePort } from './free-port';

const run = promisify(execFile);

const NOT_DURABLE = { fsync: 'off', synchronous_commit: 'off', full_page_writes: 'off' };

export interface PostgresOptions {
  /** Keep PostgreSQL's own guarantees, for crash tests and benchmarks. */
  durable?: boolean;
  /** Further postgresql.conf settings. */
  settings?: Record<string, string | number>;
}

export interface Postgres {
  /** The superuser's connection to the `postgres` database. */
  url: string;
  /** The folder that holds pg_dump and pg_restore. */
  binDir: string;
  createDatabase(): Promise<string>;
  /** Stops at once with no checkpoint, as in a crash, until `resume`. */
  crash(): Promise<void>;
  resume(): Promise<void>;
  /** Suspends every process of the cluster, leaving its connections open. Returns the way to thaw. */
  freeze(): Promise<() => void>;
  /** Crashes and comes back on the same port. */
  restart(): Promise<void>;
  /** Stops the cluster and deletes its files. */
  stop(): Promise<void>;
}

/** Makes an empty database in the cluster at `adminUrl` and returns its URL. */
export async function createDatabase(adminUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(adminUrl);
  await admin.connect();
  try {
    await admin.query(`CREATE DATABASE ${name}`);
  } finally {
    await admin.end();
  }
  return new URL(name, adminUrl).href;
}

/** PostgreSQL refuses to run as root. */
async function clusterOwner(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const id = async (flag: string) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

/** Starts a throwaway cluster in a temporary folder, on a free loopback port. */
export async function startPostgres(options: PostgresOptions = {}): Promise<Postgres> {
  const binDir = findPostgresBin();
  if (!binDir) {
    throw new Error('PostgreSQL was not found. Install it, or set POSTGRES_BIN to its bin folder.');
  }

  const folder = await mkdtemp(path.join(tmpdir(), 'moving-quotes-postgres-'));
  const owner = await clusterOwner();
  if (owner) await chown(folder, owner.uid, owner.gid);
  const log = path.join(folder, 'server.log');
  const env = { ...process.env, PGDATA: path.join(folder, 'data') };
  const asOwner = { ...owner, cwd: folder, env };
  const command = async (program: string, ...args: string[]) => {
    await run(path.join(binDir, program), args, asOwner);
  };

  // pg_ctl detaches the server, which would otherwise outlive an interrupted run.
  const discard = () => {
    spawnSync(path.join(binDir, 'pg_ctl'), ['stop', '--mode=immediate'], asOwner);
    rmSync(folder, { recursive: true, force: true });
    process.off('exit', discard);
  };
  process.on('exit', discard);

  await command(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );

  const port = await freePort();
  const flags = Object.entries({
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: '',
    max_connections: 400,
    ...(options.durable ? {} : NOT_DURABLE),
    ...options.settings,
  }).map(([name, value]) => `--options=-c ${name}='${value}'`);

  const resume = () =>
    command('pg_ctl', 'start', '--log', log, ...flags).catch(async (cause: unknown) => {
      throw new Error(`PostgreSQL did not start:\n${await readFile(log, 'utf8')}`, { cause });
    });
  const crash = () => command('pg_ctl', 'stop', '--mode=immediate');
  await resume();

  async function freeze(): Promise<() => void> {
    const postmaster = parseInt(await readFile(path.join(env.PGDATA, 'postmaster.pid'), 'utf8'));
    // The postmaster stops first, so that it starts no process after they are listed.
    process.kill(postmaster, 'SIGSTOP');
    const children = (await run('pgrep', ['-P', String(postmaster)])).stdout.trim().split('\n');
    const signalAll = (signal: string) =>
      void spawnSync('kill', [`-${signal}`, ...children, String(postmaster)]);
    signalAll('STOP');
    return () => signalAll('CONT');
  }

  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  return {
    url,
    binDir,
    createDatabase: () => createDatabase(url),
    crash,
    resume,
    freeze,
    restart: () => crash().then(resume),
    stop: async () => discard(),
  };
}
