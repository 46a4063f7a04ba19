import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from './useAccount';

export function usePurchases() {
  const { purchases, subscription } = useAccount();
  useQuery({
    queryKey: ['subscription'],
    queryFn: () => subscription.refresh().then(() => true),
    staleTime: 0,
  });
  return {
    manageUrl: purchases.manageUrl,
    plans: useQuery({ queryKey: ['plans'], queryFn: () => purchases.plans() }),
    /** Buys the plan that it is given, or restores when given none. */
    checkout: useMutation({
      mutationFn: (plan) => (plan ? purchases.buy(plan) : purchases.restore()),
    }),
  };
}
