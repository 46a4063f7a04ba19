import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** What `start()` returned, for as long as the screen is in front. Then its `close()` is called. */
export function useWhileFocused(start) {
  const [running, setRunning] = useState(null);
  useFocusEffect(
    useCallback(() => {
      const started = start();
      setRunning(started);
      return started.close;
    }, [start]),
  );
  return running;
}
