import { DrizzleQueryError } from 'drizzle-orm/errors';

interface DriverFault {
  /** An SQLSTATE, or the system's code for a failed connection. */
  code?: string;
  constraint?: string;
  message?: string;
}

/** The driver's own error, which Drizzle wraps in one whose message holds the query's parameters. */
export function driverFault(error: unknown): DriverFault {
  return (error instanceof DrizzleQueryError ? error.cause : error) ?? {};
}

// Classes 08 (connection), 40 (deadlock), 53 (resources) and 57 (shutdown), then the network's codes.
const OUTAGE_CODES = /^(08|40|53|57)|^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;
// node-postgres gives these no code.
const OUTAGE_MESSAGES = /^(Connection terminated|timeout exceeded|Query read timeout)|not queryable$/;

const PATIENCE_MS = 4000;

/** For a request's first query. A database that hangs gives no error of its own for much longer. */
export function promptly<Result>(query: PromiseLike<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(Object.assign(new Error('No answer'), { code: 'ETIMEDOUT' }));
    const timer = setTimeout(giveUp, PATIENCE_MS);
    query.then(resolve, reject).then(() => clearTimeout(timer));
  });
}

export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = driverFault(error);
  return OUTAGE_CODES.test(code) || OUTAGE_MESSAGES.test(message);
}
