import { useEffect, useState } from 'react';

const TICK_MS = 5_000;

/** The time, read on every fifth second of the clock, so that a limit on the minute turns on the minute. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), TICK_MS - (now.getTime() % TICK_MS));
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}
