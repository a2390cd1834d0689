import { useEffect, useState } from 'react';

/** Whole seconds by the clock, since timers stop while the user is away reading their mail. */
export function useStopwatch(): { seconds: number; restart: () => void } {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return {
    seconds: Math.max(Math.round((now - startedAt) / 1000), 0),
    restart: () => setStartedAt(Date.now()),
  };
}
