import type { ReactElement } from 'react';
import { ErrorState, Skeleton } from '@/components/ui';
import { messageOf } from '@/lib/api/problem';

interface QueryFallbackProps {
  query: { error: unknown; refetch: () => unknown };
  /** The skeleton's blocks. */
  heights?: readonly number[];
}

/** What a screen shows while it has no data: a skeleton, or the error with a retry. */
export function QueryFallback({ query, heights = [64, 280, 64] }: QueryFallbackProps): ReactElement {
  if (!query.error) return <Skeleton heights={heights} />;
  return <ErrorState text={messageOf(query.error)} onRetry={query.refetch} />;
}
