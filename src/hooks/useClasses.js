import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { isLocked, isPremium } from '@/schema/subscription';
import { useAccount, useSubscription } from './useAccount';

/** The phone's copy of the classes and poses. */
export const useLibrary = () => useStore(useAccount().classes.store);

/** Brings that copy up to date, and again whenever the subscription changes what it holds. */
export function useLibraryRefresh() {
  const { classes } = useAccount();
  const hasPremium = isPremium(useSubscription());
  return useQuery({
    queryKey: ['classes', hasPremium],
    queryFn: () => classes.refresh().then(() => true),
  });
}

/** One class, shown from the phone's copy at once while the server is asked for changes. */
export function useClass(id) {
  const account = useAccount();
  const subscription = useSubscription();
  const { classes, posesById } = useLibrary();
  const { error, refetch, isFetching } = useQuery({
    queryKey: ['class', id, isPremium(subscription)],
    queryFn: () => account.classes.open(id),
    staleTime: 0,
  });
  const found = classes.find((yogaClass) => yogaClass.id === id);
  const isWhole = found?.steps.length > 0 && found.steps.every(({ poseId }) => posesById[poseId]);
  return {
    yogaClass: isWhole ? found : null,
    posesById,
    needsPremium:
      error?.code === 'subscriptionRequired' || Boolean(found && isLocked(found, subscription)),
    load: { error, isFetching, retry: refetch },
  };
}
