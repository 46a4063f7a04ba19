import { useEffect, useState } from 'react';

/** Whole seconds left since mounting. It follows the wall clock, so time in another app counts. */
export function useCountdown(seconds) {
  const [secondsLeft, setSecondsLeft] = useState(seconds);
  useEffect(() => {
    const endsAt = Date.now() + seconds * 1000;
    const timer = setInterval(
      () => setSecondsLeft(Math.max(0, Math.round((endsAt - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [seconds]);
  return secondsLeft;
}
