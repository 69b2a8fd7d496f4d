#!/usr/bin/env node
import path from 'node:path';
import { mobileNumberField, problems } from '@moving-quotes/core';
import closeWithGrace from 'close-with-grace';
import { claimDatabase, openDatabase } from './db/open';
import { isOutage } from './db/postgres';
import { demoGreeting } from './demo/sample-people';
import { SetupError } from './errors';
import { listEntranceFiles } from './geo/entrance-files';
import { createLogger } from './logger';
import { addOperator } from './services/accounts/users';
import { importAddresses } from './services/addresses/import';
import {
  demoSettings,
  IN_MEMORY,
  liveSettings,
  readSettings,
  storageSettings,
  type Settings,
} from './settings';

const SHUTDOWN_MS = 20_000;

const USAGE = `Usage: moving-quotes COMMAND

  demo                 Try the product on sample data, on this computer only
  demo --lan           The same for a phone on this network, on throwaway data
  serve                Run the live service; needs DATABASE_URL and SMS_WEBHOOK_URL
  operator add PHONE   Make an operator
  addresses import FILE...
                       Load the government's address files, or a folder of them`;

async function run(settings: Settings): Promise<void> {
  // Loaded on demand, so that the other commands do not carry the service in memory.
  const { startServer } = await import('./server');
  const { url, context, close } = await startServer(settings);
  // pg-boss does not await the write that ends a job, so an outage can surface here.
  process.on('unhandledRejection', (err) => {
    if (!isOutage(err)) throw err;
    context.log.warn({ err }, 'background work met a database outage');
  });
  closeWithGrace(
    { delay: SHUTDOWN_MS, logger: context.log, skip: ['unhandledRejection'] },
    async ({ err }) => {
      if (err) context.log.fatal({ err }, 'stopping after an unexpected error');
      await close();
    },
  );
  if (settings.mode === 'demo') console.log(demoGreeting(url));
}

async function makeOperator(typedPhone: string): Promise<void> {
  const phone = mobileNumberField.safeParse(typedPhone).data;
  if (!phone) throw new SetupError(problems.mobile_number[1]);
  const settings = readSettings(storageSettings, process.env);
  const database = await openDatabase(settings, createLogger('warn'));
  try {
    const { mode } = await claimDatabase(database.db, settings.DATABASE_URL ? 'live' : 'demo');
    await database.transaction((db) => addOperator(db, phone));
    console.log(`${phone} is an operator of this ${mode} database.`);
  } finally {
    await database.close();
  }
}

async function loadAddresses(paths: string[]): Promise<void> {
  // npm runs a script in the package's folder, wherever it was typed.
  const { npm_lifecycle_event: script, INIT_CWD: typedIn = '' } = process.env;
  const from = script === 'addresses' ? typedIn : '';
  const files = await listEntranceFiles(paths.map((each) => path.resolve(from, each)));
  const settings = readSettings(storageSettings, process.env);
  const database = await openDatabase(settings, createLogger('warn'));
  try {
    await importAddresses(database, files, console.log);
  } finally {
    await database.close();
  }
}

async function main(args: string[]): Promise<void> {
  const command = args.join(' ');
  if (command === 'demo') return run(readSettings(demoSettings, process.env));
  if (command === 'demo --lan') {
    // Anyone on the network can sign in as anyone, so nothing stored is exposed.
    const throwaway = { ...process.env, DATA_DIR: IN_MEMORY, DATABASE_URL: undefined };
    return run({ ...readSettings(demoSettings, throwaway), HOST: '0.0.0.0' });
  }
  if (command === 'serve') return run(readSettings(liveSettings, process.env));
  if (command.startsWith('operator add ')) return makeOperator(args.slice(2).join(' '));
  if (command.startsWith('addresses import ')) return loadAddresses(args.slice(2));
  if (['help', '--help', '-h'].includes(command)) return console.log(USAGE);
  throw new SetupError(USAGE);
}

await main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
