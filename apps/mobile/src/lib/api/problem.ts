/** A failed call. `status` is null when no reply came, and `message` is fit to show. */
export class ApiProblem extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  /** True when the same call may well succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status >= 500 || [408, 429].includes(this.status);
  }
}

export const GENERAL_FAILURE = 'Something went wrong. Please try again.';

/** Words to show for any error. */
export function messageOf(error: unknown): string {
  return error instanceof ApiProblem ? error.message : GENERAL_FAILURE;
}
