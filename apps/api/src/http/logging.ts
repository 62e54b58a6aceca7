import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Config } from '../config';
import { driverFault } from '../db/faults';

export interface LogStream {
  write(line: string): void;
}

/** An error's message can hold a query's parameters or a member's text, so only its kind and place are kept. */
export function describeError(error: Error): { type: string; message: string; stack: string } {
  const { code, constraint } = driverFault(error);
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: [code, constraint].filter(Boolean).join(' '),
    stack: frames.filter((line) => /^\s+at /.test(line)).join('\n'),
  };
}

export function loggerOptions(config: Config, stream?: LogStream): FastifyServerOptions['logger'] {
  return {
    level: config.LOG_LEVEL ?? (config.production ? 'info' : 'warn'),
    stream,
    // The WebSocket plugin logs the address of an upgrade that it turns down.
    redact: { paths: ['path'], remove: true },
    serializers: { err: describeError, req: ({ method }) => ({ method }) },
  };
}

/** Logs the route's pattern, never the address that was asked for. */
export async function logReply(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
    account: request.caller?.id,
  });
}
