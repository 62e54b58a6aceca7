export interface Place {
  /** Inside the content folder, with forward slashes. */
  file: string;
  /** Null for a fault of a whole file or folder. */
  line: number | null;
}

export interface ContentIssue extends Place {
  message: string;
}

const MAX_ISSUES_SHOWN = 40;

/** One issue a line, as `file:line: cause`. */
export function describeIssues(issues: readonly ContentIssue[]): string {
  const lines = issues
    .slice(0, MAX_ISSUES_SHOWN)
    .map(({ file, line, message }) => `${file}${line === null ? '' : `:${line}`}: ${message}`);
  const hidden = issues.length - lines.length;
  return [...lines, ...(hidden > 0 ? [`…and ${hidden} more`] : [])].join('\n');
}

/** The content is rejected. The message lists why. */
export class ContentError extends Error {
  constructor(readonly issues: readonly ContentIssue[]) {
    super(describeIssues(issues));
  }
}

export function reject(file: string, message: string, line: number | null = null): never {
  throw new ContentError([{ file, line, message }]);
}

/** Runs every read even when some fail, so that an editor sees all the faults at once. */
export function readAll<Results extends readonly unknown[]>(reads: {
  readonly [Index in keyof Results]: () => Results[Index];
}): Results {
  const issues: ContentIssue[] = [];
  const results = reads.map((read): unknown => {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      return issues.push(...error.issues);
    }
  });
  if (issues.length > 0) throw new ContentError(issues);
  return results as unknown as Results;
}
