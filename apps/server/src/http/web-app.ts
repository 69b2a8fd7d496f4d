import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { refuse } from '../errors';
import { WEB_FOLDER } from '../paths';

/** The export names these files by their content, so they never change. */
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build, and its page for any address that a browser navigates to. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // The demo is opened over plain HTTP on a local network.
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(serveStatic, {
    root: WEB_FOLDER,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader(
        'cache-control',
        HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.setNotFoundHandler((request, reply) => {
    const isNavigation = request.method === 'GET' && request.headers.accept?.includes('text/html');
    return isNavigation ? reply.sendFile('index.html') : refuse('not_found');
  });
}
