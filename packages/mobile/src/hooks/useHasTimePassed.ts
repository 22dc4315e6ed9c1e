import { useEffect, useState } from 'react';

/** Re-renders once, at `timeMs` on the phone's clock. Null never passes. */
export function useHasTimePassed(timeMs: number | null): boolean {
  const [passedTimeMs, setPassedTimeMs] = useState(Date.now);

  useEffect(() => {
    if (timeMs === null) return;
    const timer = setTimeout(
      () => setPassedTimeMs(Math.max(timeMs, Date.now())),
      timeMs - Date.now()
    );
    return () => clearTimeout(timer);
  }, [timeMs]);

  return timeMs !== null && timeMs <= passedTimeMs;
}
