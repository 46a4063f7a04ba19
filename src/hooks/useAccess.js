import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useServices } from './useServices';

const watchNothing = () => () => {};

/** Which part of the app is open to the user: starting, unreadable, signedOut, setup or home. */
export function useAccess() {
  const { status, account } = useStore(useServices().auth.store);
  const profile = account?.profile.store;
  const hasName = useSyncExternalStore(profile?.subscribe ?? watchNothing, () =>
    Boolean(profile?.getState().user.displayName),
  );
  if (status !== 'signedIn') return status;
  return hasName ? 'home' : 'setup';
}
