import { useEffect, useState } from 'react';

/** Returns epoch milliseconds, and re-renders every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
