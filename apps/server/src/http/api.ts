import swagger from '@fastify/swagger';
import {
  endpoints,
  errorBodySchema,
  givenIdSchema,
  type Endpoint,
  type EndpointName,
} from '@moving-quotes/core';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { handlers } from '../routes';
import type { Context } from '../services/context';
import { clientAddress } from './client-address';
import { validatorCompiler } from './error-handler';
import { createGuard } from './guard';

const idParams = z.object({ id: givenIdSchema });

/** A reply is checked against its schema, and holds only the fields that the schema names. */
function serializerCompiler({ schema }: { schema: z.ZodType }): (reply: unknown) => string {
  const compiled = z.compile(schema);
  return (reply) => JSON.stringify(compiled.parse(reply));
}

function schemaOf(
  name: string,
  { path, summary, access, query, body, reply }: Endpoint,
): FastifySchema {
  return {
    operationId: name,
    summary,
    description: `Access: ${[access].flat().join(', ')}.`,
    security: access === 'public' ? [] : [{ session: [] }],
    ...(path.includes(':id') && { params: idParams }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(reply && { 200: reply }), default: errorBodySchema },
  };
}

/** Serves every endpoint of the contract, and their description at /openapi.json. */
export async function serveApi(app: FastifyInstance, context: Context): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Moving Quotes', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  const guardFor = await createGuard(app, context);
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    // `HandlersOf` has already matched each handler to its endpoint's schemas.
    const handle = handlers[name as EndpointName] as (call: object) => unknown;
    app.route<{ Params: { id?: string } }>({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(name, endpoint),
      onRequest: guardFor(endpoint),
      handler: async (request, reply) => {
        const { caller, params, query, body } = request;
        return (
          (await handle({
            context,
            caller,
            id: params.id,
            query,
            body,
            request,
            reply,
            clientAddress: () => clientAddress(request),
          })) ?? {}
        );
      },
    });
  }
}
