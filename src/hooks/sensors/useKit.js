import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../useAccount';

/** `{ radio, sensors }` */
export const useKit = () => useStore(useAccount().kit.store);

/** The same, with the sensors kept connected while the screen is in front. */
export function useConnectedKit() {
  const { kit } = useAccount();
  useFocusEffect(useCallback(() => kit.acquire(), [kit]));
  return useKit();
}
