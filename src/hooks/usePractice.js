import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useAccount, useUser } from './useAccount';

/** Practises the class, as it is now, for as long as the screen is mounted. Null until it starts. */
export function usePractice(yogaClass, posesById) {
  const { practices } = useAccount();
  const settings = useUser();
  const [started] = useState(() => createStore(() => null));
  const start = useEffectEvent(() => practices.start({ yogaClass, posesById, settings }));

  useEffect(() => {
    const practice = start();
    started.setState(practice, true);
    const appState = AppState.addEventListener('change', (state) =>
      practice.setAway(state !== 'active'),
    );
    return () => {
      appState.remove();
      practice.close();
    };
  }, [started]);

  return useStore(started);
}

export const useUnsavedPractice = () =>
  useStore(useAccount().practices.store, (state) => state.unsaved);

export const useIsPracticeUnprotected = () =>
  useStore(useAccount().practices.store, (state) => state.isUnprotected);

/** Settles the unsaved practice: mutate with 'save' or 'discard'. */
export function useSettlePractice() {
  const { practices } = useAccount();
  return useMutation({ mutationFn: (choice) => practices[choice]() });
}
