import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the current time, and renders the caller again every minute. */
export function useCurrentTime(): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return currentTime;
}
