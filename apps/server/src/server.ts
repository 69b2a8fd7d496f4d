import type { Instant } from '@moving-quotes/core';
import { claimDatabase, openDatabase } from './db/open';
import { SetupError } from './errors';
import { buildApp } from './http/app';
import { serveSockets } from './http/sockets';
import { startWorkers } from './workers/index';
import { createLogger } from './logger';
import { createContext, type Context } from './services/context';
import type { Settings } from './settings';

export interface RunningServer {
  url: string;
  context: Context;
  /** Finishes the calls and workers in hand, then lets go of the port and the database. */
  close(): Promise<void>;
}

function clockFor({ DEMO_NOW }: Settings): () => Instant {
  const shift = DEMO_NOW ? Date.parse(DEMO_NOW) - Date.now() : 0;
  return () => Date.now() + shift;
}

export async function startServer(
  settings: Settings,
  now = clockFor(settings),
): Promise<RunningServer> {
  const log = createLogger(settings.LOG_LEVEL);
  const database = await openDatabase(settings, log);
  const { mode, hashKey } = await claimDatabase(database.db, settings.mode);
  if (mode !== settings.mode) {
    await database.close();
    throw new SetupError(
      `This is a ${mode} database and never opens as ${settings.mode}. Use another one.`,
    );
  }

  const context = createContext({ database, settings, log, hashKey, now });
  if (mode === 'demo') {
    // Loaded on demand, so that the live service does not carry what draws the sample documents.
    const { addSampleData } = await import('./demo/sample-data');
    await database.exclusively(() => addSampleData(context));
  }

  const app = await buildApp(context);
  const sockets = serveSockets(app.server, context, database.pool);
  const workers = await startWorkers(context, database);

  // A WebSocket, or a connection kept alive after its last call, would hold the HTTP server open.
  app.addHook('preClose', async () => {
    sockets.disconnectAll();
    app.server.keepAliveTimeout = 1;
  });
  const close = async (): Promise<void> => {
    await Promise.all([app.close(), workers.stop()]);
    await sockets.close();
    await database.close();
  };

  const url = await app
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(async (error: Error) => {
      await close();
      throw new SetupError(
        `Cannot listen on HOST and PORT. Set PORT to a free one.\n${error.message}`,
      );
    });
  return { url, context, close };
}
