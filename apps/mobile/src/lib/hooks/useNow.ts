import { useEffect, useState } from 'react';

const TICK_MS = 5_000;

/** The time, read on every fifth second of the clock, so that a limit on the minute turns on the minute. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function awaitTick(): void {
      timer = setTimeout(
        () => {
          setNow(new Date());
          awaitTick();
        },
        TICK_MS - (Date.now() % TICK_MS),
      );
    }
    awaitTick();
    return () => clearTimeout(timer);
  }, []);
  return now;
}
