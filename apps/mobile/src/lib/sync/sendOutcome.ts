/**
 * - `accepted`: the server has the log.
 * - `rejected`: it will never take this copy.
 * - `failed`: it broke on this log, and may take others.
 * - `blocked`: no log can go now, for want of a connection, a sign-in or a turn.
 */
export type SendOutcome = 'accepted' | 'rejected' | 'failed' | 'blocked';

const REFUSALS = [400, 404, 409, 413, 422];

/** `status` is null with no reply. */
export function outcomeOfStatus(status: number | null): SendOutcome {
  if (status === 204) return 'accepted';
  if (status !== null && REFUSALS.includes(status)) return 'rejected';
  return status !== null && status >= 500 ? 'failed' : 'blocked';
}
