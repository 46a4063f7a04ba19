import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { OPEN_SETTINGS } from '@/services/platform/systemSettings';
import { useAccount } from '../useAccount';

/** Opens the settings that mend a radio problem, if any do, and tries again on the way back. */
export function useSystemSettings(problem) {
  const { kit } = useAccount();
  const { mutate, reset, isSuccess, isError, variables } = useMutation({
    mutationFn: async (radioState) => OPEN_SETTINGS[radioState](),
  });

  // Only after a visit: Android's permission dialog also counts as leaving the app, and trying
  // again each time it closed would ask for ever.
  useEffect(() => {
    if (!isSuccess) return undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      reset();
      kit.retry();
    });
    return () => subscription.remove();
  }, [isSuccess, kit, reset]);

  return {
    open: OPEN_SETTINGS[problem] && (() => mutate(problem)),
    failed: isError && variables === problem,
  };
}
