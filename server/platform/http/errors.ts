/** The one error handler: refusals pass through in the caller's language, and faults are masked. */
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '@core/refusal';
import { languageOf } from './api';

/** SQLSTATE classes for a lost connection, a full disk and a shutdown, and their socket errors. */
const OUTAGE_CODE = /^(08|53|57P|58|ECONNRESET$|ECONNREFUSED$|EPIPE$|ETIMEDOUT$|ENOSPC$)/;
const OUTAGE_MESSAGE = /^Connection terminated|is not queryable$/;

const UNREADABLE = {
  en: 'The request could not be read. Send JSON in UTF-8.',
  ko: '요청을 읽을 수 없어요. UTF-8 JSON으로 보내 주세요.',
};

export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code = '', message = '' } = error as Partial<FastifyError>;
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 404) return new Refusal('not_found');
  if (statusCode >= 400 && statusCode < 500) return new Refusal('invalid', UNREADABLE);
  return new Refusal(
    OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message) ? 'unavailable' : 'internal',
  );
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (refusal.status >= 500 && refusal !== error)
    request.log.error({ err: error, req: request }, 'request failed');
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply
    .code(refusal.status)
    .type('application/json')
    .send({ error: refusal.toBody(languageOf(request)) });
}
