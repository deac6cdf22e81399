/** What a log line may say. URLs hold tokens and coordinates, and database errors quote whole rows. */
import type { FastifyRequest } from 'fastify';

export const logSerializers = {
  req: (request: FastifyRequest): object => ({
    method: request.method,
    route: request.routeOptions.url,
  }),
  err: (error: Error & { code?: string }): object => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
  }),
};
