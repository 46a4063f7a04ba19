import { useMutation, useQuery } from '@tanstack/react-query';
import { countOf } from '@/utils/format';
import { useClassDrafts } from './useDesigner';
import { useServices } from './useServices';

/** Tries to sync first, then names whatever signing out would lose. */
export function useSignOut() {
  const { auth } = useServices();
  const draftCount = Object.keys(useClassDrafts()).length;
  const check = useQuery({
    queryKey: ['unsynced'],
    queryFn: () => auth.prepareSignOut(),
    gcTime: 0,
    staleTime: 0,
  });
  const { unsyncedSessions, otherChanges } = check.data ?? {};
  return {
    isChecking: check.isFetching,
    wouldLose: [
      unsyncedSessions && countOf(unsyncedSessions, 'practice'),
      draftCount && countOf(draftCount, 'class draft'),
      (otherChanges || check.isError) && 'your latest changes',
    ].filter(Boolean),
    signOut: useMutation({ mutationFn: () => auth.signOut() }),
  };
}

export function useDeleteAccount() {
  const { auth } = useServices();
  return useMutation({ mutationFn: () => auth.deleteAccount() });
}
