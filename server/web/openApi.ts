/** `GET /openapi.json`, made from the schemas and access rules that the routes really run. */
import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifySchema } from 'fastify';
import { isSchema } from 'yup';
import type { AnySchema } from 'yup';
import { version } from '../../package.json';
import type { Access } from '../platform/http/access';
import type { Api } from '../platform/http/api';

const FOR_GUESTS = 'Works without a token.';
const ACCESS_NOTES: Record<Access, string> = {
  open: 'Takes no token.',
  guest: FOR_GUESTS,
  'guest-in-sql': FOR_GUESTS,
  member: 'Needs a token.',
  player: 'Needs a token and a card.',
  moderator: 'For moderators.',
};

const ERROR_SCHEMA = {
  description: 'A refusal, with a sentence in the language of Accept-Language.',
  type: 'object',
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: { type: 'string' },
        message: { type: 'string' },
        fields: { type: 'object', additionalProperties: { type: 'string' } },
      },
    },
  },
};

function documented(schema: FastifySchema | undefined, url: string, access: Access): FastifySchema {
  const parts = Object.entries(schema ?? {}).map(([part, value]) => [
    part,
    isSchema(value) ? convertSchema(value as AnySchema) : value,
  ]);
  const security =
    access === 'open' ? [] : [{ bearer: [] }, ...(ACCESS_NOTES[access] === FOR_GUESTS ? [{}] : [])];
  return {
    tags: url.split('/').slice(1, 2),
    description: ACCESS_NOTES[access],
    security,
    response: { '2xx': { description: 'Done. docs/api.md has the shapes.' }, '4xx': ERROR_SCHEMA },
    ...Object.fromEntries(parts),
  };
}

/** Call it before the routes are added. */
export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Courtmate', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: documented(schema, url, route.config?.access ?? 'member'),
    }),
  });
  api.get('/openapi.json', { config: { access: 'open' } }, () => api.swagger());
}
