import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState, Notice } from '@/components/ui';
import { useOnline } from '@/lib/network/connection';
import { QueryFallback } from '../QueryFallback';

const OFFLINE = { icon: WifiOff, tone: 'warning', title: 'Needs a connection' } as const;

interface LiveListProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Bookings are not kept on the phone. What was read earlier stays, with a word that it may be out of date. */
export function LiveList<Data>({ query, children }: LiveListProps<Data>): ReactElement {
  const online = useOnline();
  const text = 'Booking and calls work again when you’re back online.';
  if (!query.data)
    return online ? (
      <QueryFallback query={query} heights={[120, 240]} />
    ) : (
      <EmptyState {...OFFLINE} text={text} />
    );
  return (
    <>
      {!online && <Notice {...OFFLINE} text={text} />}
      {online && !!query.error && (
        <Notice tone="warning" text="This list couldn’t be refreshed, so it may be out of date." />
      )}
      {children(query.data)}
    </>
  );
}
