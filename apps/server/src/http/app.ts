import multipart from '@fastify/multipart';
import { limits, MINUTE } from '@moving-quotes/core';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from '../services/context';
import { serveApi } from './api';
import { trustedProxies } from './client-address';
import { sendError } from './error-handler';
import { serveWebApp } from './web-app';

const KILOBYTE = 1024;

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies(context.settings),
    bodyLimit: limits.bodyKilobytes * KILOBYTE,
    requestTimeout: 2 * MINUTE,
    // Fastify's own 503 has no `code`, so a call that arrives during shutdown is served instead.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.removeContentTypeParser('text/plain');

  // The route's pattern stands in for the URL, whose query can hold an address.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions, caller } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms,
      userId: caller?.id,
    });
    done();
  });

  await app.register(multipart, {
    limits: {
      fileSize: limits.uploadMegabytes * KILOBYTE ** 2,
      files: 1,
      fields: 10,
      fieldSize: KILOBYTE,
    },
  });
  await app.register((api) => serveApi(api, context));
  await app.register(serveWebApp);
  return app;
}
