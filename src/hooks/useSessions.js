import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { exportHistory } from '@/services/export/exportHistory';
import { poseChanges } from '@/services/sessions/poseChanges';
import { useAccount } from './useAccount';
import { useLibrary } from './useClasses';
import { useServices } from './useServices';

/** Every session's totals, newest first. */
export const useSessionIndex = () => useStore(useAccount().sessions.store, (state) => state.index);

export function useSync() {
  const { sync } = useAccount();
  return { ...useStore(sync.store), retry: () => sync.now() };
}

export function useSession(id) {
  const { sessions } = useAccount();
  const stored = useQuery({
    queryKey: ['session', id],
    queryFn: () => sessions.get(id),
    gcTime: 0,
  });
  const { data: changes = {} } = useQuery({
    queryKey: ['poseChanges', id],
    queryFn: () => poseChanges(sessions, stored.data),
    enabled: Boolean(stored.data),
    gcTime: 0,
  });
  return { stored, changes };
}

export function useDeleteSession(id) {
  const { sessions } = useAccount();
  return useMutation({ mutationFn: () => sessions.remove(id) });
}

/** The title that a session was practised under, unless its class has gone since. */
export function useSessionTitle({ classId, classTitle }) {
  const { classes, loaded } = useLibrary();
  const yogaClass = classes.find(({ id }) => id === classId);
  if (loaded && !yogaClass) return 'Deleted class';
  return classTitle || yogaClass?.title || 'Practice';
}

export function useExport() {
  const account = useAccount();
  const { shareSheet } = useServices();
  return useMutation({ mutationFn: (kind) => exportHistory(kind, { account, shareSheet }) });
}
