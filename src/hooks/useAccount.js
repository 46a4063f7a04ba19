import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from './useServices';

/** The signed-in account. A screen keeps its own until it closes, so signing out cannot break it. */
export function useAccount() {
  const { auth } = useServices();
  return useState(() => auth.store.getState().account)[0];
}

export const useUser = () => useStore(useAccount().profile.store, (state) => state.user);

export const useSubscription = () =>
  useStore(useAccount().subscription.store, (state) => state.subscription);
