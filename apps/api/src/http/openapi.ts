import { problemSchema } from '@back-and-neck/domain';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Serves the OpenAPI document. It describes the routes that are registered after this. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Back & Neck', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const { public: isPublic, role } = input.route.config ?? {};
      const response = { ...(input.schema?.response as object), default: problemSchema };
      const schema = {
        ...input.schema,
        response,
        security: isPublic ? [] : [{ bearer: role ? [role] : [] }],
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
  app.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, async () => app.swagger());
}
