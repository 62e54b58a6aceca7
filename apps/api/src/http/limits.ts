import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

/** Over twice the largest session log. */
export const BODY_LIMIT_BYTES = 128 * 1024;

/** A household, a clinic or a phone network puts many members behind one address. */
export const ACCOUNTS_AN_ADDRESS = 10;

export type Guard = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** Counts requests by address, or by `keyOf`. Each server counts for itself. */
export function limitRate(
  app: FastifyInstance,
  perMinute: number,
  keyOf?: (request: FastifyRequest) => string,
): Guard {
  const count = app.createRateLimit({
    max: perMinute,
    timeWindow: 60_000,
    ...(keyOf && { keyGenerator: keyOf }),
  });
  return async (request, reply) => {
    const result = await count(request);
    if (result.isAllowed || !result.isExceeded) return;
    reply.header('retry-after', result.ttlInSeconds);
    throw new Refusal(429, 'too_many_requests', 'Too many requests. Please wait a minute and try again.');
  };
}
