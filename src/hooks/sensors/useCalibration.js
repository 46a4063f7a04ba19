import { useCallback } from 'react';
import { startWarmUp } from '@/services/sensors/warmUp';
import { goBack } from '../navigation';
import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import { useWhileFocused } from './useWhileFocused';

const SHOW_RESULT_MS = 4000;

function startCalibration({ kit, voice, haptics }) {
  const releases = [kit.acquire(), voice.open()];
  const warmUp = startWarmUp({ kit, voice, haptics });
  let timer;
  warmUp.outcome.then((outcome) => {
    const isDone = warmUp.store.getState().phase === 'done';
    if (outcome) timer = setTimeout(goBack, isDone ? SHOW_RESULT_MS : 0);
  });
  return {
    ...warmUp,
    close() {
      clearTimeout(timer);
      warmUp.cancel();
      releases.forEach((release) => release());
    },
  };
}

/** A warm-up of every paired sensor, after which the screen goes back by itself. */
export function useCalibration() {
  const { kit } = useAccount();
  const { voice, haptics } = useServices();
  return useWhileFocused(
    useCallback(() => startCalibration({ kit, voice, haptics }), [kit, voice, haptics]),
  );
}
