import type { ReactElement } from 'react';
import { ErrorState, Skeleton } from '@/components/ui';
import { billingMessageOf } from '@/lib/subscription/usePurchase';

export function OfferFallback({
  query,
}: {
  query: { error: unknown; refetch: () => unknown };
}): ReactElement {
  if (!query.error) return <Skeleton heights={[72, 72]} />;
  return (
    <ErrorState title="The prices didn’t load" text={billingMessageOf(query.error)} onRetry={query.refetch} />
  );
}
