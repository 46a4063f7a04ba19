import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';

function everyMinute(onChange) {
  const timer = setInterval(onChange, 60_000);
  return () => clearInterval(timer);
}

/** Midnight of the present day, which moves on even if the app stays open. */
export const useToday = () => useSyncExternalStore(everyMinute, () => startOfToday().getTime());
