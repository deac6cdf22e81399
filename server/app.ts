/** Builds the HTTP app, apart from its listener. */
import cors from '@fastify/cors';
import Fastify, { LogController } from 'fastify';
import type { FastifyBaseLogger } from 'fastify';
import { AREAS } from './areas';
import { guardRoutes } from './platform/http/access';
import { validateWithYup } from './platform/http/api';
import type { Api, YupTypes } from './platform/http/api';
import { sendError } from './platform/http/errors';
import type { Site } from './platform/site';
import { describeRoutes } from './web/openApi';
import { addSecurityHeaders } from './web/securityHeaders';
import { siteRoutes } from './web/siteRoutes';
import { serveWebApp } from './web/webApp';

const BODY_LIMIT_BYTES = 128 * 1024;
/** Long enough for the largest photo on a slow mobile link. */
const REQUEST_TIMEOUT_MS = 180_000;

/** `webRoot` is the exported web app. Without it, only the API is served. */
export async function buildApp(site: Site, webRoot?: string): Promise<Api> {
  const api = Fastify({
    loggerInstance: site.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // While shutting down, a request on an open connection is still answered.
    return503OnClosing: false,
    trustProxy: site.config.TRUST_PROXY ?? false,
    frameworkErrors: sendError,
  }).withTypeProvider<YupTypes>();

  // Many clients label an empty POST as JSON; that is no body, not a broken one.
  const parseJson = api.getDefaultJsonParser('remove', 'remove');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null, undefined)),
  );
  api.setErrorHandler(sendError);
  validateWithYup(api);
  // Any origin may call: sign-in travels in a header, never in a cookie.
  await api.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
  addSecurityHeaders(api, site.config);
  guardRoutes(api, site);
  await describeRoutes(api);

  siteRoutes(api, site);
  for (const area of AREAS) await area.routes(api, site);
  await serveWebApp(api, site, AREAS, webRoot);
  return api;
}
